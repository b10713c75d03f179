import { countModerationQueuesContract, MAX_QUEUE_COUNT } from '@kinroam/domain/moderation';
import type { Query } from 'firebase-admin/firestore';
import { defineMemberOperation } from '../core/operation';
import { createOpenCasesQuery } from './caseDocuments';
import { createSourceQuery, listQueueSources } from './queueSources';

async function countDocuments(queries: Query[]): Promise<number> {
  const results = await Promise.all(queries.map((query) => query.limit(MAX_QUEUE_COUNT).count().get()));
  const documentCount = results.reduce((sum, result) => sum + result.data().count, 0);
  return Math.min(documentCount, MAX_QUEUE_COUNT);
}

export const countModerationQueues = defineMemberOperation(
  countModerationQueuesContract,
  async ({ firestore, user }) => {
    const openCasesQuery = createOpenCasesQuery(firestore);
    const [caseCount, ownCaseCount, held, members, places] = await Promise.all([
      countDocuments([openCasesQuery]),
      countDocuments([openCasesQuery.where('authorId', '==', user.id)]),
      countDocuments(listQueueSources(firestore, 'held').map(createSourceQuery)),
      countDocuments(listQueueSources(firestore, 'members').map(createSourceQuery)),
      countDocuments(listQueueSources(firestore, 'places').map(createSourceQuery)),
    ]);
    return { reports: caseCount - ownCaseCount, held, members, places };
  },
);
