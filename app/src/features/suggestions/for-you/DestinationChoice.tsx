import type { Coordinates } from '@kinroam/domain/geo';
import { getResultLocation } from '@kinroam/domain/search';
import type { TripLocation } from '@kinroam/domain/trips';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import type { IconComponent } from '../../../components/Icon';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { LocationPermissionSheet } from '../../../components/LocationPermissionSheet';
import { formatLocalDateRange } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { useFamily } from '../../family/useFamily';
import { SearchPicker } from '../../search/SearchPicker';
import { SearchRow } from '../../search/SearchRow';
import { useUpcomingTrips } from '../../trips/useTrips';
import { useSuggestionSettings, type SuggestionSettings } from './useSuggestionSettings';

const MAX_TRIP_SHORTCUTS = 5;

interface Shortcut {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  onPress(): void;
}

function toDestination({ name, lat, lng }: TripLocation): TripLocation {
  return { name, lat, lng };
}

/** The home area and the upcoming trips, which need no connection. */
function useShortcuts(onSelect: (changes: Partial<SuggestionSettings>) => void): Shortcut[] {
  const { t } = useTranslation();
  const home = useFamily().family?.home;
  const homeShortcuts = (home ? [home] : []).map(({ name, lat, lng }) => ({
    icon: House,
    title: t('suggestions.origin.home'),
    subtitle: name ?? undefined,
    onPress: () =>
      onSelect({
        destination: { name: name || t('suggestions.origin.homeName'), lat, lng },
        mode: 'weekend',
      }),
  }));
  const tripShortcuts = useUpcomingTrips()
    .slice(0, MAX_TRIP_SHORTCUTS)
    .map(({ title, destination, startDate, endDate }) => ({
      icon: Route,
      title,
      subtitle: joinDetails([destination.name, formatLocalDateRange(startDate, endDate)]),
      onPress: () => onSelect({ destination, mode: 'holiday' }),
    }));
  return [...homeShortcuts, ...tripShortcuts];
}

interface DestinationPickerProps {
  isVisible: boolean;
  origin: Coordinates | null;
  onClose(): void;
}

export function DestinationPicker({ isVisible, origin, onClose }: DestinationPickerProps): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useSuggestionSettings();

  function selectSettings(changes: Partial<SuggestionSettings>): void {
    onClose();
    updateSettings(changes);
  }

  // Without a position, this leads to the prompt, which asks for the permission.
  const positionShortcut = {
    icon: LocateFixed,
    title: t('suggestions.origin.useLocation'),
    onPress: () => selectSettings({ destination: null }),
  };
  const shortcuts = [positionShortcut, ...useShortcuts(selectSettings)];
  return (
    <SearchPicker
      isVisible={isVisible}
      title={t('suggestions.origin.pickerTitle')}
      scope="all"
      origin={origin}
      extraRows={shortcuts.map((shortcut, index) => (
        <SearchRow key={index} {...shortcut} />
      ))}
      onSelect={(result) => selectSettings({ destination: toDestination(getResultLocation(result)) })}
      onClose={onClose}
    />
  );
}

/** Shown without a position or a destination. A denied permission is a choice, so it is not an error. */
export function DestinationPrompt({ onSearch }: { onSearch(): void }): ReactElement {
  const { t } = useTranslation();
  const shortcuts = useShortcuts(useSuggestionSettings().updateSettings);
  const [isPermissionSheetOpen, setIsPermissionSheetOpen] = useState(false);
  return (
    <>
      <EmptyState
        scene="attraction"
        title={t('suggestions.origin.promptTitle')}
        message={t('suggestions.origin.promptMessage')}
        action={{ label: t('suggestions.origin.choose'), icon: Search, onPress: onSearch }}
      />
      <ListGroup>
        {shortcuts.map((shortcut, index) => (
          <ListRow key={index} {...shortcut} />
        ))}
        <ListRow
          icon={LocateFixed}
          title={t('suggestions.origin.useLocation')}
          onPress={() => setIsPermissionSheetOpen(true)}
        />
      </ListGroup>
      <LocationPermissionSheet
        isOpen={isPermissionSheetOpen}
        onClose={() => setIsPermissionSheetOpen(false)}
      />
    </>
  );
}
