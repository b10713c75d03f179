import { getResultLocation } from '@kinroam/domain/search';
import { tripLocationSchema, type TripLocation } from '@kinroam/domain/trips';
import Bookmark from 'lucide-react-native/icons/bookmark';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useFamily } from '../../family/useFamily';
import { useSavedPlaces } from '../../saved-places/useSavedPlaces';
import { SearchPicker } from '../../search/SearchPicker';
import { SearchRow } from '../../search/SearchRow';
import { getPlaceDestination } from './getPlaceDestination';
import { FieldError, PickerField } from './PickerField';

const MAX_SAVED_DESTINATIONS = 8;

interface DestinationFieldProps {
  value: TripLocation | null;
  isInvalid: boolean;
  onChange(destination: TripLocation): void;
}

/** Offers the home area and the towns of saved places too, which need no connection. */
export function DestinationField({ value, isInvalid, onChange }: DestinationFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const home = useFamily().family?.home ?? null;
  const homeDestination = home && { ...home, name: home.name || t('trips.form.home') };
  const destinations = useSavedPlaces().savedPlaces.map(({ place }) => getPlaceDestination(place));
  const savedDestinations = [
    ...new Map(destinations.map((destination) => [destination.name, destination])).values(),
  ];

  function selectDestination(destination: TripLocation): void {
    setIsPickerVisible(false);
    onChange(tripLocationSchema.parse(destination));
  }

  const offlineRows = [
    ...(homeDestination
      ? [{ destination: homeDestination, icon: House, subtitle: t('trips.form.homeArea') }]
      : []),
    ...savedDestinations
      .slice(0, MAX_SAVED_DESTINATIONS)
      .map((destination) => ({ destination, icon: Bookmark, subtitle: t('trips.form.savedPlace') })),
  ].map(({ destination, ...rowProps }, index) => (
    <SearchRow
      key={index}
      {...rowProps}
      title={destination.name}
      onPress={() => selectDestination(destination)}
    />
  ));

  return (
    <View style={styles.container}>
      <PickerField
        label={t('trips.form.destination')}
        icon={MapPin}
        value={value?.name ?? null}
        placeholder={t('trips.form.destinationPlaceholder')}
        isInvalid={isInvalid}
        onPress={() => setIsPickerVisible(true)}
      />
      {isInvalid && <FieldError message={t('trips.form.destinationMissing')} />}
      <SearchPicker
        isVisible={isPickerVisible}
        title={t('trips.form.destination')}
        scope="all"
        origin={home}
        extraRows={offlineRows.length > 0 ? offlineRows : null}
        onSelect={(result) => selectDestination(getResultLocation(result))}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 6 } });
