import { executeAs } from '@kinroam/functions/core/executeAs';
import { setBlock } from '@kinroam/functions/safety/setBlock';
import { createMember, openAsMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { createDirectConversation, createGroup, getRow, sendMessageAs } from '../support/chat';
import { createComment, createPost } from '../support/community';
import { backend, expect, test } from '../support/test';

const DISPLAY_NAMES = ['Fog and Oatcakes', 'Tide Pool Dad', 'The Very Muddy Boots Brigade'];

async function createBlockedMember() {
  const [member, friend, blocker] = await Promise.all(
    DISPLAY_NAMES.map((displayName) => createMember({ displayName })),
  );
  await sendMessageAs(friend, await createDirectConversation(friend, member), 'Rock pools on Sunday?');
  await sendMessageAs(blocker, await createDirectConversation(blocker, member), 'Nobody wants your opinion.');
  const groupId = await createGroup('Saturday picnic', member, [blocker]);
  await sendMessageAs(blocker, groupId, 'Leave your lot at home.');
  const { postId } = await createPost(member);
  await createComment(blocker, postId, 'What a silly question.');
  await executeAs(backend, blocker.id, setBlock, { userId: member.id, isBlocked: true });
  return { member, groupId, postId };
}

test('hidden conversation', async ({ page }) => {
  await openAsMember(page, (await createBlockedMember()).member, '/messages');
  await getRow(page, 'Hidden conversations').waitFor();
  await captureScreen(page, 'blocks-list');

  await getRow(page, 'Hidden conversations').click();
  await getRow(page, 'Muddy Boots').waitFor();
  await captureScreen(page, 'blocks-hidden-list');

  await getRow(page, 'Muddy Boots').click();
  await getRow(page, 'Show hidden messages').waitFor();
  await captureScreen(page, 'blocks-thread');

  await getRow(page, 'Show hidden messages').click();
  await expect(getRow(page, 'Nobody wants')).toBeVisible();
  await captureScreen(page, 'blocks-thread-shown');
});

test('group with a hidden member, and inviting to it', async ({ page }) => {
  const { member, groupId } = await createBlockedMember();
  await openAsMember(page, member, `/messages/${groupId}`);
  await getRow(page, 'Group members').click();
  await getRow(page, 'Show hidden messages').waitFor();
  await captureScreen(page, 'blocks-group-members');

  await getRow(page, 'Invite parents').click();
  await page.getByRole('checkbox', { name: 'Tide Pool Dad' }).first().click();
  await captureScreen(page, 'blocks-group-invite');

  await getRow(page, 'Send invitation').click();
  await expect(page.getByText('3 members')).toBeVisible();
});

test('hidden comments', async ({ page }) => {
  const { member, postId } = await createBlockedMember();
  await openAsMember(page, member, `/posts/${postId}`);
  await getRow(page, 'Show hidden comments').click();
  await expect(page.getByText('What a silly question.')).toBeVisible();
  await captureScreen(page, 'blocks-comments');
});
