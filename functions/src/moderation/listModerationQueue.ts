import { listModerationQueueContract, type QueueCursor, type QueueEntry } from '@kinroam/domain/moderation';
import type { ReportTarget } from '@kinroam/domain/safety';
import { defineMemberOperation, type MemberContext } from '../core/operation';
import { createOpenCasesQuery } from './caseDocuments';
import { readCaseAuthors, summarizeReports } from './caseSummaries';
import { createSourceQuery, listQueueSources, toTarget, type QueueSource } from './queueSources';
import { loadTarget } from './targets/loadTarget';

export const QUEUE_PAGE_SIZE = 20;

interface QueuePage {
  rows: (Omit<QueueEntry, 'author'> & { authorId: string | null })[];
  /** Set whenever the page is full, so the last page can be empty. */
  nextCursor: QueueCursor | null;
}

interface QueuedTarget {
  target: ReportTarget;
  cursor: QueueCursor;
}

async function readReportsPage(
  { firestore, user }: MemberContext,
  cursor: QueueCursor | null,
): Promise<QueuePage> {
  const query = createOpenCasesQuery(firestore)
    .orderBy('isUrgent', 'desc')
    .orderBy('openedAt')
    .orderBy('id')
    .limit(QUEUE_PAGE_SIZE);
  const { docs } = await (
    cursor ? query.startAfter(cursor.isUrgent, cursor.queuedAt, cursor.id) : query
  ).get();
  const rows = docs
    .map((document) => document.data())
    .map((openCase) => ({
      target: openCase.target,
      authorId: openCase.authorId,
      snapshot: openCase.evidence.snapshot,
      ...summarizeReports(openCase),
      holdReason: null,
      cursor: { isUrgent: openCase.isUrgent, queuedAt: openCase.openedAt, id: openCase.id },
    }));
  return {
    rows: rows.filter(({ authorId }) => authorId !== user.id),
    nextCursor: rows[QUEUE_PAGE_SIZE - 1]?.cursor ?? null,
  };
}

async function readSourcePage(source: QueueSource, cursor: QueueCursor | null): Promise<QueuedTarget[]> {
  const query = createSourceQuery(source).limit(QUEUE_PAGE_SIZE);
  const { docs } = await (cursor ? query.startAfter(cursor.queuedAt, cursor.id) : query).get();
  return docs.map((document) => ({
    target: toTarget(source.type, document),
    cursor: { isUrgent: false, queuedAt: document.get(source.timeField), id: document.id },
  }));
}

/** Firestore's order, which compares ids by code unit. */
function compareQueuedTargets({ cursor: first }: QueuedTarget, { cursor: second }: QueuedTarget): number {
  return first.queuedAt - second.queuedAt || (first.id < second.id ? -1 : 1);
}

async function readMergedPage(
  context: MemberContext,
  sources: QueueSource[],
  cursor: QueueCursor | null,
): Promise<QueuePage> {
  const sourcePages = await Promise.all(sources.map((source) => readSourcePage(source, cursor)));
  const queuedTargets = sourcePages.flat().sort(compareQueuedTargets).slice(0, QUEUE_PAGE_SIZE);
  const contents = await context.firestore.runTransaction(
    (transaction) => Promise.all(queuedTargets.map(({ target }) => loadTarget(context, transaction, target))),
    { readOnly: true },
  );

  const rows = queuedTargets.flatMap((queuedTarget, index) => {
    const content = contents[index];
    if (!content) return [];
    const { authorId, snapshot, holdReason = null } = content;
    return [{ ...queuedTarget, ...summarizeReports(null), authorId, snapshot, holdReason }];
  });
  return { rows, nextCursor: queuedTargets[QUEUE_PAGE_SIZE - 1]?.cursor ?? null };
}

export const listModerationQueue = defineMemberOperation(
  listModerationQueueContract,
  async (context, { queue, cursor }) => {
    const { rows, nextCursor } =
      queue === 'reports'
        ? await readReportsPage(context, cursor)
        : await readMergedPage(context, listQueueSources(context.firestore, queue), cursor);
    const authors = await readCaseAuthors(
      context,
      rows.map(({ authorId }) => authorId),
    );
    const entries = rows.map(({ authorId, ...row }) => ({ ...row, author: authors.get(authorId) ?? null }));
    return { entries, nextCursor };
  },
);
