import type { FunctionGroup } from '../core/functionGroup';
import { acceptConversation } from './acceptConversation';
import { createGroupConversation } from './createGroupConversation';
import { inviteGroupMembers } from './inviteGroupMembers';
import { leaveConversation } from './leaveConversation';
import { openDirectConversation } from './openDirectConversation';
import { sendMessage } from './sendMessage';

export const chatFunctions: FunctionGroup = {
  operations: [
    openDirectConversation,
    createGroupConversation,
    inviteGroupMembers,
    sendMessage,
    acceptConversation,
    leaveConversation,
  ],
};
