import type { FunctionGroup } from '../core/functionGroup';

export const reviewFunctions: FunctionGroup = { operations: [] };
