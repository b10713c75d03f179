import type { ScreenDefinition } from '../../navigation/routes';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    Inbox: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationScreens: ScreenDefinition[] = [
  { name: 'Inbox', component: InboxScreen, path: 'inbox' },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
];
