import { OperationError } from '@kinroam/domain/callable';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../test/renderWithServices';
import { signInTestUser } from '../../../test/signInTestUser';
import { confirmAction } from '../../components/ConfirmDialog';
import { CaseScreen } from './case/CaseScreen';
import { ModerationQueueRow } from './ModerationQueueRow';
import { QueueScreen } from './queue/QueueScreen';

jest.mock('../../components/ConfirmDialog', () => ({
  ...jest.requireActual('../../components/ConfirmDialog'),
  confirmAction: jest.fn(async () => false),
}));

const snapshot = { text: 'Cheap tickets', photoIds: [], score: null, place: null, address: '' };
const REPORTED_POST = {
  target: { type: 'post', id: 'post', parentId: null },
  author: { id: 'author', displayName: 'Deals', memberStatus: 'active', isEmailVerified: true, joinedAt: 0 },
  snapshot,
  current: { status: 'visible', snapshot },
  reasons: ['spam'],
  reporterCount: 1,
  isAutoHidden: false,
  hasHiddenPhotos: false,
  holdReason: null,
  contextMessages: [],
  reports: [],
  history: [],
  actions: ['dismiss', 'hide'],
  revision: 'first',
};

async function renderCase(detail, functions = {}) {
  await signInTestUser({ role: 'moderator' });
  renderWithServices(<CaseScreen />, {
    routeParams: detail.target,
    functions: { getModerationCase: () => detail, ...functions },
  });
  await screen.findByText('Their record');
}

test('a member has no queue row and requests no counts', async () => {
  await signInTestUser();
  const { callFunction } = renderWithServices(<ModerationQueueRow />);
  expect(screen.queryByText('Moderation queue')).toBeNull();
  expect(callFunction).not.toHaveBeenCalled();
});

test('a queue that failed to load offers Retry, and then says that it is empty', async () => {
  await signInTestUser({ role: 'moderator' });
  const listModerationQueue = jest
    .fn(() => ({ entries: [], nextCursor: null }))
    .mockRejectedValueOnce(new OperationError('timeout', 'No response.'));
  renderWithServices(<QueueScreen />, { functions: { listModerationQueue } });
  fireEvent.press(await screen.findByLabelText('Retry'));
  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

test('offline, decisions are disabled with a notice', async () => {
  onlineManager.setOnline(false);
  await renderCase(REPORTED_POST);
  expect(screen.getByText(/Reconnect to make a decision/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Dismiss')).toBeDisabled();
});

test('a decision that timed out is repeated with the same id', async () => {
  const decideCase = jest.fn().mockRejectedValue(new OperationError('timeout', 'No response.'));
  await renderCase(REPORTED_POST, { decideCase });
  for (const callCount of [1, 2]) {
    fireEvent.press(screen.getByLabelText('Dismiss'));
    await waitFor(() => expect(decideCase).toHaveBeenCalledTimes(callCount));
    await waitFor(() => expect(screen.getByLabelText('Dismiss')).toBeEnabled());
  }
  expect(decideCase.mock.calls[1]).toEqual(decideCase.mock.calls[0]);
});

test('releasing held content with a child privacy report asks first', async () => {
  const current = { status: 'pending_review', snapshot };
  await renderCase({ ...REPORTED_POST, current, reasons: ['child_privacy'], actions: ['release'] });
  fireEvent.press(screen.getByLabelText('Release'));
  await waitFor(() => expect(confirmAction).toHaveBeenCalledTimes(1));
});

test('a member with an unverified address cannot be approved', async () => {
  const author = { ...REPORTED_POST.author, memberStatus: 'pending', isEmailVerified: false };
  const target = { type: 'user', id: author.id, parentId: null };
  await renderCase({ ...REPORTED_POST, target, author, actions: ['decline'] });
  expect(screen.getByText(/once they’ve confirmed their e-mail address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Approve')).toBeDisabled();
});

test('an edit after the report is shown beside the reported text', async () => {
  const current = { status: 'visible', snapshot: { ...snapshot, text: 'Lovely day' } };
  await renderCase({ ...REPORTED_POST, current });
  expect(screen.getByText('Cheap tickets')).toBeOnTheScreen();
  expect(screen.getByText('Lovely day')).toBeOnTheScreen();
});
