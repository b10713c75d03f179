import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../features/auth/useAccess';
import { PlannerDayActions } from '../../features/planner/PlannerDayActions';
import { PlanOfferCard } from '../../features/planner/PlanOfferCard';
import { formatSettings } from '../../features/planner/settings/SettingsSummary';
import { getStopWarnings } from '../../features/planner/stopWarnings';
import { useChildren } from '../../features/planner/usePlannerInput';
import { TripNeedItNowButton } from '../../features/suggestions/need-it-now/NeedItNowButtons';
import type { TripEditorSlots } from '../../features/trips/editor/editorSlots';
import { TripEditor } from '../../features/trips/editor/TripEditor';
import { TripLoader } from '../../features/trips/TripLoader';
import { useAppNavigation, useRouteParams } from '../routes';

function useEditorSlots(): TripEditorSlots {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const children = useChildren();
  const canEdit = useAccess('writer').isAllowed;
  return {
    renderOverviewActions: (trip) => <PlanOfferCard trip={trip} />,
    renderDayActions: (trip, dayIndex) => (
      <>
        <PlannerDayActions trip={trip} dayIndex={dayIndex} />
        <TripNeedItNowButton trip={trip} dayIndex={dayIndex} />
      </>
    ),
    getStopWarnings: (trip, dayIndex) => getStopWarnings(trip, dayIndex, children),
    listTripActions: (trip) => [
      {
        icon: SlidersHorizontal,
        label: t('planner.settings.title'),
        description: formatSettings(trip.settings),
        isDisabled: !canEdit,
        onPress: () => navigation.navigate('TripSettings', { tripId: trip.id }),
      },
    ],
  };
}

export function TripEditorScreen(): ReactElement {
  const { tripId } = useRouteParams<'TripEditor'>();
  const slots = useEditorSlots();
  return <TripLoader tripId={tripId}>{(trip) => <TripEditor trip={trip} slots={slots} />}</TripLoader>;
}
