import { z } from 'zod';
import { defineContract, documentIdSchema, emptyPayloadSchema } from '../callable';
import { MAX_GROUP_MEMBER_COUNT, MAX_GROUP_TITLE_LENGTH, MAX_MESSAGE_LENGTH } from './conversation';

const messageTextSchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);
const groupTitleSchema = z.string().trim().min(1).max(MAX_GROUP_TITLE_LENGTH);
const invitedIdsSchema = z
  .array(documentIdSchema)
  .min(1)
  .max(MAX_GROUP_MEMBER_COUNT - 1);

const conversationIdSchema = z.object({ conversationId: documentIdSchema });

/** Two members have one direct conversation, whoever starts it. */
export const openDirectConversationContract = defineContract({
  name: 'openDirectConversation',
  access: 'poster',
  request: z.object({ peerId: documentIdSchema }),
  response: conversationIdSchema,
});

export const createGroupConversationContract = defineContract({
  name: 'createGroupConversation',
  access: 'poster',
  request: z.object({
    // A UUID cannot equal the id of a direct conversation.
    conversationId: z.uuid(),
    title: groupTitleSchema,
    invitedIds: invitedIdsSchema,
  }),
  response: emptyPayloadSchema,
});

/** Open to every member who has joined the group. An id that is already in the group is ignored. */
export const inviteGroupMembersContract = defineContract({
  name: 'inviteGroupMembers',
  access: 'poster',
  request: conversationIdSchema.extend({ invitedIds: invitedIdsSchema }),
  response: emptyPayloadSchema,
});

export const sendMessageContract = defineContract({
  name: 'sendMessage',
  access: 'poster',
  request: conversationIdSchema.extend({ messageId: documentIdSchema, text: messageTextSchema }),
  response: emptyPayloadSchema,
});

export const acceptConversationContract = defineContract({
  name: 'acceptConversation',
  access: 'writer',
  request: conversationIdSchema,
  response: emptyPayloadSchema,
});

/** Leaves a group, declines a request, or removes a direct conversation from the caller's list. */
export const leaveConversationContract = defineContract({
  name: 'leaveConversation',
  access: 'writer',
  request: conversationIdSchema,
  response: emptyPayloadSchema,
});
