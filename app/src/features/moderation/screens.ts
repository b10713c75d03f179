import type { PlaceCorrection } from '@kinroam/domain/moderation';
import type { ReportTarget } from '@kinroam/domain/safety';
import type { ScreenDefinition } from '../../navigation/routes';
import { CaseScreen } from './case/CaseScreen';
import { CorrectPlaceScreen } from './case/CorrectPlaceScreen';
import { QueueScreen } from './queue/QueueScreen';

declare module '../../navigation/routes' {
  interface StackRoutes {
    ModerationQueue: undefined;
    ModerationCase: ReportTarget;
    CorrectPlace: PlaceCorrection & { placeId: string; revision: string };
  }
}

export const moderationScreens: ScreenDefinition[] = [
  { name: 'ModerationQueue', component: QueueScreen, path: 'moderation' },
  { name: 'ModerationCase', component: CaseScreen },
  { name: 'CorrectPlace', component: CorrectPlaceScreen },
];
