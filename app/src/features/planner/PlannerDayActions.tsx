import { canReorderStops, listOutdoorStops, listPlannableDates } from '@kinroam/domain/planner';
import { addDays } from '@kinroam/domain/time';
import { listDayStops, type Trip } from '@kinroam/domain/trips';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorNotice } from '../../components/Notice';
import { useAppNavigation } from '../../navigation/routes';
import { useAccess } from '../auth/useAccess';
import { EditorActionButton } from '../trips/editor/EditorActionButton';
import { useToday } from '../trips/useTrips';
import { RainPlanSheet } from './rain/RainPlanSheet';
import { tidyRoute } from './tidyRoute';

export function PlannerDayActions({ trip, dayIndex }: { trip: Trip; dayIndex: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [isRainPlanOpen, setIsRainPlanOpen] = useState(false);
  if (!useAccess('writer').isAllowed) return null;

  const stops = listDayStops(trip, dayIndex);
  const date = addDays(trip.startDate, dayIndex);
  return (
    <>
      {listPlannableDates(trip, today).includes(date) && (
        <EditorActionButton
          icon={Sparkles}
          label={t('planner.plan.planDay')}
          onPress={() => navigation.navigate('PlanDays', { tripId: trip.id, dates: [date] })}
        />
      )}
      {canReorderStops(stops) && (
        <EditorActionButton
          icon={Route}
          label={t('planner.route.action')}
          onPress={() => tidyRoute(trip, dayIndex).catch(showErrorNotice)}
        />
      )}
      {listOutdoorStops(stops).length > 0 && (
        <EditorActionButton
          icon={CloudRain}
          label={t('planner.rain.title')}
          onPress={() => setIsRainPlanOpen(true)}
        />
      )}
      {isRainPlanOpen && (
        <RainPlanSheet
          trip={trip}
          date={date}
          stops={listOutdoorStops(stops)}
          onClose={() => setIsRainPlanOpen(false)}
        />
      )}
    </>
  );
}
