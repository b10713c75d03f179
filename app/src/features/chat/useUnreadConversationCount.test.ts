import { act, waitFor } from '@testing-library/react-native';
import { renderHookWithServices } from '../../../test/renderWithServices';
import { signInTestUser } from '../../../test/signInTestUser';
import { startLiveList } from '../../services/liveList';
import { getUserStorageKey, writeStoredValue } from '../../services/storage';
import { useUnreadConversationCount } from './useUnreadConversationCount';

jest.mock('firebase/firestore', () => ({}));
jest.mock('../../services/liveList');
jest.mock('./chatQueries', () => ({
  createUnreadSummariesQuery: () => 'unread',
  createRequestSummariesQuery: () => 'requests',
}));

function createSummary(peerId) {
  return { id: `with-${peerId}`, peerId, lastMessage: null };
}

async function renderCount(itemsByQuery) {
  startLiveList.mockReset().mockReturnValue({ loadMore() {}, stop() {} });
  await signInTestUser();
  const { result } = renderHookWithServices(useUnreadConversationCount);
  await act(async () => {
    for (const [queryName, , , onChange] of startLiveList.mock.calls) {
      onChange({ items: itemsByQuery[queryName], hasMore: false, isFromCache: false, error: null });
    }
  });
  return result;
}

test('a request with unread messages counts once', async () => {
  const result = await renderCount({
    unread: ['a', 'b'].map(createSummary),
    requests: ['b', 'c'].map(createSummary),
  });
  expect(result.current).toBe(3);
});

test('a conversation with a blocked member does not count', async () => {
  await writeStoredValue(getUserStorageKey('test-user', 'hiddenUsers'), { hiddenUserIds: ['a'] });
  const result = await renderCount({ unread: ['a', 'b'].map(createSummary), requests: [] });
  await waitFor(() => expect(result.current).toBe(1));
});
