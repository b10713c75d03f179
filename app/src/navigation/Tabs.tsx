import type { ReactElement } from 'react';
import { AccessSheet } from '../features/auth/AccessSheet';
import { useEntryRedirect } from '../features/auth/useEntryRedirect';
import { useImplicitGuestChoice } from '../features/auth/useImplicitGuestChoice';
import { useUnreadConversationCount } from '../features/chat/useUnreadConversationCount';
import { CommunityScreen } from '../features/community/CommunityScreen';
import { useOpenCaseCount } from '../features/moderation/useOpenCaseCount';
import { useInbox } from '../features/notifications/useInbox';
import { ForYouScreen } from '../features/suggestions/ForYouScreen';
import { TripsScreen } from '../features/trips/TripsScreen';
import { MapTabScreen } from './screens/MapTabScreen';
import { ProfileTabScreen } from './screens/ProfileTabScreen';
import { Tab } from './TabNavigator';

export function Tabs(): ReactElement {
  useEntryRedirect();
  useImplicitGuestChoice();
  const unreadNotificationCount = useInbox().unreadCount;
  const unreadConversationCount = useUnreadConversationCount();
  // A message is counted in both, so a sum would double it.
  const badgeCounts = {
    Community: Math.max(unreadNotificationCount, unreadConversationCount),
    Profile: useOpenCaseCount(),
  };

  return (
    <>
      <Tab.Navigator badgeCounts={badgeCounts}>
        <Tab.Screen name="Map" component={MapTabScreen} />
        <Tab.Screen name="ForYou" component={ForYouScreen} />
        <Tab.Screen name="Trips" component={TripsScreen} />
        <Tab.Screen name="Community" component={CommunityScreen} />
        <Tab.Screen name="Profile" component={ProfileTabScreen} />
      </Tab.Navigator>
      <AccessSheet />
    </>
  );
}
