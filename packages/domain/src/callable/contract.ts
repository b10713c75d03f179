import { z } from 'zod';
import type { MemberAccessLevel } from '../membership';

/** `public` needs no token. `authenticated` needs a token but no user document. */
export type AccessLevel = 'public' | 'authenticated' | MemberAccessLevel;

/** The name, access level and payloads of one callable, shared by the app and the server. */
export interface Contract<
  Access extends AccessLevel = AccessLevel,
  RequestSchema extends z.ZodType = z.ZodType,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  name: string;
  access: Access;
  request: RequestSchema;
  response: ResponseSchema;
}

export type RequestInput<C extends Contract> = z.input<C['request']>;
export type RequestOf<C extends Contract> = z.output<C['request']>;
export type ResponseOf<C extends Contract> = z.output<C['response']>;

/** The callable protocol encodes `undefined` as `null`, so payload fields are nullable and never optional. */
export function defineContract<
  Access extends AccessLevel,
  RequestSchema extends z.ZodType,
  ResponseSchema extends z.ZodType,
>(
  contract: Contract<Access, RequestSchema, ResponseSchema>,
): Contract<Access, RequestSchema, ResponseSchema> {
  return contract;
}

export const emptyPayloadSchema = z.object({});

/** A UUID or an Auth uid. The pattern excludes slashes and Firestore's reserved `__name__` ids. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
