import { MAX_PHOTO_COUNT } from '@kinroam/domain/photos';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListRow';
import { showErrorNotice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { LocalPhotoRow, PublishedPhotoRow } from './AttachmentRows';
import { removePublishedPhoto, type LocalPhoto } from './photoDraft';
import type { PhotoFieldState } from './usePhotoField';

interface PhotoFieldProps {
  field: PhotoFieldState;
  /** True while posting. */
  isDisabled: boolean;
}

/** Attaches photos from the camera or the library, each through the Privacy editor. */
export function PhotoField({ field, isDisabled }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { photos } = useServices().platform;
  const { draftName, keptPhotoIds, uploadStates } = field;
  const { localPhotos } = field.draft;
  const photoCount = keptPhotoIds.length + localPhotos.length;
  const freeSlotCount = MAX_PHOTO_COUNT - photoCount;

  const libraryImport = useMutation({
    mutationFn: async () => {
      // Some Android pickers ignore the selection limit.
      const uris = await photos.pickFromLibrary(freeSlotCount);
      uris.slice(freeSlotCount).forEach(photos.deleteTemporaryFile);
      return field.addPhotos(uris.slice(0, freeSlotCount));
    },
    onError: showErrorNotice,
  });
  const cannotAdd = isDisabled || !field.isLoaded || libraryImport.isPending;

  function openEditor(photo: LocalPhoto | undefined): void {
    if (photo) navigation.navigate('PrivacyEditor', { draftName, fileId: photo.fileId });
  }

  return (
    <View style={styles.field}>
      {photoCount > 0 && (
        <ListGroup>
          {keptPhotoIds.map((photoId, index) => (
            <PublishedPhotoRow
              key={photoId}
              photoId={photoId}
              number={index + 1}
              isDisabled={isDisabled}
              onRemove={() => field.updateDraft((draft) => removePublishedPhoto(draft, photoId))}
            />
          ))}
          {localPhotos.map((photo, index) => (
            <LocalPhotoRow
              key={photo.fileId}
              photo={photo}
              upload={photo.confirmedPhotoId === null ? undefined : uploadStates[photo.confirmedPhotoId]}
              number={keptPhotoIds.length + index + 1}
              isDisabled={isDisabled}
              onEdit={() => openEditor(photo)}
              onRemove={() => field.deleteLocalPhoto(photo.fileId)}
            />
          ))}
        </ListGroup>
      )}
      {freeSlotCount > 0 && (
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon={Camera}
            label={t('photos.takePhoto')}
            isDisabled={cannotAdd}
            onPress={() => navigation.navigate('Camera', { draftName })}
            style={styles.button}
          />
          <Button
            variant="secondary"
            icon={Images}
            label={t('photos.field.choose')}
            isLoading={libraryImport.isPending}
            isDisabled={cannotAdd}
            onPress={() => libraryImport.mutate(undefined, { onSuccess: ([photo]) => openEditor(photo) })}
            style={styles.button}
          />
        </View>
      )}
      <Text variant="caption" tone="secondary">
        {t('photos.field.hint', { count: MAX_PHOTO_COUNT })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  field: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
