import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { ACCOUNT_DELETIONS_COLLECTION } from '../accounts/accountDeletions';
import type { FunctionGroup } from '../core/functionGroup';
import type { RuntimeOptions } from '../core/operation';
import { deleteAccount } from './deleteAccount';
import { resumeAccountDeletions, runAccountDeletion } from './deletion/runAccountDeletion';
import { exportAccountData } from './exportAccountData';
import { exportPhotos } from './exportPhotos';

const DELETION_RUNTIME_OPTIONS = {
  memory: '256MiB',
  concurrency: 1,
  maxInstances: 5,
  timeoutSeconds: 540,
} satisfies RuntimeOptions;

export const accountDataFunctions: FunctionGroup = {
  operations: [deleteAccount, exportAccountData, exportPhotos],
  createEventFunctions: (dependencies) => ({
    runAccountDeletion: onDocumentCreated(
      { ...DELETION_RUNTIME_OPTIONS, document: `${ACCOUNT_DELETIONS_COLLECTION}/{userId}`, retry: true },
      ({ params }) => runAccountDeletion(dependencies, params.userId),
    ),
    // The platform stops retrying a trigger after 24 hours.
    resumeAccountDeletions: onSchedule({ ...DELETION_RUNTIME_OPTIONS, schedule: 'every 1 hours' }, () =>
      resumeAccountDeletions(dependencies),
    ),
  }),
};
