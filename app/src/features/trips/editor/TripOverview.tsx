import {
  getDayDate,
  getTodayIndex,
  listDayIndexes,
  listDayStops,
  type Trip,
  type TripStop,
} from '@kinroam/domain/trips';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { formatLocalDate } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { PlaceCover } from '../../places/PlaceCover';
import { formatDayName } from '../formatTrip';
import { useToday } from '../useTrips';

const THUMBNAIL_SIZE = 68;

function DayThumbnail({ firstStop }: { firstStop: TripStop | undefined }): ReactNode {
  if (useIsLargeText()) return null;
  if (firstStop) return <PlaceCover place={firstStop.place} style={styles.thumbnail} />;
  return (
    <View style={[styles.thumbnail, styles.emptyThumbnail]}>
      <Icon icon={Plus} tone="secondary" />
    </View>
  );
}

interface DayCardProps {
  trip: Trip;
  dayIndex: number | null;
  isToday: boolean;
  onPress(): void;
}

function DayCard({ trip, dayIndex, isToday, onPress }: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const stops = listDayStops(trip, dayIndex);
  const date = getDayDate(trip, dayIndex);
  const caption = joinDetails([
    isToday && t('trips.editor.today'),
    date !== null && formatDayName(dayIndex),
    stops.length > 0 && t('trips.stopCount', { count: stops.length }),
  ]);
  return (
    <Card isPadded={false} onPress={onPress} style={styles.card}>
      <DayThumbnail firstStop={stops[0]} />
      <View style={styles.text}>
        <Text variant="captionStrong" tone={isToday ? 'positive' : 'secondary'}>
          {caption}
        </Text>
        <Text variant="bodyStrong">
          {date === null ? formatDayName(null) : formatLocalDate(date, 'long')}
        </Text>
        <Text variant="label" tone="secondary" numberOfLines={2}>
          {stops.map(({ place }) => place.name).join(', ') || t('trips.editor.nothingPlanned')}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} tone="secondary" />
    </Card>
  );
}

interface TripOverviewProps {
  trip: Trip;
  onOpenDay(dayIndex: number | null): void;
  children: ReactNode;
}

export function TripOverview({ trip, onOpenDay, children }: TripOverviewProps): ReactElement {
  const todayIndex = getTodayIndex(trip, useToday());
  const hasUnscheduledStops = listDayStops(trip, null).length > 0;
  return (
    <>
      {children}
      {listDayIndexes(trip)
        .filter((dayIndex) => dayIndex !== null || hasUnscheduledStops)
        .map((dayIndex) => (
          <DayCard
            key={String(dayIndex)}
            trip={trip}
            dayIndex={dayIndex}
            isToday={dayIndex !== null && dayIndex === todayIndex}
            onPress={() => onOpenDay(dayIndex)}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
  emptyThumbnail: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.fill },
  text: { flex: 1, gap: 2 },
}));
