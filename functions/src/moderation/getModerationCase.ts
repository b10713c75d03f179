import { getModerationCaseContract, historyEntrySchema, reportViewSchema } from '@kinroam/domain/moderation';
import { defineMemberOperation } from '../core/operation';
import { getAuditLogCollection } from '../safety/auditLog';
import { createOpenReportsQuery, getCaseId } from './caseDocuments';
import { getRevision, listCaseActions, readCaseState } from './caseState';
import { readCaseAuthors, summarizeReports } from './caseSummaries';

const MAX_REPORT_VIEW_COUNT = 20;
const MAX_HISTORY_LENGTH = 20;

export const getModerationCase = defineMemberOperation(
  getModerationCaseContract,
  async (context, { target }) => {
    const { firestore } = context;
    const state = await firestore.runTransaction(
      (transaction) => readCaseState(context, transaction, target),
      {
        readOnly: true,
      },
    );
    const { content, openCase, snapshot } = state;
    const authorId = state.author?.id ?? null;

    const reportsQuery = createOpenReportsQuery(firestore, getCaseId(target)).orderBy('createdAt');
    const historyQuery = getAuditLogCollection(firestore)
      .where('memberId', '==', authorId)
      .orderBy('createdAt', 'desc');
    const [authors, reports, history] = await Promise.all([
      readCaseAuthors(context, [authorId]),
      reportsQuery.limit(MAX_REPORT_VIEW_COUNT).get(),
      authorId === null ? null : historyQuery.limit(MAX_HISTORY_LENGTH).get(),
    ]);

    return {
      target,
      author: authors.get(authorId) ?? null,
      snapshot,
      ...summarizeReports(openCase),
      holdReason: content?.holdReason ?? null,
      current: content && { status: content.status, snapshot: content.snapshot },
      contextMessages: openCase?.evidence.contextMessages ?? [],
      // Parsing drops the ids of reporters and moderators.
      reports: reports.docs.map((document) => reportViewSchema.parse(document.data())),
      history: history?.docs.map((document) => historyEntrySchema.parse(document.data())) ?? [],
      actions: listCaseActions(state),
      revision: getRevision(state),
    };
  },
);
