import { OperationError } from '@kinroam/domain/callable';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../test/renderWithServices';
import { signInTestUser } from '../../../test/signInTestUser';
import { startLiveList } from '../../services/liveList';
import { writeCacheEntry } from '../../services/offlineCache';
import { CommunityScreen } from './CommunityScreen';

jest.mock('firebase/firestore', () => ({ doc: jest.fn(), onSnapshot: jest.fn() }));
jest.mock('../../services/liveList', () => ({ startLiveList: jest.fn() }));
jest.mock('./communityQueries', () => ({ createFeedQuery: jest.fn() }));
jest.mock('../chat/MessagesButton', () => ({ MessagesButton: () => null }));
jest.mock('../notifications/InboxButton', () => ({ InboxButton: () => null }));

const OFFLINE_TEXT = 'Offline – showing saved data';
const POST = {
  id: 'post',
  authorId: 'test-user',
  text: 'Any fenced playgrounds near the ferry?',
  status: 'visible',
  holdReason: null,
  createdAt: 1,
  editedAt: null,
  groupId: null,
  photoIds: [],
  hiddenPhotoIds: [],
  place: null,
  reactionCount: 4,
  commentCount: 0,
};

beforeEach(() => startLiveList.mockReset().mockReturnValue({ loadMore: jest.fn(), stop: jest.fn() }));
afterEach(() => act(() => onlineManager.setOnline(true)));

async function renderFeed(options) {
  await signInTestUser();
  renderWithServices(<CommunityScreen />, options);
  await waitFor(() => expect(startLiveList).toHaveBeenCalled());
}

function publishFeedState(overrides) {
  const onChange = startLiveList.mock.lastCall.at(-1);
  return act(async () =>
    onChange({ items: [POST], hasMore: false, isFromCache: false, error: null, ...overrides }),
  );
}

test('a guest sees an invitation and starts no listener', async () => {
  renderWithServices(<CommunityScreen />);
  expect(await screen.findByText('A private place for parents')).toBeOnTheScreen();
  expect(startLiveList).not.toHaveBeenCalled();
});

test('an offline launch shows the stored page', async () => {
  const user = await signInTestUser();
  await writeCacheEntry(user.id, 'liveList:feed:', [POST]);
  onlineManager.setOnline(false);
  await renderFeed();
  expect(await screen.findByText(POST.text)).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
});

test('a dropped listener shows the offline banner while the phone is online', async () => {
  await renderFeed();
  await publishFeedState({ isFromCache: true });
  expect(await screen.findByText(OFFLINE_TEXT, {}, { timeout: 30_000 })).toBeOnTheScreen();
});

test('Retry starts a new listener after a failure', async () => {
  await renderFeed();
  await publishFeedState({ items: null, error: new Error('The listener failed.') });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await publishFeedState();
  expect(startLiveList).toHaveBeenCalledTimes(2);
  expect(await screen.findByText(POST.text)).toBeOnTheScreen();
});

test('a refused like reverts', async () => {
  let rejectRequest;
  await renderFeed({
    functions: { setReaction: () => new Promise((_, reject) => (rejectRequest = reject)) },
  });
  await publishFeedState();
  fireEvent.press(await screen.findByRole('button', { name: 'Like, 4 likes' }));
  await screen.findByRole('button', { name: 'Remove your like, 5 likes' });
  await act(async () => rejectRequest(new OperationError('unreachable', 'The connection dropped.')));
  expect(await screen.findByRole('button', { name: 'Like, 4 likes' })).toBeOnTheScreen();
});
