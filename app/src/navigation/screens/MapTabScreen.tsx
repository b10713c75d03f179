import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useSessionStore } from '../../features/auth/sessionStore';
import { MapScreen } from '../../features/map/MapScreen';
import { AddPlaceButton } from '../../features/reviews/add-place/AddPlaceButton';
import { MapNeedItNowButton } from '../../features/suggestions/need-it-now/NeedItNowButtons';
import { useUserId } from '../../services/currentUser';

/** Rises when a member leaves. A guest who signs in is the same person, and keeps the map as it is. */
function useSignOutCount(): number {
  const userId = useUserId();
  const [previous, setPrevious] = useState({ userId, signOutCount: 0 });
  if (userId !== previous.userId) {
    setPrevious({ userId, signOutCount: previous.signOutCount + (previous.userId === null ? 0 : 1) });
  }
  return previous.signOutCount;
}

/** The tabs are mounted behind Welcome and deep links, where a map would be a billed load that nobody sees. */
function DeferredMapScreen(): ReactNode {
  const hasPassedWelcome = useSessionStore(({ storedSession }) => storedSession !== null);
  const isVisible = useIsFocused() && hasPassedWelcome;
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);
  if (!hasBeenVisible) return null;
  return (
    <MapScreen
      renderPrimaryAction={(center) => <MapNeedItNowButton center={center} />}
      renderAddPlaceAction={(center) => <AddPlaceButton center={center} />}
    />
  );
}

export function MapTabScreen(): ReactNode {
  return <DeferredMapScreen key={useSignOutCount()} />;
}
