import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '../../components/EmptyState';
import { playHaptic } from '../../components/haptics';
import { showErrorNotice, showNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import type { CameraHandle } from '../../services/platform/photos';
import { useServices } from '../../services/services';
import { PhotoStage } from './PhotoStage';
import { usePhotoDraft } from './usePhotoDraft';

function Viewfinder(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { draftName } = useRouteParams<'Camera'>();
  const { CameraPreview } = useServices().platform.photos;
  const { addPhotos } = usePhotoDraft(draftName);
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);

  function showCameraFailure(): void {
    showNotice({ type: 'error', message: t('photos.camera.failed') });
  }

  const capture = useMutation({
    mutationFn: async () => {
      const uri = await cameraRef.current?.takePicture();
      return addPhotos(uri ? [uri] : []);
    },
    onError: showCameraFailure,
  });

  function takePhoto(): void {
    playHaptic('impact');
    capture.mutate(undefined, {
      onSuccess: ([photo]) =>
        photo && navigation.replace('PrivacyEditor', { draftName, fileId: photo.fileId }),
    });
  }

  const shutter = (
    <Touchable
      aria-label={t('photos.camera.shutter')}
      aria-busy={capture.isPending}
      disabled={!isReady || capture.isPending}
      onPress={takePhoto}
      style={styles.shutter}
    >
      {isReady && !capture.isPending ? <View style={styles.shutterCore} /> : <Spinner tone="onColor" />}
    </Touchable>
  );

  return (
    <PhotoStage title={t('photos.takePhoto')} controls={shutter}>
      <CameraPreview ref={cameraRef} onReady={() => setIsReady(true)} onError={showCameraFailure} />
    </PhotoStage>
  );
}

/** Explains the system prompt before it appears. After a denial it leads to Settings. */
export function CameraScreen(): ReactElement {
  const { t } = useTranslation();
  const { photos, links } = useServices().platform;
  // Always stale, so that a change in the system settings is noticed when the app resumes.
  const { data: permission, refetch } = useQuery({
    queryKey: ['device', 'cameraPermission'],
    queryFn: photos.getCameraPermission,
    staleTime: 0,
  });
  if (permission === 'granted') return <Viewfinder />;

  async function obtainPermission(): Promise<void> {
    await (permission === 'denied' ? links.openSettings() : photos.requestCameraPermission());
    await refetch();
  }

  return (
    <Screen title={t('photos.takePhoto')}>
      {permission && (
        <EmptyState
          scene="playground"
          title={t(`photos.camera.${permission}.title`)}
          message={t(`photos.camera.${permission}.message`)}
          action={{
            label: t(`photos.camera.${permission}.action`),
            onPress: () => void obtainPermission().catch(showErrorNotice),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create(({ colors, radii }) => ({
  shutter: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.onColor,
  },
  shutterCore: { width: 60, height: 60, borderRadius: radii.full, backgroundColor: colors.onColor },
}));
