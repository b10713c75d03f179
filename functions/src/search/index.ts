import type { FunctionGroup } from '../core/functionGroup';

export const searchFunctions: FunctionGroup = { operations: [] };
