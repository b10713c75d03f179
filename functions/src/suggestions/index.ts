import type { FunctionGroup } from '../core/functionGroup';

export const suggestionFunctions: FunctionGroup = { operations: [] };
