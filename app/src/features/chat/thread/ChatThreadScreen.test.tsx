import { OperationError } from '@kinroam/domain/callable';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateDoc } from 'firebase/firestore';
import { renderWithServices } from '../../../../test/renderWithServices';
import { signInTestUser } from '../../../../test/signInTestUser';
import { formatTime } from '../../../format/dates';
import { startLiveList } from '../../../services/liveList';
import { getUserStorageKey, readStoredValue, writeStoredValue } from '../../../services/storage';
import { outboxEntrySchema } from '../outboxEntry';
import { useOutboxSender } from '../useOutboxSender';
import { ChatThreadScreen } from './ChatThreadScreen';

jest.mock('firebase/firestore', () => ({
  doc: jest.fn(),
  deleteDoc: jest.fn(async () => {}),
  updateDoc: jest.fn(async () => {}),
}));
jest.mock('../chatQueries', () => ({ createMessagesQuery: jest.fn(), MESSAGE_PAGE_SIZE: 30 }));
jest.mock('../../../services/liveList');
jest.mock('../../../format/dates', () => ({
  ...jest.requireActual('../../../format/dates'),
  formatTime: jest.fn(() => '09:00'),
}));
jest.mock('../../safety/useDisplayName', () => ({ useDisplayName: () => 'Two Wheels' }));
jest.mock('./useConversation', () => ({
  useConversation: (id) => ({
    data: { id, kind: 'direct', title: null, memberIds: ['test-user', 'peer'], pendingMemberIds: [] },
  }),
}));

const OUTBOX_KEY = getUserStorageKey('test-user', 'chatOutbox');
const HISTORY = [3, 2, 1].map(createMessage);

function createMessage(index) {
  return { id: `message-${index}`, senderId: 'peer', text: `Note ${index}`, status: 'sent', sentAt: index };
}

function ThreadWithSender() {
  useOutboxSender();
  return <ChatThreadScreen />;
}

function deliverMessages(items) {
  const onChange = startLiveList.mock.lastCall[3];
  return act(async () => onChange({ items, hasMore: false, isFromCache: false, error: null }));
}

async function renderThread({ user, sendMessage, expectedText = 'Note 3' } = {}) {
  jest.clearAllMocks();
  startLiveList.mockReturnValue({ loadMore() {}, stop() {} });
  await signInTestUser(user);
  const routeParams = { conversationId: 'thread' };
  const services = renderWithServices(<ThreadWithSender />, { routeParams, functions: { sendMessage } });
  await deliverMessages(HISTORY);
  await screen.findByText(expectedText);
  return services;
}

function storeOutboxEntries(...entries) {
  const defaults = { conversationId: 'thread', text: 'Queued', queuedAt: 9, status: 'sending', error: null };
  return writeStoredValue(
    OUTBOX_KEY,
    entries.map((entry) => ({ ...defaults, ...entry })),
  );
}

test('a new message renders one row', async () => {
  await renderThread();
  // Each render of a row formats that row's `sentAt` once.
  formatTime.mockClear();
  await deliverMessages([createMessage(4), ...HISTORY]);
  expect(formatTime.mock.calls).toEqual([[4]]);
});

test('the unread count is reset on opening and on leaving, not for a new message', async () => {
  await renderThread();
  await deliverMessages([createMessage(4), ...HISTORY]);
  screen.unmount();
  expect(updateDoc).toHaveBeenCalledTimes(2);
});

test('messages queued before a restart are sent in order, with their stored ids', async () => {
  await storeOutboxEntries({ id: 'first' }, { id: 'second' });
  const sendMessage = jest.fn(() => ({}));
  onlineManager.setOnline(false);
  await renderThread({ sendMessage });
  act(() => onlineManager.setOnline(true));
  await waitFor(() =>
    expect(sendMessage.mock.calls.map(([{ messageId }]) => messageId)).toEqual(['first', 'second']),
  );
});

test('a failed entry that the server did store leaves the outbox', async () => {
  await storeOutboxEntries({
    id: 'message-3',
    status: 'failed',
    error: { reason: 'timeout', retryAt: null },
  });
  await renderThread();
  await waitFor(async () => expect(await readStoredValue(OUTBOX_KEY, outboxEntrySchema.array())).toEqual([]));
});

test('a refused message tells why', async () => {
  await renderThread({
    sendMessage: () => Promise.reject(new OperationError('member_unavailable', 'Blocked.')),
  });
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent.press(await screen.findByRole('button', { name: /Not sent/ }));
  expect(await screen.findByText('This member can’t be messaged.')).toBeOnTheScreen();
});

test('the messages of a member who blocks the user can be shown, and then reported', async () => {
  await writeStoredValue(getUserStorageKey('test-user', 'hiddenUsers'), { hiddenUserIds: ['peer'] });
  await renderThread({ expectedText: 'Messages are hidden' });
  fireEvent.press(screen.getByRole('button', { name: 'Show hidden messages' }));
  fireEvent.press(await screen.findByText('Note 3'));
  expect(await screen.findByText('Report message')).toBeOnTheScreen();
});

test('text over the limit is kept but cannot be sent', async () => {
  await renderThread();
  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(2_001));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test.each([
  ['pending', /Awaiting approval/],
  ['suspended', /Your account is suspended/],
])('a %s member sees a notice in place of the field', async (memberStatus, expectedNotice) => {
  await renderThread({ user: { memberStatus } });
  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
