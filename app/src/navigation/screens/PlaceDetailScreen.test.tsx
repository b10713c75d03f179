import { waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../test/renderWithServices';
import { PlaceDetailScreen } from './PlaceDetailScreen';

test('the reviews are requested while the place is still loading', async () => {
  const getReviewOverview = jest.fn(() => new Promise(() => {}));
  const functions = { getPlace: () => new Promise(() => {}), getReviewOverview };

  renderWithServices(<PlaceDetailScreen />, { routeParams: { placeId: 'zoo' }, functions });

  await waitFor(() => expect(getReviewOverview).toHaveBeenCalledWith({ placeId: 'zoo' }));
});
