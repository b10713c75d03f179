import { getErrorReason, OperationError } from '@kinroam/domain/callable';
import { t } from 'i18next';
import { formatRetryTime } from '../format/dates';

/** The sentence that tells a parent why `error` happened. */
export function getErrorMessage(error: unknown): string {
  const retryAt = error instanceof OperationError ? error.retryAt : null;
  return t(`errors.${getErrorReason(error)}`, { retryTime: formatRetryTime(retryAt) });
}
