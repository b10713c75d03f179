import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharingService } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a shared file stays until deleteSharedFiles', async () => {
  await sharingService.shareFile({ fileName: 'Trip.ics', mimeType: 'text/calendar', content: 'BEGIN' });
  const [uri] = shareAsync.mock.lastCall;
  expect(new File(uri).exists).toBe(true);

  await sharingService.deleteSharedFiles();

  expect(new File(uri).exists).toBe(false);
});
