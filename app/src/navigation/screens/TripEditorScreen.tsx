import type { ReactElement } from 'react';
import type { TripEditorSlots } from '../../features/trips/editor/editorSlots';
import { TripEditor } from '../../features/trips/editor/TripEditor';
import { TripLoader } from '../../features/trips/TripLoader';
import { useRouteParams } from '../routes';

const EDITOR_SLOTS: TripEditorSlots = {};

export function TripEditorScreen(): ReactElement {
  const { tripId } = useRouteParams<'TripEditor'>();
  return <TripLoader tripId={tripId}>{(trip) => <TripEditor trip={trip} slots={EDITOR_SLOTS} />}</TripLoader>;
}
