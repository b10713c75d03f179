import type { ReactElement } from 'react';
import { useEntryRedirect } from '../features/auth/useEntryRedirect';
import { TripsScreen } from '../features/trips/TripsScreen';
import { MapTabScreen } from './screens/MapTabScreen';
import { ProfileTabScreen } from './screens/ProfileTabScreen';
import { Tab } from './TabNavigator';

export function Tabs(): ReactElement {
  useEntryRedirect();
  return (
    <Tab.Navigator>
      <Tab.Screen name="Map" component={MapTabScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Profile" component={ProfileTabScreen} />
    </Tab.Navigator>
  );
}
