import { setUpTestBackend } from '../../test/testBackend';
import { getHiddenUserIds } from './blocks';
import { setBlock } from './setBlock';

const { firestore, createUser, callOperation } = setUpTestBackend();

async function createBlockedPair(blockerOverrides = {}) {
  const [blocker, blocked] = [await createUser(blockerOverrides), await createUser()];
  await callOperation(blocker, setBlock, { userId: blocked.id, isBlocked: true });
  return [blocker, blocked];
}

function listHiddenUserIds(users) {
  return Promise.all(users.map(({ id }) => getHiddenUserIds(firestore, id)));
}

test('a block hides each member from the other', async () => {
  const [blocker, blocked] = await createBlockedPair();
  expect(await listHiddenUserIds([blocker, blocked])).toEqual([[blocked.id], [blocker.id]]);
});

test('unblocking shows both members again', async () => {
  const [blocker, blocked] = await createBlockedPair();
  await callOperation(blocker, setBlock, { userId: blocked.id, isBlocked: false });
  expect(await listHiddenUserIds([blocker, blocked])).toEqual([[], []]);
});

test('the blocked member cannot lift the block', async () => {
  const [blocker, blocked] = await createBlockedPair();
  await callOperation(blocked, setBlock, { userId: blocker.id, isBlocked: false });
  expect(await listHiddenUserIds([blocker, blocked])).toEqual([[blocked.id], [blocker.id]]);
});

test('a suspended member can block', async () => {
  const [blocker, blocked] = await createBlockedPair({ memberStatus: 'suspended' });
  expect(await getHiddenUserIds(firestore, blocker.id)).toEqual([blocked.id]);
});

test('a member cannot block themselves', async () => {
  const user = await createUser();
  await expect(callOperation(user, setBlock, { userId: user.id, isBlocked: true })).rejects.toMatchObject({
    reason: 'own_content',
  });
});
