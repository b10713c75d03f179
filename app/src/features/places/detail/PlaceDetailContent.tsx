import type { Amenity, PlaceDetail } from '@kinroam/domain/places';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, OfflineBanner } from '../../../components/Banner';
import { Text } from '../../../components/Text';
import { AboutSection } from './AboutSection';
import { AmenitiesSection } from './AmenitiesSection';
import { DirectoryPhotos } from './DirectoryPhotos';
import { HoursSection } from './HoursSection';
import { ReportPlaceButton } from './PlaceActions';
import { PlaceHeading } from './PlaceHeading';
import { ScoreCard } from './ScoreCard';

/** The parts of Place detail that later features supply. */
export interface PlaceSectionSlots {
  renderFamilyFit(place: PlaceDetail): ReactNode;
  renderAmenityAction(place: PlaceDetail, amenity: Amenity): ReactNode;
  renderGallery(place: PlaceDetail): ReactNode;
  renderReviews(place: PlaceDetail): ReactNode;
}

interface PlaceDetailContentProps {
  place: PlaceDetail;
  slots: PlaceSectionSlots;
  isShowingSavedData: boolean;
  onRetry(): void;
}

export function PlaceDetailContent({
  place,
  slots,
  isShowingSavedData,
  onRetry,
}: PlaceDetailContentProps): ReactElement {
  const { t } = useTranslation();
  const isListed = !place.isAwaitingApproval;
  return (
    <>
      <View style={styles.summary}>
        <PlaceHeading place={place} openState={isShowingSavedData ? undefined : place.openState} />
        <OfflineBanner isShowingSavedData={isShowingSavedData} onRetry={onRetry} />
        {isListed ? (
          <ScoreCard place={place} />
        ) : (
          <Banner
            icon={Hourglass}
            title={t('places.detail.awaitingApprovalTitle')}
            message={t('places.detail.awaitingApproval')}
          />
        )}
      </View>
      {isListed && slots.renderFamilyFit(place)}
      <AboutSection place={place} />
      {slots.renderGallery(place)}
      <DirectoryPhotos place={place} />
      <AmenitiesSection
        place={place}
        renderAmenityAction={(amenity) => isListed && slots.renderAmenityAction(place, amenity)}
      />
      <HoursSection place={place} isCurrent={!isShowingSavedData} />
      {isListed && slots.renderReviews(place)}
      {isListed && <ReportPlaceButton placeId={place.id} />}
      <Text variant="caption" tone="secondary" isCentered>
        {t(`places.credit.${place.credit}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ summary: { gap: theme.spacing.lg } }));
