import { OperationError } from '@kinroam/domain/callable';
import { decideCaseContract } from '@kinroam/domain/moderation';
import type { Transaction } from 'firebase-admin/firestore';
import { defineMemberOperation, type MemberContext } from '../core/operation';
import { getAuditLogCollection, writeAuditEntry } from '../safety/auditLog';
import { getCaseId } from './caseDocuments';
import { listCaseActions, readCaseState, requireRevision, type CaseState } from './caseState';
import { EFFECT_PREPARERS, isHidingAllContent, type Decision, type Effect } from './decisionEffects';
import { hideAllContent } from './hideAllContent';
import { notifyAuthor } from './notifyAuthor';

/** Long enough to hide all the content of a prolific member. */
const TIMEOUT_SECONDS = 540;

/** Resolves to no effects when it repeats a decision that has been committed. */
async function commitDecision(
  context: MemberContext,
  transaction: Transaction,
  decision: Decision,
): Promise<{ state: CaseState; effects: Effect[] }> {
  const { decisionId, target, action, reason } = decision;
  const state = await readCaseState(context, transaction, target);
  const auditEntry = (await transaction.get(getAuditLogCollection(context.firestore).doc(decisionId))).data();
  if (auditEntry !== undefined) return { state, effects: [] };

  requireRevision(state, decision.revision);
  if (!listCaseActions(state).includes(action)) {
    throw new OperationError(
      'case_changed',
      `"${action}" does not apply to the ${target.type} ${target.id}.`,
    );
  }

  const preparedEffects = await Promise.all(
    EFFECT_PREPARERS.map((prepareEffect) => prepareEffect(context, transaction, state, decision)),
  );
  const effects = preparedEffects.filter((effect) => effect !== null);
  effects.forEach((effect) => effect.writeChanges());
  writeAuditEntry(context, transaction, {
    id: decisionId,
    action,
    moderatorId: context.user.id,
    memberId: state.author?.id ?? null,
    target,
    reason,
  });
  return { state, effects };
}

export const decideCase = defineMemberOperation(
  decideCaseContract,
  async (context, decision) => {
    const { target, reason, note } = decision;
    const { state, effects } = await context.firestore.runTransaction((transaction) =>
      commitDecision(context, transaction, decision),
    );
    const { author, content } = state;

    for (const notice of effects.flatMap((effect) => effect.notice ?? [])) {
      const subject = content ?? { authorId: author?.id ?? null };
      await notifyAuthor(context, getCaseId(target), subject, { ...notice, reason, note });
      if (notice.outcome === 'content_released') await content?.announceRelease?.();
    }
    // A retry resumes the hiding, unless the member has been reinstated meanwhile.
    const isSuspended = effects.length > 0 || author?.memberStatus === 'suspended';
    if (author !== null && isSuspended && isHidingAllContent(decision))
      await hideAllContent(context, author.id);
    return {};
  },
  { timeoutSeconds: TIMEOUT_SECONDS },
);
