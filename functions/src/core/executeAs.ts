import type { Contract, RequestInput, ResponseOf } from '@kinroam/domain/callable';
import type { Dependencies } from './dependencies';
import type { Operation } from './operation';

/** Executes `operation` in this process for a user who has just signed in, or for a guest when `userId` is null. */
export function executeAs<C extends Contract>(
  dependencies: Dependencies,
  userId: string | null,
  operation: Operation<C>,
  request: RequestInput<C>,
): Promise<ResponseOf<C>> {
  const identity = userId === null ? null : { userId, signedInAt: dependencies.clock.now() };
  return operation.execute(dependencies, identity, request);
}
