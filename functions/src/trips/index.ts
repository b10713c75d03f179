import type { FunctionGroup } from '../core/functionGroup';
import { applyTripEdits } from './applyTripEdits';
import { listTripUpdates } from './listTripUpdates';

export const tripFunctions: FunctionGroup = { operations: [applyTripEdits, listTripUpdates] };
