import type { PhotoVariant } from '@kinroam/domain/photos';
import { Image, type ImageSource } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../services/connectivity';
import { ANIMATION_DURATION_MS } from '../../theme/tokens';
import { usePhotoSource } from '../places/usePhotoSource';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

interface MemberPhotoProps {
  photoId: string;
  /** A thumbnail is cropped to fill its parent. The full photo fits inside it, over a dark background. */
  variant: PhotoVariant;
  /** True for the photos of a post, and of the member's own held review. */
  requiresToken: boolean;
}

interface LoadOutcome {
  source: ImageSource;
  status: 'loaded' | 'failed';
  wasOnline: boolean;
}

/** An outcome holds only for its own source, and a failure while offline ends with the reconnection. */
function getLoadStatus(
  outcome: LoadOutcome | null,
  source: ImageSource | null,
  isOnline: boolean,
): LoadOutcome['status'] | 'loading' {
  if (outcome?.source !== source) return 'loading';
  return outcome.status === 'failed' && !outcome.wasOnline && isOnline ? 'loading' : outcome.status;
}

function FullPhotoFailure({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Icon icon={ImageOff} size={32} tone="onColor" />
      <Text tone="onColor" isCentered>
        {t('photos.viewer.loadFailed')}
      </Text>
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </>
  );
}

/** A published photo. It stays out of the disk cache, so that hiding it on the server removes it here too. */
export function MemberPhoto(props: MemberPhotoProps): ReactElement {
  const { source, hasTokenFailed, refreshToken } = usePhotoSource(
    props.photoId,
    props.variant,
    props.requiresToken,
  );
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<LoadOutcome | null>(null);
  const status = hasTokenFailed ? 'failed' : getLoadStatus(outcome, source, isOnline);
  const hasFailed = status === 'failed';
  const isFull = props.variant === 'full';

  function retryLoad(): void {
    refreshToken();
    setOutcome(null);
  }

  return (
    <View style={[styles.frame, !isFull && styles.thumbnail]}>
      {isFull && status === 'loading' && <Spinner tone="onColor" />}
      {isFull && hasFailed && <FullPhotoFailure onRetry={retryLoad} />}
      {!isFull && hasFailed && <Icon icon={ImageOff} tone="secondary" />}
      {source !== null && !hasFailed && (
        <Image
          source={source}
          recyclingKey={source.uri}
          cachePolicy="memory"
          contentFit={isFull ? 'contain' : 'cover'}
          transition={ANIMATION_DURATION_MS}
          onLoad={() => setOutcome({ source, status: 'loaded', wasOnline: isOnline })}
          onError={() => setOutcome({ source, status: 'failed', wasOnline: isOnline })}
          accessibilityLabel=""
          style={FILL_STYLE}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing }) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  thumbnail: { backgroundColor: colors.fill },
}));
