import { addDays } from '@kinroam/domain/time';
import type { Trip } from '@kinroam/domain/trips';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { ScrollingChips } from '../../../components/ScrollingChips';
import { formatLocalDate } from '../../../format/dates';
import { formatDayTitle } from '../formatTrip';

/** The overview, a day index, or null for Unscheduled. */
export type EditorPage = 'overview' | number | null;

function getChipLabel({ startDate }: Trip, page: EditorPage): string {
  if (page === 'overview') return t('trips.editor.overview');
  if (page === null) return t('trips.unscheduled');
  const date = formatLocalDate(addDays(startDate, page), 'weekdayAndDay');
  return t('trips.editor.dayChip', { number: page + 1, date });
}

interface DayChipsProps<Page> {
  trip: Trip;
  pages: Page[];
  selectedPage: Page;
  onSelect(page: Page): void;
}

export function DayChips<Page extends EditorPage>(props: DayChipsProps<Page>): ReactElement {
  const { trip, pages, selectedPage, onSelect } = props;
  return (
    <ScrollingChips
      role="tablist"
      label={t('trips.editor.days')}
      chips={pages.map((page) => ({
        label: getChipLabel(trip, page),
        'aria-label': typeof page === 'number' ? formatDayTitle(trip, page) : undefined,
        isSelected: page === selectedPage,
        onPress: () => onSelect(page),
      }))}
      style={styles.chips}
    />
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  chips: { marginTop: spacing.md, marginBottom: spacing.xs },
}));
