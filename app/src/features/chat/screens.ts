import type { ScreenDefinition } from '../../navigation/routes';
import { NewConversationScreen } from './compose/NewConversationScreen';
import { NewGroupScreen } from './compose/NewGroupScreen';
import { ConversationsScreen } from './list/ConversationsScreen';
import { ChatThreadScreen } from './thread/ChatThreadScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    Conversations: undefined;
    NewConversation: undefined;
    NewGroup: undefined;
  }
}

export const chatScreens: ScreenDefinition[] = [
  { name: 'Conversations', component: ConversationsScreen, path: 'messages' },
  { name: 'ChatThread', component: ChatThreadScreen, path: 'messages/:conversationId' },
  { name: 'NewConversation', component: NewConversationScreen },
  { name: 'NewGroup', component: NewGroupScreen },
];
