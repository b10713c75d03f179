import type { FunctionGroup } from '../core/functionGroup';

export const plannerFunctions: FunctionGroup = { operations: [] };
