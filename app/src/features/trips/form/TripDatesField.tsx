import { countTripDays, getTripDatesErrorReason, type TripDraft } from '@kinroam/domain/trips';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { formatLocalDateRange } from '../../../format/dates';
import { Calendar } from './Calendar';
import { getMonthStart } from './calendarGrid';
import { FieldError, PickerField } from './PickerField';

type DraftDates = TripDraft['dates'];

const DATE_NAMES = ['startDate', 'endDate'] as const;

/** A one-day range omits the current year, so that the date fits on a narrow screen. */
function formatDraftDate(date: string | null): string | null {
  return date && formatLocalDateRange(date, date);
}

interface TripDatesFieldProps {
  value: DraftDates;
  /** Shows why `value` is not a valid range. */
  isInvalid: boolean;
  onChange(value: DraftDates): void;
}

/** A range calendar, below two fields that each change one date. */
export function TripDatesField({ value, isInvalid, onChange }: TripDatesFieldProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { startDate, endDate } = value;
  const [isAwaitingEnd, setIsAwaitingEnd] = useState(false);
  const [editedName, setEditedName] = useState<keyof DraftDates | null>(null);
  const dates = startDate !== null && endDate !== null ? { startDate, endDate } : null;
  const errorReason = dates && getTripDatesErrorReason(dates);

  function selectRangeDate(date: string): void {
    const isEnd = isAwaitingEnd && startDate !== null && date >= startDate;
    Keyboard.dismiss();
    onChange({ startDate: isEnd ? startDate : date, endDate: date });
    setIsAwaitingEnd(!isEnd);
  }

  function selectSingleDate(name: keyof DraftDates, date: string): void {
    const isFirstDate = name === 'startDate' && endDate === null;
    onChange(isFirstDate ? { startDate: date, endDate: date } : { ...value, [name]: date });
    setIsAwaitingEnd(isFirstDate);
    setEditedName(null);
  }

  function getHint(): string {
    if (isAwaitingEnd) return t('trips.form.chooseLastDay');
    if (dates === null || errorReason !== null) return t('trips.form.chooseFirstDay');
    return t('trips.dayCount', { count: countTripDays(dates) });
  }

  return (
    <View style={styles.container}>
      <View style={[styles.fields, !isLargeText && styles.row]}>
        {DATE_NAMES.map((name) => (
          <PickerField
            key={name}
            label={t(`trips.form.${name}`)}
            icon={CalendarIcon}
            value={formatDraftDate(value[name])}
            placeholder={t('trips.form.datePlaceholder')}
            isInvalid={isInvalid}
            onPress={() => setEditedName(name)}
            style={!isLargeText && styles.field}
          />
        ))}
      </View>
      {isInvalid ? (
        <FieldError message={errorReason ? t(`errors.${errorReason}`) : t('trips.form.datesMissing')} />
      ) : (
        <Text aria-live="polite" variant="label" tone="secondary">
          {getHint()}
        </Text>
      )}
      {/* The key turns the calendar to the month of a start date that was chosen in the sheet. */}
      <Calendar key={startDate && getMonthStart(startDate)} {...value} onSelect={selectRangeDate} />
      {editedName !== null && (
        <Sheet isOpen title={t(`trips.form.${editedName}`)} onClose={() => setEditedName(null)}>
          <Calendar
            {...value}
            initialDate={value[editedName]}
            onSelect={(date) => selectSingleDate(editedName, date)}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  container: { gap: spacing.sm },
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  field: { flex: 1 },
}));
