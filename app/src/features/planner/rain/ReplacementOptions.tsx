import { getDistanceMeters } from '@kinroam/domain/geo';
import type { PlaceSnapshot } from '@kinroam/domain/places';
import type { TripStop } from '@kinroam/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { ListGroup } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { formatLocalTime } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { formatDistance } from '../../../format/numbers';
import { PlaceThumbnail } from '../../places/PlaceThumbnail';

const THUMBNAIL_SIZE = 36;

interface ReplacementOptionsProps {
  stop: TripStop;
  places: PlaceSnapshot[];
  /** Undefined keeps the stop. */
  selectedPlace: PlaceSnapshot | undefined;
  onSelect(place: PlaceSnapshot | undefined): void;
}

export function ReplacementOptions({
  stop,
  places,
  selectedPlace,
  onSelect,
}: ReplacementOptionsProps): ReactElement {
  const { t } = useTranslation();
  const title = t('planner.instead', { name: stop.place.name });
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <PlaceThumbnail place={stop.place} size={THUMBNAIL_SIZE} />
        <Text role="heading" variant="labelStrong" style={styles.title}>
          {joinDetails([title, stop.plannedTime && formatLocalTime(stop.plannedTime)])}
        </Text>
      </View>
      {places.length === 0 ? (
        <Text variant="label" tone="secondary">
          {t('planner.rain.none')}
        </Text>
      ) : (
        <View role="radiogroup" aria-label={title}>
          <ListGroup>
            {places.map((place) => (
              <CheckboxRow
                key={place.id}
                role="radio"
                title={place.name}
                subtitle={joinDetails([
                  t(`vocabulary.categories.${place.category}`),
                  t('planner.rain.distance', {
                    distance: formatDistance(getDistanceMeters(stop.place, place)),
                  }),
                ])}
                value={place.id === selectedPlace?.id}
                onChange={() => onSelect(place)}
              />
            ))}
            <CheckboxRow
              role="radio"
              title={t('planner.rain.keep')}
              value={!selectedPlace}
              onChange={() => onSelect(undefined)}
            />
          </ListGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
