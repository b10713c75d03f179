import type { PlaceSnapshot } from '@kinroam/domain/places';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../../components/haptics';
import { IconButton } from '../../components/IconButton';
import { showErrorNotice, showNotice } from '../../components/Notice';
import { useGatedAction } from '../auth/useGatedAction';
import { useSavedPlaces } from './useSavedPlaces';

interface SavePlaceButtonProps {
  place: PlaceSnapshot;
  variant?: 'outlined' | 'plain' | 'floating';
}

export function SavePlaceButton({ place, variant }: SavePlaceButtonProps): ReactElement {
  const { t } = useTranslation();
  const { savedPlaces, savePlace, removePlace } = useSavedPlaces();
  const isSaved = savedPlaces.some((savedPlace) => savedPlace.place.id === place.id);

  function handleSave(): void {
    savePlace(place).then(() => playHaptic('success'), showErrorNotice);
  }

  function handleRemove(): void {
    const action = { label: t('common.undo'), onPress: handleSave };
    removePlace(place.id).then(
      () => showNotice({ message: t('savedPlaces.removed'), action }),
      showErrorNotice,
    );
  }

  // Two actions, so that a save that resumes after sign-in never removes a place that was already saved.
  const requestSave = useGatedAction('writer', t('savedPlaces.purpose'), handleSave, place.id);
  const requestRemoval = useGatedAction('writer', t('savedPlaces.title'), handleRemove, place.id);

  return (
    <IconButton
      icon={Bookmark}
      variant={variant}
      isFilled={isSaved}
      label={t(isSaved ? 'savedPlaces.remove' : 'savedPlaces.save', { name: place.name })}
      onPress={isSaved ? requestRemoval : requestSave}
    />
  );
}
