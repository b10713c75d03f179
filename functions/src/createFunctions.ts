import { accountDataFunctions } from './account-data';
import { accountFunctions } from './accounts';
import { chatFunctions } from './chat';
import { communityFunctions } from './community';
import { createCallable } from './core/callable';
import type { Dependencies } from './core/dependencies';
import type { FunctionGroup } from './core/functionGroup';
import type { Operation } from './core/operation';
import { moderationFunctions } from './moderation';
import { notificationFunctions } from './notifications';
import { photoFunctions } from './photos';
import { placeFunctions } from './places';
import { plannerFunctions } from './planner';
import { publicPageFunctions } from './public-pages';
import { reviewFunctions } from './reviews';
import { safetyFunctions } from './safety';
import { searchFunctions } from './search';
import { suggestionFunctions } from './suggestions';
import { tripFunctions } from './trips';

const FUNCTION_GROUPS: FunctionGroup[] = [
  placeFunctions,
  searchFunctions,
  accountFunctions,
  photoFunctions,
  reviewFunctions,
  tripFunctions,
  safetyFunctions,
  notificationFunctions,
  communityFunctions,
  chatFunctions,
  suggestionFunctions,
  plannerFunctions,
  moderationFunctions,
  accountDataFunctions,
  publicPageFunctions,
];

export const OPERATIONS: Operation[] = FUNCTION_GROUPS.flatMap((group) => group.operations);

/** Returns every Cloud Function by deployed name. */
export function createFunctions(dependencies: Dependencies): Record<string, object> {
  return Object.fromEntries([
    ...OPERATIONS.map((operation) => [operation.contract.name, createCallable(operation, dependencies)]),
    ...FUNCTION_GROUPS.flatMap((group) => Object.entries(group.createEventFunctions?.(dependencies) ?? {})),
  ]);
}
