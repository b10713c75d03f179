import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/ConfirmDialog';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import type { MapCamera } from '../../map/MapView';
import { PinPicker } from './PinPicker';
import { placeFormSchema, PlaceProposalForm, type PlaceFormValues } from './PlaceProposalForm';

const INITIAL_ZOOM = 16;
const MIN_PIN_ZOOM = 14;

/** Two steps, the pin and then the details, so that the map never competes with a scrolling form. */
export function AddPlaceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { center } = useRouteParams<'AddPlace'>();
  const [camera, setCamera] = useState<MapCamera>({ center, zoom: INITIAL_ZOOM });
  const [isPinPlaced, setIsPinPlaced] = useState(false);
  const form = useForm<PlaceFormValues>({
    resolver: zodResolver(placeFormSchema),
    defaultValues: { name: '' },
  });

  const { isDirty } = form.formState;

  function confirmLeaving(): Promise<boolean> {
    return confirmAction({
      title: t('reviews.addPlace.leaveTitle'),
      message: t('reviews.addPlace.leaveMessage'),
      confirmLabel: t('reviews.addPlace.leave'),
      isDestructive: true,
    });
  }

  async function handleLeave(action: NavigationAction): Promise<void> {
    const isGoingBack = action.type === 'GO_BACK' || action.type === 'POP';
    if (isGoingBack && isPinPlaced) return setIsPinPlaced(false);
    if (!isGoingBack || (await confirmLeaving())) navigation.dispatch(action);
  }
  usePreventRemove(isPinPlaced || isDirty, ({ data }) => void handleLeave(data.action));

  if (isPinPlaced) return <PlaceProposalForm form={form} position={camera.center} />;

  const isPrecise = camera.zoom >= MIN_PIN_ZOOM;
  const footer = (
    <>
      <Text variant="label" tone="secondary" aria-live="polite" isCentered>
        {t(isPrecise ? 'reviews.addPlace.pinHint' : 'reviews.addPlace.zoomIn')}
      </Text>
      <Button
        label={t('reviews.addPlace.continue')}
        isDisabled={!isPrecise}
        onPress={() => setIsPinPlaced(true)}
      />
    </>
  );
  return (
    <Screen title={t('reviews.addPlace.title')} isScrollable={false} footer={footer}>
      <PinPicker camera={camera} onChange={setCamera} />
    </Screen>
  );
}
