import { z } from 'zod';
import { ACCOUNT_ERROR_REASONS } from '../accounts/errorReasons';
import { CHAT_ERROR_REASONS } from '../chat/errorReasons';
import { ACCESS_ERROR_REASONS } from '../membership';
import { MODERATION_ERROR_REASONS } from '../moderation/errorReasons';
import { PHOTO_ERROR_REASONS } from '../photos/errorReasons';
import { REVIEW_ERROR_REASONS } from '../reviews/errorReasons';
import { SAFETY_ERROR_REASONS } from '../safety/errorReasons';
import { timestampSchema } from '../time';
import { TRIP_ERROR_REASONS } from '../trips/errorReasons';

/** Failures that say nothing about the request itself, so that repeating it can succeed. */
export const TRANSIENT_ERROR_REASONS = ['unreachable', 'timeout', 'unexpected'] as const;

export const GENERAL_ERROR_REASONS = [
  ...TRANSIENT_ERROR_REASONS,
  'invalid_request',
  'not_found',
  'not_owner',
  'rate_limited',
  'storage_full',
] as const;

export const errorDetailsSchema = z.object({
  reason: z.enum([
    ...GENERAL_ERROR_REASONS,
    ...ACCESS_ERROR_REASONS,
    ...ACCOUNT_ERROR_REASONS,
    ...CHAT_ERROR_REASONS,
    ...MODERATION_ERROR_REASONS,
    ...PHOTO_ERROR_REASONS,
    ...REVIEW_ERROR_REASONS,
    ...SAFETY_ERROR_REASONS,
    ...TRIP_ERROR_REASONS,
  ]),
  /** When the limit that refused the request resets. */
  retryAt: timestampSchema.nullable(),
});
export type ErrorReason = z.infer<typeof errorDetailsSchema>['reason'];

/** A typed failure. The app shows the text for `reason`; `message` is for logs. */
export class OperationError extends Error {
  override name = 'OperationError';
  readonly reason: ErrorReason;
  readonly retryAt: number | null;

  constructor(reason: ErrorReason, message: string, retryAt: number | null = null) {
    super(message);
    this.reason = reason;
    this.retryAt = retryAt;
  }
}

export function getErrorReason(error: unknown): ErrorReason {
  return error instanceof OperationError ? error.reason : 'unexpected';
}

export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_REASONS.some((reason) => reason === getErrorReason(error));
}
