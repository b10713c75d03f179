import { OperationError, type RequestOf } from '@kinroam/domain/callable';
import { DAILY_REPORT_LIMITS, isDuplicateReport, shouldAutoHide } from '@kinroam/domain/moderation';
import { createReportContract, REPORT_REASONS, type ReportTarget } from '@kinroam/domain/safety';
import { DAY_MS } from '@kinroam/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { createKeyedQueue } from '../core/keyedQueue';
import { defineMemberOperation, type MemberContext } from '../core/operation';
import { checkRateLimit } from '../core/rateLimits';
import { setPhotoHidden } from '../photos/attachments';
import { readPhotos } from '../photos/readPhotos';
import { writeAuditEntry } from '../safety/auditLog';
import {
  getCaseId,
  getCasesCollection,
  getClearanceReference,
  getReportsCollection,
  hashValues,
  type ModerationCase,
} from './caseDocuments';
import { notifyAuthor } from './notifyAuthor';
import { prepareStatusChange } from './prepareStatusChange';
import type { LoadedTarget } from './targets/loadedTarget';
import { loadTarget } from './targets/loadTarget';

type ReportRequest = RequestOf<typeof createReportContract>;

/** What a report hid: the target itself, or only its photos. */
interface Hiding {
  content: LoadedTarget;
  isTargetHidden: boolean;
}

function checkReportLimit(context: MemberContext, transaction: Transaction): Promise<() => void> {
  const { id, memberStatus } = context.user;
  const { approvedMember, unapprovedMember } = DAILY_REPORT_LIMITS;
  const maxCount = memberStatus === 'active' ? approvedMember : unapprovedMember;
  const limit = { name: 'report', maxCount, windowMs: DAY_MS, errorReason: 'report_limit_reached' } as const;
  return checkRateLimit(context, transaction, limit, id);
}

/** Blocks are ignored, or blocking a member would stop them from reporting. */
function requireReportable(
  content: LoadedTarget | null,
  reporterId: string,
  target: ReportTarget,
  openCase: ModerationCase | null,
): asserts content is LoadedTarget {
  // A member can still have automatically hidden content on screen.
  const wasVisible = content?.status === 'visible' || openCase?.isAutoHidden;
  if (!content?.isAccessibleTo(reporterId) || !wasVisible) {
    throw new OperationError('not_found', `The ${target.type} ${target.id} is not visible to ${reporterId}.`);
  }
  if (content.authorId === reporterId) {
    throw new OperationError('own_content', `The ${target.type} ${target.id} belongs to ${reporterId}.`);
  }
}

async function createCase(target: ReportTarget, content: LoadedTarget, now: number): Promise<ModerationCase> {
  return {
    id: getCaseId(target),
    target,
    authorId: content.authorId,
    state: 'open',
    isUrgent: false,
    reasons: [],
    reporterCount: 0,
    evidence: { snapshot: content.snapshot, contextMessages: (await content.readContextMessages?.()) ?? [] },
    isAutoHidden: false,
    hiddenPhotoIds: [],
    openedAt: now,
    lastReportedAt: now,
  };
}

/** Applies automatic hiding for a new report, and stores `moderationCase`, which already counts that report. */
async function applyAutoHiding(
  context: MemberContext,
  transaction: Transaction,
  moderationCase: ModerationCase,
  content: LoadedTarget,
  { target, reason }: ReportRequest,
): Promise<Hiding | null> {
  const { firestore } = context;
  const { id: caseId, reporterCount } = moderationCase;
  const clearance = (await transaction.get(getClearanceReference(firestore, caseId))).data();
  const isCleared = clearance?.contentVersion === content.version;
  const isTargetHidden =
    content.status === 'visible' &&
    shouldAutoHide({ targetType: target.type, reason, reporterCount, isCleared });
  const attachedIds = reason === 'child_privacy' && target.type !== 'photo' ? content.snapshot.photoIds : [];
  const photos = (await readPhotos(firestore, transaction, attachedIds)).filter(({ isHidden }) => !isHidden);
  const hideTarget = isTargetHidden
    ? await prepareStatusChange(firestore, transaction, target.type, content, 'hidden')
    : null;

  // In this order, because setting a review's status rewrites its `hiddenPhotoIds`.
  hideTarget?.();
  photos.forEach((photo) => setPhotoHidden(firestore, transaction, photo, true));
  transaction.set(getCasesCollection(firestore).doc(caseId), {
    ...moderationCase,
    isAutoHidden: moderationCase.isAutoHidden || isTargetHidden,
    hiddenPhotoIds: [...moderationCase.hiddenPhotoIds, ...photos.map(({ id }) => id)],
  });
  if (!isTargetHidden && photos.length === 0) return null;

  writeAuditEntry(context, transaction, {
    id: randomUUID(),
    action: isTargetHidden ? 'auto_hide' : 'auto_hide_photos',
    moderatorId: null,
    memberId: content.authorId,
    target,
    reason,
  });
  return { content, isTargetHidden };
}

async function fileReport(
  context: MemberContext,
  transaction: Transaction,
  request: ReportRequest,
): Promise<Hiding | null> {
  const { firestore, clock, user } = context;
  const { target, reason, detail } = request;
  const caseId = getCaseId(target);
  const reportReference = getReportsCollection(firestore).doc(hashValues([caseId, user.id]));

  const storedCase = (await transaction.get(getCasesCollection(firestore).doc(caseId))).data();
  const earlierReport = (await transaction.get(reportReference)).data();
  const content = await loadTarget(context, transaction, target);
  const contentVersion = content?.version ?? null;
  if (earlierReport && isDuplicateReport(earlierReport, reason, contentVersion)) return null;

  const openCase = storedCase?.state === 'open' ? storedCase : null;
  requireReportable(content, user.id, target, openCase);
  const recordReport = await checkReportLimit(context, transaction);

  const now = clock.now();
  const caseBefore = openCase ?? (await createCase(target, content, now));
  const moderationCase: ModerationCase = {
    ...caseBefore,
    isUrgent: caseBefore.isUrgent || reason === 'child_privacy',
    reasons: REPORT_REASONS.filter((option) => option === reason || caseBefore.reasons.includes(option)),
    reporterCount: caseBefore.reporterCount + (earlierReport?.state === 'open' ? 0 : 1),
    lastReportedAt: now,
  };
  const hiding = await applyAutoHiding(context, transaction, moderationCase, content, request);
  transaction.set(reportReference, {
    caseId,
    targetType: target.type,
    reporterId: user.id,
    reason,
    detail,
    reportedText: content.snapshot.text,
    contentVersion,
    state: 'open',
    createdAt: now,
  });
  recordReport();
  return hiding;
}

/** Transactions that all read and then write one case abort each other, so an instance runs them in sequence. */
const enqueueForCase = createKeyedQueue();

export const createReport = defineMemberOperation(createReportContract, async (context, request) => {
  const { target, reason } = request;
  const hiding = await enqueueForCase(getCaseId(target), () =>
    context.firestore.runTransaction((transaction) => fileReport(context, transaction, request)),
  );
  if (hiding !== null) {
    const targetType = hiding.isTargetHidden ? target.type : 'photo';
    const notice = { outcome: 'content_hidden', targetType, reason, note: '' } as const;
    await notifyAuthor(context, getCaseId(target), hiding.content, notice);
  }
  return {};
});
