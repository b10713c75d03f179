import type { Trip, TripSettings } from '@kinroam/domain/trips';
import { t } from 'i18next';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { formatLocalTime } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { useAppNavigation } from '../../../navigation/routes';

/** "Balanced · On foot · Nap 13:00–14:30" */
export function formatSettings({ pace, travelMode, napWindow, accommodation }: TripSettings): string {
  return joinDetails([
    t(`planner.settings.paces.${pace}`),
    t(`planner.settings.travelModes.${travelMode}`),
    napWindow
      ? t('planner.settings.napSummary', {
          start: formatLocalTime(napWindow.start),
          end: formatLocalTime(napWindow.end),
        })
      : t('planner.settings.noNap'),
    accommodation?.name,
  ]);
}

export function SettingsSummary({ trip }: { trip: Trip }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={SlidersHorizontal}
        title={t('planner.settings.title')}
        subtitle={formatSettings(trip.settings)}
        onPress={() => navigation.navigate('TripSettings', { tripId: trip.id })}
      />
    </ListGroup>
  );
}
