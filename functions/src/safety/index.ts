import type { FunctionGroup } from '../core/functionGroup';
import { setBlock } from './setBlock';

export const safetyFunctions: FunctionGroup = { operations: [setBlock] };
