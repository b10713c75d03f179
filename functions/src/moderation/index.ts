import type { FunctionGroup } from '../core/functionGroup';

export const moderationFunctions: FunctionGroup = { operations: [] };
