import { listDayStops, listTripDates, type Trip } from '@kinroam/domain/trips';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { RouteMap } from '../../map/RouteMap';
import { TripLoader } from '../TripLoader';
import { DayChips } from './DayChips';
import { EditorFooter } from './EditorFooter';

/** One map serves every day, because each new map is a billed load. */
function DayMap({ trip, initialDayIndex }: { trip: Trip; initialDayIndex: number }): ReactElement {
  const navigation = useAppNavigation();
  const [dayIndex, setDayIndex] = useState(initialDayIndex);
  const plannedDayIndexes = [...listTripDates(trip).keys()].filter(
    (index) => listDayStops(trip, index).length > 0,
  );
  const stops = listDayStops(trip, dayIndex).map(({ id, place: { name, lat, lng } }) => ({
    id,
    name,
    lat,
    lng,
  }));

  function openPlace(stopId: string): void {
    const stop = trip.stops[stopId];
    if (stop) navigation.navigate('PlaceDetail', { placeId: stop.placeId });
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={trip.title} />
      <View style={styles.chips}>
        <DayChips<number>
          trip={trip}
          pages={plannedDayIndexes}
          selectedPage={dayIndex}
          onSelect={setDayIndex}
        />
      </View>
      <RouteMap stops={stops} onStopPress={openPlace} />
      <ScreenFooter>
        <EditorFooter trip={trip} dayIndex={dayIndex} />
      </ScreenFooter>
    </View>
  );
}

export function DayMapScreen(): ReactElement {
  const { tripId, dayIndex } = useRouteParams<'DayMap'>();
  return (
    <TripLoader tripId={tripId}>{(trip) => <DayMap trip={trip} initialDayIndex={dayIndex} />}</TripLoader>
  );
}

const styles = StyleSheet.create(({ colors, spacing }, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: colors.canvas },
  chips: { marginTop: -spacing.md, paddingBottom: spacing.sm },
}));
