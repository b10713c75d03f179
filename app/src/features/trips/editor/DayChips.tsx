import { addDays } from '@kinroam/domain/time';
import type { Trip } from '@kinroam/domain/trips';
import { t } from 'i18next';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../../components/Chip';
import { formatLocalDate } from '../../../format/dates';
import { formatDayTitle } from '../formatTrip';

/** The overview, a day index, or null for Unscheduled. */
export type EditorPage = 'overview' | number | null;

/** How much of the earlier chips stays visible before the selected one. */
const SCROLL_MARGIN = 130;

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
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByPage, setOffsetsByPage] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByPage[String(selectedPage)] ?? 0;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      <View role="tablist" aria-label={t('trips.editor.days')} style={styles.chips}>
        {pages.map((page) => (
          <View
            key={String(page)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByPage((offsets) => ({ ...offsets, [String(page)]: layout.x }))
            }
          >
            <Chip
              role="tab"
              label={getChipLabel(trip, page)}
              aria-label={typeof page === 'number' ? formatDayTitle(trip, page) : undefined}
              isSelected={page === selectedPage}
              onPress={() => onSelect(page)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  scroll: { flexGrow: 0 },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
}));
