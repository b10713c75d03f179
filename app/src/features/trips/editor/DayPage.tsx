import { buildMoveChanges, listDayStops, type Trip } from '@kinroam/domain/trips';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { showErrorNotice } from '../../../components/Notice';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useAppNavigation } from '../../../navigation/routes';
import { useAccess } from '../../auth/useAccess';
import { editTrip } from '../tripActions';
import { EditorActionButton } from './EditorActionButton';
import type { TripEditorSlots } from './editorSlots';
import { StopList } from './StopList';
import { StopSheet } from './StopSheet';
import { buildTimeline } from './timeline';

type MoveStop = (stopId: string, index: number) => Promise<boolean>;

function useMoveStop(tripId: string, dayIndex: number | null): MoveStop {
  const { t } = useTranslation();
  return useCallback(
    async (stopId, index) => {
      try {
        const { after } = await editTrip(tripId, (trip) => buildMoveChanges(trip, stopId, dayIndex, index));
        const number = listDayStops(after, dayIndex).findIndex(({ id }) => id === stopId) + 1;
        const name = after.stops[stopId]?.place.name ?? '';
        AccessibilityInfo.announceForAccessibility(t('trips.stop.movedToIndex', { name, number }));
        return true;
      } catch (error) {
        showErrorNotice(error);
        return false;
      }
    },
    [tripId, dayIndex, t],
  );
}

interface DayActionsProps {
  trip: Trip;
  dayIndex: number;
  slots: TripEditorSlots;
}

function DayActions({ trip, dayIndex, slots }: DayActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useAccess('writer').isAllowed;
  const isEmpty = listDayStops(trip, dayIndex).length === 0;
  const routeParams = { tripId: trip.id, dayIndex };
  return (
    <View style={styles.actions}>
      {canEdit && (
        <EditorActionButton
          variant={isEmpty ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('trips.editor.addStop')}
          onPress={() => navigation.navigate('AddStop', routeParams)}
        />
      )}
      {!isEmpty && (
        <EditorActionButton
          icon={MapIcon}
          label={t('trips.editor.showMap')}
          onPress={() => navigation.navigate('DayMap', routeParams)}
        />
      )}
      {slots.renderDayActions?.(trip, dayIndex)}
    </View>
  );
}

interface DayPageProps extends Omit<DayActionsProps, 'dayIndex'> {
  /** Null is Unscheduled. */
  dayIndex: number | null;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function DayPage({ trip, dayIndex, slots, scrollRef }: DayPageProps): ReactElement {
  const { t } = useTranslation();
  const canEdit = useAccess('writer').isAllowed;
  const isNarrowScreen = useIsNarrowScreen();
  const moveStop = useMoveStop(trip.id, dayIndex);
  const [openStopId, setOpenStopId] = useState<string | null>(null);
  const warningsByStopId = dayIndex === null ? {} : (slots.getStopWarnings?.(trip, dayIndex) ?? {});
  const items = buildTimeline(trip, dayIndex, warningsByStopId);
  const openStop = items.find(({ stop }) => stop.id === openStopId)?.stop;
  const actions = dayIndex !== null && <DayActions trip={trip} dayIndex={dayIndex} slots={slots} />;

  if (items.length === 0) {
    return (
      <EmptyState
        scene="playground"
        // Below the cover, a small screen has room for the picture or for the actions.
        isCompact={isNarrowScreen}
        title={t('trips.editor.nothingPlanned')}
        message={t('trips.editor.emptyDayMessage')}
      >
        {actions}
      </EmptyState>
    );
  }
  return (
    <>
      {dayIndex === null && <Banner tone="neutral" message={t('trips.editor.unscheduledMessage')} />}
      <StopList
        items={items}
        canEdit={canEdit}
        scrollRef={scrollRef}
        onPress={setOpenStopId}
        onMove={moveStop}
      />
      {actions}
      {openStop && (
        <StopSheet
          key={openStop.id}
          trip={trip}
          stop={openStop}
          extraActions={slots.listStopActions?.(trip, openStop) ?? []}
          onMove={(index) => void moveStop(openStop.id, index)}
          onClose={() => setOpenStopId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
}));
