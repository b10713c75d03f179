import type { ReactElement } from 'react';
import { FamilyFitSection } from '../../features/family/FamilyFitSection';
import { PlaceDetailView, type PlaceDetailSlots } from '../../features/places/detail/PlaceDetailView';
import { AmenityVoteButton } from '../../features/reviews/AmenityVoteButton';
import { PlaceGallery } from '../../features/reviews/PlaceGallery';
import { PlaceReviewsSection } from '../../features/reviews/PlaceReviewsSection';
import { useReviewOverview } from '../../features/reviews/reviewQueries';
import { SavePlaceButton } from '../../features/saved-places/SavePlaceButton';
import { useSavedPlaces } from '../../features/saved-places/useSavedPlaces';
import { AddToTripButton } from '../../features/trips/AddToTripButton';
import { useRouteParams } from '../routes';

const SLOTS: PlaceDetailSlots = {
  renderHeaderAction: (place) => <SavePlaceButton place={place} />,
  renderMainAction: (place) => <AddToTripButton place={place} />,
  renderAmenityAction: (place, amenity) => <AmenityVoteButton place={place} amenity={amenity} />,
  renderFamilyFit: (place) => (
    <FamilyFitSection
      place={place}
      renderAmenityAction={(amenity) => SLOTS.renderAmenityAction(place, amenity)}
    />
  ),
  renderGallery: (place) => <PlaceGallery place={place} />,
  renderReviews: (place) => <PlaceReviewsSection place={place} />,
};

export function PlaceDetailScreen(): ReactElement {
  const { placeId } = useRouteParams<'PlaceDetail'>();
  // Starts beside the place's own request. The sections that show the reviews mount only after that one.
  useReviewOverview(placeId);
  const savedPlace = useSavedPlaces().savedPlaces.find(({ place }) => place.id === placeId);
  return <PlaceDetailView key={placeId} placeId={placeId} snapshot={savedPlace?.place} slots={SLOTS} />;
}
