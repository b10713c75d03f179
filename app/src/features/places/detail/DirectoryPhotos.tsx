import type { PlaceDetail } from '@kinroam/domain/places';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Section } from '../../../components/SectionHeader';
import { ANIMATION_DURATION_MS } from '../../../theme/tokens';

const PHOTO_STYLE = { width: '100%', height: '100%' } as const;

/** The imported photos of a place, except the one that is its cover. */
export function DirectoryPhotos({ place: { name, photoUrls, cover } }: { place: PlaceDetail }): ReactNode {
  const { t } = useTranslation();
  const coverUrl = cover?.source === 'directory' ? cover.url : null;
  const urls = [...new Set(photoUrls)].filter((url) => url !== coverUrl);
  if (urls.length === 0) return null;
  return (
    <Section title={t('places.photos.title')}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
        <View style={styles.row}>
          {urls.map((url, index) => (
            <View
              key={url}
              accessible
              role="img"
              aria-label={t('places.photos.label', { name, number: index + 1, total: urls.length })}
              style={styles.frame}
            >
              <Image source={{ uri: url }} transition={ANIMATION_DURATION_MS} alt="" style={PHOTO_STYLE} />
            </View>
          ))}
        </View>
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create(({ colors, radii, spacing }) => ({
  scrollView: { marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  frame: {
    width: 264,
    height: 176,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.fill,
  },
}));
