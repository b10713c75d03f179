import type { Dependencies } from './dependencies';
import type { Operation } from './operation';

/** What one area deploys. */
export interface FunctionGroup {
  operations: Operation[];
  /** Triggers, scheduled functions and HTTP functions, by deployed name. */
  createEventFunctions?(dependencies: Dependencies): Record<string, object>;
}
