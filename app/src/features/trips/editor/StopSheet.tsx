import { createDirectionsUrl } from '@kinroam/domain/google-maps';
import { listDayStops, MAX_STOP_NOTE_LENGTH, type Trip, type TripStop } from '@kinroam/domain/trips';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { SheetAction } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useOpenUrl } from '../../../components/useOpenUrl';
import { useAppNavigation } from '../../../navigation/routes';
import { useAccess } from '../../auth/useAccess';
import { DayList } from '../DayList';
import { TimeField } from '../form/TimeField';
import { EditorActionButton } from './EditorActionButton';
import { moveStopToDay, removeStop, saveStopFields, type StopFields } from './stopActions';

/** The inputs admit only valid values, so the sheet can save whenever it closes. */
function StopInputs({ control }: { control: Control<StopFields> }): ReactElement {
  const { t } = useTranslation();
  const { field: plannedTime } = useController({ control, name: 'plannedTime' });
  const { field: note } = useController({ control, name: 'note' });
  return (
    <>
      <TimeField
        label={t('trips.stop.plannedTime')}
        value={plannedTime.value}
        onChange={plannedTime.onChange}
      />
      <TextField
        label={t('trips.stop.note')}
        placeholder={t('trips.stop.notePlaceholder')}
        multiline
        maxLength={MAX_STOP_NOTE_LENGTH}
        characterLimit={MAX_STOP_NOTE_LENGTH}
        value={note.value}
        onChangeText={note.onChange}
      />
    </>
  );
}

interface StopSheetProps {
  trip: Trip;
  stop: TripStop;
  extraActions: SheetAction[];
  onMove(index: number): void;
  onClose(): void;
}

/** Every way of closing it saves the time and the note. */
export function StopSheet({ trip, stop, extraActions, onMove, onClose }: StopSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const canEdit = useAccess('writer').isAllowed;
  const [openedStop] = useState(stop);
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const { control, getValues } = useForm<StopFields>({
    defaultValues: { plannedTime: stop.plannedTime, note: stop.note },
  });
  const dayStops = listDayStops(trip, stop.dayIndex);
  const index = dayStops.indexOf(stop);

  function saveAndClose(nextAction?: () => void): void {
    saveStopFields(trip.id, openedStop, getValues());
    onClose();
    nextAction?.();
  }

  if (isChoosingDay) {
    return (
      <Sheet key="days" isOpen title={t('trips.stop.moveToDay')} onClose={() => saveAndClose()}>
        <DayList
          trip={trip}
          placeId={stop.placeId}
          onSelect={(dayIndex) => saveAndClose(() => moveStopToDay(trip.id, stop.id, dayIndex))}
        />
      </Sheet>
    );
  }

  const closingActions: SheetAction[] = [
    {
      icon: ArrowUp,
      label: t('trips.stop.moveUp'),
      isDisabled: index === 0,
      onPress: () => onMove(index - 1),
    },
    {
      icon: ArrowDown,
      label: t('trips.stop.moveDown'),
      isDisabled: index === dayStops.length - 1,
      onPress: () => onMove(index + 1),
    },
    ...extraActions,
    {
      icon: Trash,
      label: t('trips.stop.remove'),
      isDestructive: true,
      onPress: () => removeStop(trip.id, stop),
    },
  ];

  return (
    <Sheet
      key="stop"
      isOpen
      title={stop.place.name}
      onClose={() => saveAndClose()}
      footer={canEdit && <Button label={t('common.save')} onPress={() => saveAndClose()} />}
    >
      <View style={styles.links}>
        <EditorActionButton
          icon={Navigation}
          label={t('trips.stop.navigate')}
          onPress={() => saveAndClose(() => openUrl(createDirectionsUrl([stop.place], null)))}
        />
        <EditorActionButton
          icon={Info}
          label={t('trips.stop.viewPlace')}
          onPress={() => saveAndClose(() => navigation.navigate('PlaceDetail', { placeId: stop.placeId }))}
        />
      </View>
      {canEdit ? (
        <>
          <StopInputs control={control} />
          <ListGroup>
            <ListRow
              icon={CalendarDays}
              title={t('trips.stop.moveToDay')}
              onPress={() => setIsChoosingDay(true)}
            />
            {closingActions.map(({ label, description, onPress, ...rowProps }) => (
              <ListRow
                key={label}
                {...rowProps}
                title={label}
                subtitle={description}
                trailing={null}
                onPress={() => saveAndClose(onPress)}
              />
            ))}
          </ListGroup>
        </>
      ) : (
        <Text selectable>{stop.note}</Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
