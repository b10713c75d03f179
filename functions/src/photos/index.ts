import type { FunctionGroup } from '../core/functionGroup';

export const photoFunctions: FunctionGroup = { operations: [] };
