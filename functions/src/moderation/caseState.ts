import { OperationError } from '@kinroam/domain/callable';
import type { User } from '@kinroam/domain/membership';
import { listAvailableActions, type CaseAction, type ContentSnapshot } from '@kinroam/domain/moderation';
import type { ReportTarget } from '@kinroam/domain/safety';
import type { Transaction } from 'firebase-admin/firestore';
import type { MemberContext } from '../core/operation';
import { getUserReference } from '../core/users';
import { getCaseId, getCasesCollection, hashValues, type ModerationCase } from './caseDocuments';
import type { LoadedTarget } from './targets/loadedTarget';
import { loadTarget } from './targets/loadTarget';

/** Everything on which a decision about `target` depends. */
export interface CaseState {
  target: ReportTarget;
  /** Null for a target that nobody has reported. */
  storedCase: ModerationCase | null;
  /** `storedCase`, while its reports are open. */
  openCase: ModerationCase | null;
  /** Null when the target has been deleted. */
  content: LoadedTarget | null;
  /** What the moderator decides on: the evidence of open reports, otherwise the current content. */
  snapshot: ContentSnapshot;
  author: User | null;
}

export async function readCaseState(
  context: MemberContext,
  transaction: Transaction,
  target: ReportTarget,
): Promise<CaseState> {
  const { firestore, user } = context;
  const caseReference = getCasesCollection(firestore).doc(getCaseId(target));
  const storedCase = (await transaction.get(caseReference)).data() ?? null;
  const openCase = storedCase?.state === 'open' ? storedCase : null;
  // Moderators read no message that has not been reported.
  const isPrivate = target.type === 'message' && storedCase === null;
  const content = isPrivate ? null : await loadTarget(context, transaction, target);

  const snapshot = openCase?.evidence.snapshot ?? content?.snapshot ?? storedCase?.evidence.snapshot;
  if (snapshot === undefined) {
    throw new OperationError('not_found', `There is no case for the ${target.type} ${target.id}.`);
  }
  const authorId = (content ?? storedCase)?.authorId ?? null;
  if (authorId === user.id) {
    throw new OperationError('own_case', `The ${target.type} ${target.id} belongs to moderator ${user.id}.`);
  }
  const author =
    authorId === null ? null : (await transaction.get(getUserReference(firestore, authorId))).data();
  return { target, storedCase, openCase, content, snapshot, author: author ?? null };
}

export function listCaseActions({ target, content, openCase, author }: CaseState): CaseAction[] {
  return listAvailableActions({
    targetType: target.type,
    contentStatus: content?.status ?? null,
    hasOpenReports: openCase !== null,
    authorStatus: author?.memberStatus ?? null,
  });
}

/** Changes with a decision, a report or an edit. */
export function getRevision({ target, storedCase, content, author }: CaseState): string {
  return hashValues([
    [storedCase?.state, storedCase?.reporterCount, storedCase?.lastReportedAt],
    [content?.status, content?.version],
    [content?.snapshot.text, content?.snapshot.address, content?.snapshot.place?.category],
    target.type === 'user' && author?.memberStatus,
  ]);
}

export function requireRevision(state: CaseState, revision: string): void {
  if (getRevision(state) !== revision) {
    const { type, id } = state.target;
    throw new OperationError('case_changed', `The case of the ${type} ${id} is no longer at ${revision}.`);
  }
}
