import type { PhotoVariant } from '@kinroam/domain/photos';
import type { PlaceSnapshot } from '@kinroam/domain/places';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Scene } from '../../illustrations/Scene';
import { ANIMATION_DURATION_MS } from '../../theme/tokens';
import { useHiddenUserIds } from '../safety/useHiddenUserIds';
import { usePhotoSource } from './usePhotoSource';

const PHOTO_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

interface PlaceCoverProps {
  place: Pick<PlaceSnapshot, 'id' | 'category'> & Partial<Pick<PlaceSnapshot, 'cover'>>;
  size?: PhotoVariant;
  /** Sets the dimensions and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

function CoverImage(props: Pick<ImageProps, 'source' | 'recyclingKey' | 'cachePolicy'>): ReactElement {
  return <Image {...props} transition={ANIMATION_DURATION_MS} alt="" style={PHOTO_STYLE} />;
}

/** A cover does not name its owner, so the server applies the user's blocks, for which it needs the ID token. */
function MemberCover({ photoId, size }: { photoId: string; size: PhotoVariant }): ReactNode {
  const hiddenUserIds = useHiddenUserIds();
  const { source } = usePhotoSource(photoId, size, hiddenUserIds.length > 0);
  // A change of blocks discards the displayed image and misses the cached one.
  const cacheKey = [photoId, size, ...hiddenUserIds].join();
  const keyedSource = useMemo(() => source && { ...source, cacheKey }, [source, cacheKey]);
  return keyedSource && <CoverImage source={keyedSource} recyclingKey={cacheKey} cachePolicy="memory" />;
}

/** The cover photo above the category's scene, which stays visible while the photo loads or if it fails. */
export function PlaceCover({
  place: { id, category, cover },
  size = 'thumbnail',
  style,
}: PlaceCoverProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Scene category={category} seed={id} style={styles.scene} />
      {cover?.source === 'member' && <MemberCover photoId={cover.photoId} size={size} />}
      {cover?.source === 'directory' && (
        <CoverImage source={{ uri: cover.url }} recyclingKey={cover.url} cachePolicy="memory-disk" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, scene: { width: '100%', height: '100%' } });
