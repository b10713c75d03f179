import { countDaysBetween } from '@kinroam/domain/time';
import { countTripDays, getTripPhase, type Trip } from '@kinroam/domain/trips';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/Card';
import { Tag, TagList } from '../../components/Tag';
import { useAppNavigation } from '../../navigation/routes';
import { TripCover } from './TripCover';
import { usePendingEditCount, useToday } from './useTrips';

export const TRIP_CARD_HEIGHT = 190;

export function TripCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const hasPendingEdits = usePendingEditCount(trip.id) > 0;
  const phase = getTripPhase(trip, today);
  const daysUntilStart = countDaysBetween(today, trip.startDate);

  return (
    <Card isPadded={false} onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}>
      <TripCover trip={trip} titleVariant="title" style={styles.cover}>
        <View style={styles.tags}>
          <TagList>
            {phase === 'current' && (
              <Tag
                tone="positive"
                label={t('trips.list.progress', { number: 1 - daysUntilStart, total: countTripDays(trip) })}
              />
            )}
            {phase === 'upcoming' && <Tag label={t('trips.list.startsIn', { count: daysUntilStart })} />}
            {hasPendingEdits && <Tag tone="caution" icon={CloudUpload} label={t('trips.list.waiting')} />}
          </TagList>
        </View>
      </TripCover>
    </Card>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  cover: { minHeight: TRIP_CARD_HEIGHT },
  tags: { padding: spacing.md },
}));
