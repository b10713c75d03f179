import { acceptConversation } from '@kinroam/functions/chat/acceptConversation';
import { createGroupConversation } from '@kinroam/functions/chat/createGroupConversation';
import { openDirectConversation } from '@kinroam/functions/chat/openDirectConversation';
import { sendMessage } from '@kinroam/functions/chat/sendMessage';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { randomUUID } from 'node:crypto';
import { backend } from './test';

export async function createRequest(sender, peer) {
  return (await executeAs(backend, sender.id, openDirectConversation, { peerId: peer.id })).conversationId;
}

export async function createDirectConversation(member, peer) {
  const conversationId = await createRequest(member, peer);
  await executeAs(backend, peer.id, acceptConversation, { conversationId });
  return conversationId;
}

export async function createGroup(title, creator, members) {
  const conversationId = randomUUID();
  const invitedIds = members.map(({ id }) => id);
  await executeAs(backend, creator.id, createGroupConversation, { conversationId, title, invitedIds });
  for (const id of invitedIds) await executeAs(backend, id, acceptConversation, { conversationId });
  return conversationId;
}

export function sendMessageAs(sender, conversationId, text) {
  return executeAs(backend, sender.id, sendMessage, { conversationId, messageId: randomUUID(), text });
}

export function getMessageField(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

/** A bubble, or a row of the conversation list, whose label contains `text`. */
export function getRow(page, text) {
  return page.getByRole('button', { name: text });
}

export async function sendFromComposer(page, text) {
  await getMessageField(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
