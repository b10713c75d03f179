import type { FunctionGroup } from '../core/functionGroup';

export const tripFunctions: FunctionGroup = { operations: [] };
