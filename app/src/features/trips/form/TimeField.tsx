import { toLocalTime, toMinuteOfDay } from '@kinroam/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { playHaptic } from '../../../components/haptics';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatLocalHour, formatLocalTime } from '../../../format/dates';
import { PickerField } from './PickerField';

const MINUTES_PER_HOUR = 60;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const DEFAULT_TIME = '09:00';

interface OptionGridProps {
  label: string;
  options: number[];
  value: number | null;
  getLabel(option: number): string;
  onChange(option: number): void;
}

function OptionGrid({ label, options, value, getLabel, onChange }: OptionGridProps): ReactElement {
  return (
    <View>
      <Text aria-hidden variant="captionStrong" tone="secondary" style={styles.gridLabel}>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => {
              playHaptic('selection');
              onChange(option);
            }}
            style={[styles.option, option === value && styles.selected]}
          >
            <Text
              variant="label"
              tone={option === value ? 'inverse' : 'foreground'}
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {getLabel(option)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

interface TimeFieldProps {
  label: string;
  /** `HH:mm`, or null for no time. */
  value: string | null;
  onChange(value: string | null): void;
}

/** Expands into hours and minutes. It handles plain times, so every time exists on every date. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const minuteOfDay = toMinuteOfDay(value ?? DEFAULT_TIME);
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;

  function commitTime(time: string | null): void {
    onChange(time);
    setIsExpanded(false);
  }

  return (
    <View style={styles.container}>
      <PickerField
        label={label}
        icon={Clock}
        value={value && formatLocalTime(value)}
        placeholder={t('trips.time.none')}
        isExpanded={isExpanded}
        onPress={() => {
          Keyboard.dismiss();
          setIsExpanded(!isExpanded);
        }}
      />
      {isExpanded && (
        <Card isPadded={false} style={styles.card}>
          <OptionGrid
            label={t('trips.time.hour')}
            options={HOURS}
            value={value === null ? null : hour}
            getLabel={formatLocalHour}
            onChange={(newHour) => onChange(toLocalTime(newHour * MINUTES_PER_HOUR + minute))}
          />
          <OptionGrid
            label={t('trips.time.minute')}
            options={MINUTES}
            value={value === null ? null : minute}
            getLabel={(option) => toLocalTime(option).slice(2)}
            onChange={(newMinute) => commitTime(toLocalTime(hour * MINUTES_PER_HOUR + newMinute))}
          />
          {value !== null && (
            <Button variant="quiet" label={t('trips.time.clear')} onPress={() => commitTime(null)} />
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii, touchTarget }) => ({
  container: { gap: spacing.sm },
  card: { padding: spacing.sm },
  gridLabel: { padding: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { width: '16.66%', minHeight: touchTarget, justifyContent: 'center', borderRadius: radii.control },
  selected: { backgroundColor: colors.foreground },
}));
