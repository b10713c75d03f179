import {
  errorDetailsSchema,
  isTransientError,
  OperationError,
  type RequestInput,
} from '@kinroam/domain/callable';
import { uploadPhotoContract } from '@kinroam/domain/photos';
import { MINUTE_MS, SECOND_MS } from '@kinroam/domain/time';
import { backOff } from 'exponential-backoff';
import { z } from 'zod';
import type { Services } from '../../services/services';
import { runFirebaseRequest } from '../auth/runFirebaseRequest';

type UploadRequest = RequestInput<typeof uploadPhotoContract>;
type ProgressListener = (fraction: number) => void;

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const RETRY_OPTIONS = { numOfAttempts: 3, startingDelay: SECOND_MS, retry: isTransientError };

const errorResponseSchema = z.object({
  error: z.object({ message: z.string(), details: errorDetailsSchema }),
});

function toUploadError({ status, response }: XMLHttpRequest): OperationError {
  const error = errorResponseSchema.safeParse(response).data?.error;
  if (error === undefined)
    return new OperationError('unexpected', `uploadPhoto answered with status ${status}.`);
  return new OperationError(error.details.reason, error.message, error.details.retryAt);
}

/** Speaks the callable protocol over XMLHttpRequest, because the SDK's `fetch` reports no upload progress. */
async function sendRequest(
  { auth, config }: Services,
  ownerId: string | null,
  data: UploadRequest,
  onProgress: ProgressListener,
): Promise<void> {
  await auth.authStateReady();
  // A retry can outlive the session, and must not upload the photo as the next user.
  if (auth.currentUser?.uid !== ownerId) {
    throw new OperationError('session_expired', `User ${ownerId} is no longer signed in.`);
  }
  const idToken = await runFirebaseRequest(auth.currentUser.getIdToken());

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', `${config.functionsBaseUrl}/${uploadPhotoContract.name}`);
    request.setRequestHeader('Content-Type', 'application/json');
    request.setRequestHeader('Authorization', `Bearer ${idToken}`);
    request.responseType = 'json';
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () => (request.status === 200 ? resolve() : reject(toUploadError(request)));
    request.onerror = () => reject(new OperationError('unreachable', 'The uploadPhoto request failed.'));
    request.ontimeout = () =>
      reject(new OperationError('timeout', `No response within ${UPLOAD_TIMEOUT_MS} ms.`));
    request.send(JSON.stringify({ data }));
  });
}

/** Retries a transient failure. The server treats a repeated `photoId` as the same upload. */
export function uploadPhoto(
  services: Services,
  ownerId: string | null,
  request: UploadRequest,
  onProgress: ProgressListener,
): Promise<void> {
  return backOff(() => sendRequest(services, ownerId, request, onProgress), RETRY_OPTIONS);
}
