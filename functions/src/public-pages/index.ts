import type { FunctionGroup } from '../core/functionGroup';

export const publicPageFunctions: FunctionGroup = { operations: [] };
