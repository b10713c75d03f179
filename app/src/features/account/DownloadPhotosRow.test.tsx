import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../test/renderWithServices';
import { showNotice } from '../../components/Notice';
import { DownloadPhotosRow } from './DownloadPhotosRow';

jest.mock('../../components/Notice', () => ({ showNotice: jest.fn() }));

test('each press shares the next part', async () => {
  const exportPhotos = ({ partIndex }) => ({ partCount: 2, zipBase64: `part${partIndex}` });
  const { shareFile } = renderWithServices(<DownloadPhotosRow />, { functions: { exportPhotos } }).platform
    .sharing;
  fireEvent.press(screen.getByText('Download my photos'));
  fireEvent.press(await screen.findByText(/file 1 of 2/));
  await screen.findByText(/in each ZIP file/);
  expect(shareFile.mock.calls.map(([file]) => file)).toMatchObject([
    { fileName: 'Kinroam-my-photos-1-of-2.zip', content: 'part0', encoding: 'base64' },
    { fileName: 'Kinroam-my-photos-2-of-2.zip', content: 'part1', encoding: 'base64' },
  ]);
});

test('a member without photos is told so', async () => {
  renderWithServices(<DownloadPhotosRow />, {
    functions: { exportPhotos: () => ({ partCount: 0, zipBase64: null }) },
  });
  fireEvent.press(screen.getByText('Download my photos'));
  await waitFor(() =>
    expect(showNotice).toHaveBeenCalledWith({ message: 'There are no photos to download.' }),
  );
});
