import { onSchedule } from 'firebase-functions/scheduler';
import type { FunctionGroup } from '../core/functionGroup';
import { acknowledgeWarning } from './acknowledgeWarning';
import { correctPlace } from './correctPlace';
import { countModerationQueues } from './countModerationQueues';
import { createReport } from './createReport';
import { decideCase } from './decideCase';
import { getModerationCase } from './getModerationCase';
import { getStanding } from './getStanding';
import { listModerationQueue } from './listModerationQueue';
import { purgeEvidence } from './retention';

export const moderationFunctions: FunctionGroup = {
  operations: [
    createReport,
    listModerationQueue,
    countModerationQueues,
    getModerationCase,
    decideCase,
    correctPlace,
    getStanding,
    acknowledgeWarning,
  ],
  createEventFunctions: (dependencies) => ({
    purgeEvidence: onSchedule(
      { schedule: 'every 6 hours', memory: '256MiB', maxInstances: 1, timeoutSeconds: 540 },
      () => purgeEvidence(dependencies),
    ),
  }),
};
