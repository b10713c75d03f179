import type { Dependencies } from '@kinroam/functions/core/dependencies';

/** Returns `dependencies` with a clock that is stopped `ageMs` before the current time. */
export function backdateClock(dependencies: Dependencies, ageMs: number): Dependencies {
  const now = dependencies.clock.now() - ageMs;
  return { ...dependencies, clock: { now: () => now } };
}
