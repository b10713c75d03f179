import type { FunctionGroup } from '../core/functionGroup';

export const accountFunctions: FunctionGroup = { operations: [] };
