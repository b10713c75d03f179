import { getCalendars } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../../components/Card';
import { playHaptic } from '../../../components/haptics';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatLocalDate } from '../../../format/dates';
import { useToday } from '../useTrips';
import { getMonthStart, listMonthWeeks } from './calendarGrid';

// Date picker libraries convert through dayjs's time zone plugin, which is unreliable on Hermes.

/** Seven columns leave room for no larger text. */
const MAX_FONT_SCALE = 1.4;

interface CalendarProps {
  startDate: string | null;
  endDate: string | null;
  /** Its month is shown first. Defaults to `startDate`, then today. */
  initialDate?: string | null;
  onSelect(localDate: string): void;
}

interface DayCellProps extends Omit<CalendarProps, 'initialDate'> {
  date: string;
  today: string;
}

function DayCell({ date, today, startDate, endDate, onSelect }: DayCellProps): ReactElement {
  const isEndpoint = date === startDate || date === endDate;
  const isInRange = startDate !== null && endDate !== null && date >= startDate && date <= endDate;
  const plainTone = date < today ? 'secondary' : 'foreground';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isEndpoint || isInRange}
      aria-label={formatLocalDate(date, 'long')}
      onPress={() => {
        playHaptic('selection');
        onSelect(date);
      }}
      style={styles.cell}
    >
      {isInRange && <View style={styles.band(date === startDate, date === endDate)} />}
      <View style={[styles.day, date === today && styles.today, isEndpoint && styles.endpoint]}>
        <Text tone={isEndpoint ? 'inverse' : plainTone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Number(date.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
}

/** One month of plain dates, with a range marked. */
export function Calendar({ initialDate, ...selectionProps }: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(
    getMonthStart(initialDate ?? selectionProps.startDate ?? today),
  );
  // expo-localization counts weekdays from 1 for Sunday.
  const weeks = listMonthWeeks(monthStart, (getCalendars()[0].firstWeekday ?? 2) - 1);

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t('trips.form.previousMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Text aria-live="polite" variant="bodyStrong" isCentered style={styles.column}>
          {formatLocalDate(monthStart, 'monthAndYear')}
        </Text>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t('trips.form.nextMonth')}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            tone="secondary"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatLocalDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((date) =>
            getMonthStart(date) === monthStart ? (
              <DayCell key={date} date={date} today={today} {...selectionProps} />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii, touchTarget }) => ({
  card: { padding: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  cell: { flex: 1, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
  band: (isStart: boolean, isEnd: boolean) => ({
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: isStart ? '50%' : 0,
    right: isEnd ? '50%' : 0,
    backgroundColor: colors.fill,
  }),
  day: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  today: { borderWidth: 1, borderColor: colors.outline },
  endpoint: { backgroundColor: colors.foreground },
}));
