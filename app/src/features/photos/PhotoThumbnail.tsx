import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation, type StackRoutes } from '../../navigation/routes';
import { MemberPhoto } from './MemberPhoto';

interface PhotoThumbnailProps {
  photos: StackRoutes['PhotoViewer']['photos'];
  index: number;
  requiresToken: boolean;
  /** Sets the dimensions. */
  style: StyleProp<ViewStyle>;
}

/** Shows `photos[index]`, and opens the viewer on all of `photos`. */
export function PhotoThumbnail({ photos, index, requiresToken, style }: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const photo = photos[index];
  return (
    <Touchable
      aria-label={t('photos.open', { number: index + 1, count: photos.length })}
      onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index, requiresToken })}
      style={[styles.thumbnail, style]}
    >
      {photo && <MemberPhoto photoId={photo.id} variant="thumbnail" requiresToken={requiresToken} />}
    </Touchable>
  );
}

const styles = StyleSheet.create(({ radii }) => ({
  thumbnail: { overflow: 'hidden', borderRadius: radii.thumbnail },
}));
