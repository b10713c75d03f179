import { getPhotoUrl, type PhotoVariant } from '@kinroam/domain/photos';
import type { PlaceSnapshot } from '@kinroam/domain/places';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Scene } from '../../illustrations/Scene';
import { useServices } from '../../services/services';
import { ANIMATION_DURATION_MS } from '../../theme/tokens';

const PHOTO_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

interface PlaceCoverProps {
  place: Pick<PlaceSnapshot, 'id' | 'category'> & Partial<Pick<PlaceSnapshot, 'cover'>>;
  size?: PhotoVariant;
  /** Sets the dimensions and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** The cover photo above the category's scene, which stays visible while the photo loads or if it fails. */
export function PlaceCover({
  place: { id, category, cover },
  size = 'thumbnail',
  style,
}: PlaceCoverProps): ReactElement {
  const { functionsBaseUrl } = useServices().config;
  const isMemberPhoto = cover?.source === 'member';
  const photoUrl = isMemberPhoto ? getPhotoUrl(functionsBaseUrl, cover.photoId, size) : cover?.url;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Scene category={category} seed={id} style={styles.scene} />
      {photoUrl !== undefined && (
        <Image
          source={{ uri: photoUrl }}
          recyclingKey={photoUrl}
          cachePolicy={isMemberPhoto ? 'memory' : 'memory-disk'}
          transition={ANIMATION_DURATION_MS}
          alt=""
          style={PHOTO_STYLE}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, scene: { width: '100%', height: '100%' } });
