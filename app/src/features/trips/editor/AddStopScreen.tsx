import { getDistanceMeters, type Coordinates } from '@kinroam/domain/geo';
import { EMPTY_FILTERS, listPlacesContract, type PlaceSnapshot } from '@kinroam/domain/places';
import { WORLD_BOUNDS } from '@kinroam/domain/spatial';
import { listDayStops, type Trip } from '@kinroam/domain/trips';
import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { showErrorNotice, showNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { CATEGORY_ICONS } from '../../../components/vocabularyIcons';
import { joinDetails } from '../../../format/lists';
import { formatDistance } from '../../../format/numbers';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { DIRECTORY_TIMEOUT_MS } from '../../../services/callFunction';
import { useServices } from '../../../services/services';
import { useSavedPlaces } from '../../saved-places/useSavedPlaces';
import { SearchRow } from '../../search/SearchRow';
import { SearchView } from '../../search/SearchView';
import { formatDayName } from '../formatTrip';
import { addStop } from '../tripActions';
import { TripLoader } from '../TripLoader';

const MAX_SAVED_PLACE_ROWS = 30;
const MAX_NEARBY_PLACE_ROWS = 12;

/** Empty until it loads, and after a failure: the search field reports an unreachable directory. */
function useNearbyPlaces({ lat, lng }: Coordinates): PlaceSnapshot[] {
  const { callFunction } = useServices();
  const request = { bounds: WORLD_BOUNDS, filters: EMPTY_FILTERS, origin: { lat, lng }, offset: 0 };
  const { data } = useQuery({
    queryKey: ['tripNearbyPlaces', lat, lng],
    queryFn: () => callFunction(listPlacesContract, request, { timeoutMs: DIRECTORY_TIMEOUT_MS }),
  });
  return data?.places.slice(0, MAX_NEARBY_PLACE_ROWS) ?? [];
}

function useNearestSavedPlaces(origin: Coordinates): PlaceSnapshot[] {
  return useSavedPlaces()
    .savedPlaces.map(({ place }) => place)
    .sort((first, second) => getDistanceMeters(origin, first) - getDistanceMeters(origin, second))
    .slice(0, MAX_SAVED_PLACE_ROWS);
}

interface PlaceSectionProps {
  title: string;
  places: PlaceSnapshot[];
  origin: Coordinates;
  addedPlaceIds: string[];
  onSelect(place: PlaceSnapshot): void;
}

function PlaceSection({ title, places, origin, addedPlaceIds, onSelect }: PlaceSectionProps): ReactNode {
  const { t } = useTranslation();
  if (places.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {places.map((place) => {
        const isAdded = addedPlaceIds.includes(place.id);
        return (
          <SearchRow
            key={place.id}
            icon={CATEGORY_ICONS[place.category]}
            category={place.category}
            title={place.name}
            subtitle={joinDetails([
              t(`vocabulary.categories.${place.category}`),
              isAdded ? t('trips.add.alreadyAdded') : formatDistance(getDistanceMeters(origin, place)),
            ])}
            trailing={<Icon icon={isAdded ? CircleCheck : Plus} tone={isAdded ? 'positive' : 'secondary'} />}
            onPress={() => onSelect(place)}
          />
        );
      })}
    </>
  );
}

function StopSearch({ trip, dayIndex }: { trip: Trip; dayIndex: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stops = listDayStops(trip, dayIndex);
  // Fixed when the screen opens, so that the rows stay still while stops are added.
  const [origin] = useState(stops.at(-1)?.place ?? trip.destination);
  const savedPlaces = useNearestSavedPlaces(origin);
  const nearbyPlaces = useNearbyPlaces(origin).filter(({ id }) => !('id' in origin) || id !== origin.id);
  const addedPlaceIds = stops.map(({ placeId }) => placeId);
  const day = formatDayName(dayIndex);

  function addPlace(place: PlaceSnapshot): void {
    if (addedPlaceIds.includes(place.id)) return showNotice({ message: t('trips.add.alreadyAdded') });
    addStop(trip.id, dayIndex, place)
      .then(() => showNotice({ message: t('trips.add.added', { name: place.name, day }) }))
      .catch(showErrorNotice);
  }

  const sectionProps = { origin, addedPlaceIds, onSelect: addPlace };
  const sections = savedPlaces.length + nearbyPlaces.length > 0 && (
    <>
      <PlaceSection title={t('trips.add.savedPlaces')} places={savedPlaces} {...sectionProps} />
      <PlaceSection
        title={t('trips.add.near', { name: origin.name })}
        places={nearbyPlaces}
        {...sectionProps}
      />
    </>
  );
  const doneLabel = joinDetails([
    t('common.done'),
    stops.length > 0 && t('trips.stopCount', { count: stops.length }),
  ]);

  return (
    <Screen
      isScrollable={false}
      title={t('trips.add.screenTitle', { day })}
      footer={<Button label={doneLabel} onPress={navigation.goBack} />}
    >
      <SearchView
        scope="places"
        origin={origin}
        extraRows={sections}
        onSelect={(result) => result.type === 'place' && addPlace(result.place)}
      />
    </Screen>
  );
}

export function AddStopScreen(): ReactElement {
  const { tripId, dayIndex } = useRouteParams<'AddStop'>();
  return <TripLoader tripId={tripId}>{(trip) => <StopSearch trip={trip} dayIndex={dayIndex} />}</TripLoader>;
}
