import { OperationError, type Contract, type RequestOf, type ResponseOf } from '@kinroam/domain/callable';
import type { MemberAccessLevel, User } from '@kinroam/domain/membership';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { CallableOptions } from 'firebase-functions/https';
import { warn as logWarning } from 'firebase-functions/logger';
import { z } from 'zod';
import type { Dependencies } from './dependencies';
import { authorizeUser, requireIdentity, type Identity } from './guard';
import type { RequestLimit } from './requestThrottle';
import { toWellFormedText } from './wellFormedText';

export type RuntimeOptions = Pick<
  CallableOptions,
  'memory' | 'concurrency' | 'maxInstances' | 'timeoutSeconds' | 'secrets'
>;

/** A callable without its transport. Tests and the seed execute it directly, through the same guard. */
export interface Operation<C extends Contract = Contract> {
  contract: C;
  runtimeOptions: RuntimeOptions;
  /** Per IP address and instance, in addition to the limit that every callable has. */
  clientAddressLimit?: RequestLimit;
  execute(dependencies: Dependencies, identity: Identity | null, data: unknown): Promise<ResponseOf<C>>;
}

export interface PublicContext extends Dependencies {
  identity: Identity | null;
}

export interface AuthenticatedContext extends Dependencies {
  identity: Identity;
}

export interface MemberContext extends AuthenticatedContext {
  user: User;
}

type Handler<C extends Contract, Context> = (
  context: Context,
  request: RequestOf<C>,
) => Promise<ResponseOf<C>>;

function parseRequest<C extends Contract>(contract: C, data: unknown): RequestOf<C> {
  const result = z.safeParse<C['request']>(contract.request, toWellFormedText(data));
  if (result.success) return result.data;
  const [firstIssue] = result.error.issues;
  const detail = `${firstIssue?.path.join('.')}: ${firstIssue?.message}`;
  throw new OperationError('invalid_request', `Invalid ${contract.name} request at ${detail}`);
}

/** Counters are updated without a read, so the commit fails when their document has been deleted meanwhile. */
function rethrowMissingDocument(error: unknown): never {
  const isMissing = error instanceof Error && 'code' in error && error.code === GrpcStatus.NOT_FOUND;
  if (!isMissing) throw error;
  logWarning('An operation updated a missing document.', error);
  throw new OperationError('not_found', 'A document that the request updates has been deleted.');
}

export function definePublicOperation<C extends Contract<'public'>>(
  contract: C,
  handleRequest: Handler<C, PublicContext>,
  { clientAddressLimit, ...runtimeOptions }: RuntimeOptions & Pick<Operation, 'clientAddressLimit'> = {},
): Operation<C> {
  return {
    contract,
    runtimeOptions,
    clientAddressLimit,
    execute: async (dependencies, identity, data) =>
      handleRequest({ ...dependencies, identity }, parseRequest(contract, data)),
  };
}

export function defineAuthenticatedOperation<C extends Contract<'authenticated'>>(
  contract: C,
  handleRequest: Handler<C, AuthenticatedContext>,
  runtimeOptions: RuntimeOptions = {},
): Operation<C> {
  return {
    contract,
    runtimeOptions,
    execute: async (dependencies, identity, data) =>
      handleRequest({ ...dependencies, identity: requireIdentity(identity) }, parseRequest(contract, data)),
  };
}

export function defineMemberOperation<C extends Contract<MemberAccessLevel>>(
  contract: C,
  handleRequest: Handler<C, MemberContext>,
  runtimeOptions: RuntimeOptions = {},
): Operation<C> {
  return {
    contract,
    runtimeOptions,
    async execute(dependencies, nullableIdentity, data) {
      const identity = requireIdentity(nullableIdentity);
      const user = await authorizeUser(dependencies.firestore, identity, contract.access);
      return handleRequest({ ...dependencies, identity, user }, parseRequest(contract, data)).catch(
        rethrowMissingDocument,
      );
    },
  };
}
