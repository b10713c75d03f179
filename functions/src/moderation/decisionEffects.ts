import type { RequestOf } from '@kinroam/domain/callable';
import {
  getBaseStatus,
  getReinstatedStatus,
  isSanction,
  type CaseAction,
  type decideCaseContract,
  type Standing,
} from '@kinroam/domain/moderation';
import type { ModerationOutcome } from '@kinroam/domain/notifications';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { getUserReference } from '../core/users';
import { setPhotoHidden } from '../photos/attachments';
import { readPhotos } from '../photos/readPhotos';
import {
  createOpenReportsQuery,
  getCaseId,
  getCasesCollection,
  getClearanceReference,
  getStandingReference,
} from './caseDocuments';
import type { CaseState } from './caseState';
import type { AuthorNotice } from './notifyAuthor';
import { prepareStatusChange } from './prepareStatusChange';

export type Decision = RequestOf<typeof decideCaseContract>;

/** One consequence of a decision. */
export interface Effect {
  /** Call it with the transaction's other writes. */
  writeChanges(): void;
  /** What the author is told, if anything. */
  notice?: Pick<AuthorNotice, 'outcome' | 'targetType'>;
}

/** Only reads. Resolves to null when the decision has no such consequence. */
type EffectPreparer = (
  dependencies: Dependencies,
  transaction: Transaction,
  state: CaseState,
  decision: Decision,
) => Promise<Effect | null>;

const STANDING_STATUSES: Partial<Record<CaseAction, Standing['status']>> = {
  warn: 'warned',
  decline: 'declined',
  suspend: 'suspended',
  hide_all: 'suspended',
};

export function isHidingAllContent({ action, shouldHideAllContent }: Decision): boolean {
  return action === 'hide_all' || shouldHideAllContent;
}

function getContentOutcome(
  { target, content, openCase }: CaseState,
  action: CaseAction,
): ModerationOutcome | null {
  const isProposedPlace = target.type === 'place' && content?.status === 'pending_review';
  if (isSanction(action)) return isProposedPlace ? 'place_declined' : 'content_hidden';
  if (action === 'release') return isProposedPlace ? 'place_approved' : 'content_released';
  return action === 'restore' || openCase?.isAutoHidden ? 'content_restored' : null;
}

/** A sanction hides the target. Any other action shows it, unless something other than this case hid it. */
const prepareContentStatus: EffectPreparer = async ({ firestore }, transaction, state, { action }) => {
  const { target, content } = state;
  const outcome = getContentOutcome(state, action);
  if (content?.setStatus === undefined || outcome === null) return null;
  const status = isSanction(action) ? 'hidden' : 'visible';
  return {
    writeChanges: await prepareStatusChange(firestore, transaction, target.type, content, status),
    notice: { outcome, targetType: target.type },
  };
};

/** A photo that a moderator hid in its own case stays hidden, whatever is decided about its post or review. */
async function excludeSanctionedPhotos(
  firestore: Firestore,
  transaction: Transaction,
  photoIds: string[],
): Promise<string[]> {
  const photoCases = await Promise.all(
    photoIds.map((id) =>
      transaction.get(getCasesCollection(firestore).doc(getCaseId({ type: 'photo', id, parentId: null }))),
    ),
  );
  return photoIds.filter((_, index) => photoCases[index]?.data()?.state !== 'actioned');
}

const preparePhotoRestoration: EffectPreparer = async ({ firestore }, transaction, state, { action }) => {
  const moderationCase = action === 'restore' ? state.storedCase : state.openCase;
  if (isSanction(action) || moderationCase === null) return null;
  const photoIds = await excludeSanctionedPhotos(firestore, transaction, moderationCase.hiddenPhotoIds);
  const photos = await readPhotos(firestore, transaction, photoIds);
  if (photos.length === 0) return null;
  const isTargetRestoredToo = getContentOutcome(state, action) !== null;
  return {
    writeChanges() {
      photos.forEach((photo) => setPhotoHidden(firestore, transaction, photo, false));
      transaction.update(getCasesCollection(firestore).doc(moderationCase.id), { hiddenPhotoIds: [] });
    },
    notice: isTargetRestoredToo ? undefined : { outcome: 'content_restored', targetType: 'photo' },
  };
};

const prepareClearance: EffectPreparer = async (
  { firestore },
  transaction,
  { target, content },
  { action },
) => {
  const contentVersion = content?.version ?? null;
  if (contentVersion === null || (action !== 'dismiss' && action !== 'restore')) return null;
  return {
    writeChanges: () =>
      transaction.set(getClearanceReference(firestore, getCaseId(target)), { contentVersion }),
  };
};

const prepareCaseClosure: EffectPreparer = async ({ firestore }, transaction, { openCase }, { action }) => {
  // Reinstating a member does not answer reports that were filed since the suspension.
  if (openCase === null || action === 'reinstate') return null;
  const state = isSanction(action) ? 'actioned' : 'dismissed';
  // Outside the transaction, so that it waits for no lock. Each report also writes the case, which is locked.
  const reports = await createOpenReportsQuery(firestore, openCase.id).get();
  return {
    writeChanges() {
      transaction.update(getCasesCollection(firestore).doc(openCase.id), { state });
      reports.docs.forEach(({ ref }) => transaction.update(ref, { state }));
    },
  };
};

const prepareMemberSanction: EffectPreparer = async ({ firestore, clock }, transaction, state, decision) => {
  const { target, snapshot, author } = state;
  const status = STANDING_STATUSES[decision.action];
  if (author === null || status === undefined) return null;
  const reference = getStandingReference(firestore, author.id);
  const previousStanding = (await transaction.get(reference)).data();

  return {
    writeChanges() {
      transaction.update(getUserReference(firestore, author.id), { memberStatus: status });
      transaction.set(reference, {
        status,
        baseStatus: getBaseStatus(author.memberStatus, previousStanding?.baseStatus),
        reason: decision.reason,
        note: decision.note,
        targetType: target.type,
        quotedText: target.type === 'user' ? '' : snapshot.text,
        isAllContentHidden: isHidingAllContent(decision),
        decidedAt: clock.now(),
      });
    },
    notice: { outcome: `member_${status}`, targetType: target.type },
  };
};

const prepareReinstatement: EffectPreparer = async ({ firestore }, transaction, { author }, { action }) => {
  if (author === null || action !== 'reinstate') return null;
  const reference = getStandingReference(firestore, author.id);
  const baseStatus = getBaseStatus(
    author.memberStatus,
    (await transaction.get(reference)).data()?.baseStatus,
  );
  return {
    writeChanges() {
      transaction.update(getUserReference(firestore, author.id), {
        memberStatus: getReinstatedStatus(baseStatus),
      });
      transaction.delete(reference);
    },
    notice: { outcome: 'member_reinstated', targetType: 'user' },
  };
};

/** In the order of their writes: setting a review's status rewrites the `hiddenPhotoIds` that restoration changes. */
export const EFFECT_PREPARERS = [
  prepareContentStatus,
  preparePhotoRestoration,
  prepareClearance,
  prepareCaseClosure,
  prepareMemberSanction,
  prepareReinstatement,
];
