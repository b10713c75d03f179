import type { UseQueryResult } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { BlurCanvas } from './BlurCanvas';
import { BoxControls } from './BoxControls';
import type { BoxSelection } from './boxDrag';
import { useLocationCheck } from './draftFileQueries';
import { setBlurBoxes, setConfirmation, type LocalPhoto } from './photoDraft';
import { usePhotoDraft, type StoredPhotoDraft } from './usePhotoDraft';

function LocationStatus({ check }: { check: UseQueryResult<boolean> }): ReactElement {
  const { t } = useTranslation();
  if (check.isPending)
    return <Banner tone="neutral" icon={MapPinOff} message={t('photos.editor.locationChecking')} />;
  if (check.data)
    return <Banner tone="positive" icon={MapPinOff} message={t('photos.editor.locationAbsent')} />;
  const message = check.error ? getErrorMessage(check.error) : t('photos.editor.locationPresent');
  return <Banner tone="danger" icon={TriangleAlert} message={message} />;
}

function PhotoEditor({
  photo,
  updateDraft,
}: { photo: LocalPhoto } & Pick<StoredPhotoDraft, 'updateDraft'>): ReactElement {
  const { t } = useTranslation();
  const { fileId, blurBoxes } = photo;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const locationCheck = useLocationCheck(fileId);

  function changeSelection(selection: BoxSelection): void {
    setSelectedIndex(selection.selectedIndex);
    if (selection.blurBoxes !== blurBoxes)
      updateDraft((draft) => setBlurBoxes(draft, fileId, selection.blurBoxes));
  }

  return (
    <>
      <BlurCanvas photo={photo} selectedIndex={selectedIndex} onChange={changeSelection} />
      <ScrollView bounces={false} style={styles.panel}>
        <View style={styles.panelContent}>
          <BoxControls selection={{ blurBoxes, selectedIndex }} onChange={changeSelection} />
          <LocationStatus check={locationCheck} />
          <CheckboxRow
            title={t('photos.editor.confirmation')}
            value={photo.confirmedPhotoId !== null}
            isDisabled={locationCheck.data !== true}
            onChange={(isConfirmed) => updateDraft((draft) => setConfirmation(draft, fileId, isConfirmed))}
          />
        </View>
      </ScrollView>
    </>
  );
}

/** Every change is stored at once, so leaving the screen loses nothing. */
export function PrivacyEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { draftName, fileId } = useRouteParams<'PrivacyEditor'>();
  const { draft, updateDraft } = usePhotoDraft(draftName);
  const { localPhotos } = draft;
  const photo = localPhotos.find((other) => other.fileId === fileId);
  const nextPhoto = localPhotos.find((other) => other !== photo && other.confirmedPhotoId === null);

  const position = photo && localPhotos.length > 1 && (
    <Text variant="label" tone="secondary">
      {t('photos.editor.position', { number: localPhotos.indexOf(photo) + 1, count: localPhotos.length })}
    </Text>
  );
  const footer = (
    <Button
      label={t(nextPhoto ? 'photos.editor.next' : 'common.done')}
      isDisabled={!photo?.confirmedPhotoId}
      onPress={() => (nextPhoto ? navigation.setParams({ fileId: nextPhoto.fileId }) : navigation.goBack())}
    />
  );

  return (
    <Screen title={t('photos.editor.title')} actions={position} isScrollable={false} footer={footer}>
      {photo && <PhotoEditor key={fileId} photo={photo} updateDraft={updateDraft} />}
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  // With large text the panel scrolls, and the photo keeps its size while a box is drawn.
  panel: { flexGrow: 0, maxHeight: '50%' },
  panelContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
