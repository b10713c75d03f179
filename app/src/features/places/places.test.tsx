import { toPlaceSnapshot } from '@kinroam/domain/places';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestPlace } from '../../../../packages/domain/test/placeFixtures';
import { renderWithServices } from '../../../test/renderWithServices';
import { DirectoryPhotos } from './detail/DirectoryPhotos';
import { PlaceDetailView } from './detail/PlaceDetailView';
import { formatAmenityEvidence } from './formatAmenityEvidence';

const NOW = new Date(2027, 5, 14).getTime();
const NO_EVIDENCE = {
  amenity: 'fenced',
  state: 'unknown',
  source: 'none',
  yesCount: 0,
  noCount: 0,
  lastVotedAt: null,
};

test.each([
  [{}, 'Nobody has said yet'],
  [{ state: 'yes', source: 'map_data' }, 'From map data'],
  [{ state: 'no', source: 'map_data' }, 'No, according to map data'],
  [{ state: 'no', source: 'category' }, 'Not usually, for this kind of place'],
  [{ state: 'no', source: 'parents', noCount: 1 }, '1 parent said no'],
  [{ state: 'disputed', source: 'parents', yesCount: 2, noCount: 2 }, 'Parents disagree: 2 yes, 2 no'],
  [
    { state: 'yes', source: 'parents', yesCount: 14, lastVotedAt: NOW },
    '14 parents confirmed · last in June',
  ],
  [{ state: 'yes', source: 'map_data', amenity: 'allergy_aware' }, 'From map data · Always ask the staff'],
])('the evidence %j reads "%s"', (evidence, expected) => {
  expect(formatAmenityEvidence({ ...NO_EVIDENCE, ...evidence }, NOW)).toBe(expected);
});

test('a saved snapshot still opens in Google Maps when the details cannot load', async () => {
  const snapshot = toPlaceSnapshot(createTestPlace({ name: 'Koret' }));
  const slots = { renderHeaderAction: () => null, renderMainAction: () => null };
  const { platform } = renderWithServices(
    <PlaceDetailView placeId={snapshot.id} snapshot={snapshot} slots={slots} />,
  );
  await screen.findByText('Showing saved data, which may be out of date');
  fireEvent.press(screen.getByRole('button', { name: 'Open in Google Maps' }));
  await waitFor(() =>
    expect(platform.links.openUrl).toHaveBeenCalledWith(expect.stringContaining('/Koret/')),
  );
});

test("the directory's photos are listed without the cover", async () => {
  const place = createTestPlace({
    name: 'Koret',
    photoUrls: ['https://a.test/1.jpg', 'https://a.test/2.jpg'],
  });
  renderWithServices(<DirectoryPhotos place={{ ...place, ...toPlaceSnapshot(place) }} />);
  expect(await screen.findByLabelText('Koret, picture 1 of 1')).toBeTruthy();
});
