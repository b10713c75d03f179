import type { FunctionGroup } from '../core/functionGroup';

export const placeFunctions: FunctionGroup = { operations: [] };
