import type { FunctionGroup } from '../core/functionGroup';

export const accountDataFunctions: FunctionGroup = { operations: [] };
