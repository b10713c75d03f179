import type { PlaceDetail } from '@kinroam/domain/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { Section } from '../../components/SectionHeader';
import { useAppNavigation } from '../../navigation/routes';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { useReviewOverview } from './reviewQueries';

function Gallery({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const photoPage = useReviewOverview(placeId).data?.photoPage;
  if (photoPage === undefined || photoPage.photos.length === 0) return null;

  const { photos, nextCursor } = photoPage;
  const action = nextCursor && (
    <Button
      variant="quiet"
      label={t('reviews.gallery.seeAll')}
      aria-label={t('reviews.gallery.seeAllLabel')}
      onPress={() => navigation.navigate('PlacePhotos', { placeId })}
    />
  );
  return (
    <Section title={t('reviews.gallery.title')} action={action}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
        <View style={styles.row}>
          {photos.map((photo, index) => (
            <PhotoThumbnail
              key={photo.id}
              photos={photos}
              index={index}
              requiresToken={false}
              style={styles.thumbnail}
            />
          ))}
        </View>
      </ScrollView>
    </Section>
  );
}

export function PlaceGallery({ place }: { place: PlaceDetail }): ReactNode {
  return place.isAwaitingApproval ? null : <Gallery placeId={place.id} />;
}

const styles = StyleSheet.create(({ spacing }) => ({
  scrollView: { marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  thumbnail: { width: 148, height: 112 },
}));
