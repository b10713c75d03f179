import type { FunctionGroup } from '../core/functionGroup';
import { registerPushToken } from './registerPushToken';

export const notificationFunctions: FunctionGroup = { operations: [registerPushToken] };
