import { countTripDays, getTodayIndex, listDayStops, type Trip } from '@kinroam/domain/trips';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { HeroScreen } from '../../../components/HeroScreen';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { TripCover } from '../TripCover';
import { TripSyncBanners } from '../TripSyncBanners';
import { useToday } from '../useTrips';
import { DayChips, type EditorPage } from './DayChips';
import { DayPage } from './DayPage';
import { EditorFooter } from './EditorFooter';
import type { TripEditorSlots } from './editorSlots';
import { TripMenu } from './TripMenu';
import { TripOverview } from './TripOverview';

const COVER_HEIGHT = 190;
/** A longer title takes more than two lines in the large type. */
const MAX_LARGE_TITLE_LENGTH = 30;

function listPages(trip: Trip): EditorPage[] {
  const unscheduledPages = listDayStops(trip, null).length > 0 ? [null] : [];
  return ['overview', ...Array(countTripDays(trip)).keys(), ...unscheduledPages];
}

export function TripEditor({ trip, slots }: { trip: Trip; slots: TripEditorSlots }): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const today = useToday();
  const [selectedPage, setSelectedPage] = useState<EditorPage>(getTodayIndex(trip, today) ?? 'overview');
  const pages = listPages(trip);
  const page = pages.includes(selectedPage) ? selectedPage : 'overview';
  const titleVariant =
    useIsNarrowScreen() || trip.title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle';

  function openDay(dayIndex: number | null): void {
    setSelectedPage(dayIndex);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <HeroScreen
      isFlush
      title={trip.title}
      scrollRef={scrollRef}
      cover={
        <TripCover trip={trip} titleVariant={titleVariant} style={styles.cover}>
          <View style={styles.topBarSpace} />
        </TripCover>
      }
      actions={<TripMenu trip={trip} extraActions={slots.listTripActions?.(trip) ?? []} />}
      footer={<EditorFooter trip={trip} dayIndex={page === 'overview' ? null : page} />}
    >
      <DayChips trip={trip} pages={pages} selectedPage={page} onSelect={setSelectedPage} />
      <View style={styles.content}>
        <TripSyncBanners tripId={trip.id} />
        {page === 'overview' ? (
          <TripOverview trip={trip} onOpenDay={openDay}>
            {slots.renderOverviewActions?.(trip)}
          </TripOverview>
        ) : (
          <DayPage key={String(page)} trip={trip} dayIndex={page} slots={slots} scrollRef={scrollRef} />
        )}
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create(({ spacing, touchTarget }, runtime) => ({
  cover: { minHeight: runtime.insets.top + COVER_HEIGHT },
  topBarSpace: { height: runtime.insets.top + touchTarget },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
}));
