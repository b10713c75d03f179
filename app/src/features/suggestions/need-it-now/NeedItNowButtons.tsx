import type { Coordinates } from '@kinroam/domain/geo';
import { listDayStops, type Trip } from '@kinroam/domain/trips';
import Baby from 'lucide-react-native/icons/baby';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/routes';
import { EditorActionButton } from '../../trips/editor/EditorActionButton';

export function MapNeedItNowButton({ center }: { center: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const location = { ...center, name: t('suggestions.facilities.mapCenter') };
  return (
    <Button
      isPill
      isFloating
      icon={Baby}
      label={t('suggestions.facilities.title')}
      onPress={() => navigation.navigate('NeedItNow', { locations: [location] })}
    />
  );
}

/** Offers the stops of the day to search from, or the destination when it has none. */
export function TripNeedItNowButton({ trip, dayIndex }: { trip: Trip; dayIndex: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [firstLocation = trip.destination, ...otherLocations] = listDayStops(trip, dayIndex).map(
    ({ place: { name, lat, lng } }) => ({ name, lat, lng }),
  );
  return (
    <EditorActionButton
      icon={Baby}
      label={t('suggestions.facilities.title')}
      onPress={() => navigation.navigate('NeedItNow', { locations: [firstLocation, ...otherLocations] })}
    />
  );
}
