import type { Coordinates } from '@kinroam/domain/geo';
import type { ScreenDefinition } from '../../navigation/routes';
import { AddPlaceScreen } from './add-place/AddPlaceScreen';
import { OwnReviewsScreen } from './OwnReviewsScreen';
import { PlacePhotosScreen } from './PlacePhotosScreen';
import { PlaceReviewsScreen } from './PlaceReviewsScreen';
import { WriteReviewScreen } from './write/WriteReviewScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    WriteReview: { placeId: string };
    PlaceReviews: { placeId: string; isNarrowed: boolean };
    PlacePhotos: { placeId: string };
    OwnReviews: undefined;
    AddPlace: { center: Coordinates };
  }
}

export const reviewScreens: ScreenDefinition[] = [
  { name: 'WriteReview', component: WriteReviewScreen },
  { name: 'PlaceReviews', component: PlaceReviewsScreen },
  { name: 'PlacePhotos', component: PlacePhotosScreen },
  { name: 'OwnReviews', component: OwnReviewsScreen },
  { name: 'AddPlace', component: AddPlaceScreen },
];
