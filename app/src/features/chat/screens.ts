import type { ScreenDefinition } from '../../navigation/routes';
import { InviteMembersScreen } from './compose/InviteMembersScreen';
import { NewConversationScreen } from './compose/NewConversationScreen';
import { NewGroupScreen } from './compose/NewGroupScreen';
import { ConversationsScreen } from './list/ConversationsScreen';
import { HiddenConversationsScreen } from './list/HiddenConversationsScreen';
import { ChatThreadScreen } from './thread/ChatThreadScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    Conversations: undefined;
    HiddenConversations: undefined;
    InviteMembers: { conversationId: string; memberIds: string[] };
    NewConversation: undefined;
    NewGroup: undefined;
  }
}

export const chatScreens: ScreenDefinition[] = [
  { name: 'Conversations', component: ConversationsScreen, path: 'messages' },
  { name: 'ChatThread', component: ChatThreadScreen, path: 'messages/:conversationId' },
  { name: 'HiddenConversations', component: HiddenConversationsScreen },
  { name: 'InviteMembers', component: InviteMembersScreen },
  { name: 'NewConversation', component: NewConversationScreen },
  { name: 'NewGroup', component: NewGroupScreen },
];
