import type { ReportTarget } from '@kinroam/domain/safety';
import type { ScreenDefinition } from '../../navigation/routes';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { ReportScreen } from './ReportScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    Report: ReportTarget;
    BlockedMembers: undefined;
  }
}

export const safetyScreens: ScreenDefinition[] = [
  { name: 'Report', component: ReportScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'BlockedMembers', component: BlockedMembersScreen },
];
