import { z } from 'zod';
import { MEMBER_STATUSES } from '../membership';
import { placeSnapshotSchema } from '../places';
import { contentStatusSchema, holdReasonSchema, reportReasonSchema, reportTargetSchema } from '../safety';
import { timestampSchema } from '../time';
import { auditActionSchema, caseActionSchema } from './actions';

/** What a moderator reads of a target at one moment. */
const contentSnapshotSchema = z.object({
  /** The name, for a member or place. */
  text: z.string(),
  photoIds: z.array(z.string()),
  /** The overall score of a review. */
  score: z.int().nullable(),
  /** The target itself, or the place that a review is about. */
  place: placeSnapshotSchema.nullable(),
  /** The address, when the target is a place. */
  address: z.string(),
});
export type ContentSnapshot = z.infer<typeof contentSnapshotSchema>;

/** One of the few messages around a reported one. Other senders are not identified. */
const contextMessageSchema = z.object({
  text: z.string(),
  isFromAuthor: z.boolean(),
  isBefore: z.boolean(),
});
export type ContextMessage = z.infer<typeof contextMessageSchema>;

const caseAuthorSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  memberStatus: z.enum(MEMBER_STATUSES).nullable(),
  isEmailVerified: z.boolean(),
  joinedAt: timestampSchema,
});
export type CaseAuthor = z.infer<typeof caseAuthorSchema>;

/** One row of a queue. */
export const caseSummarySchema = z.object({
  target: reportTargetSchema,
  /** Null when there is no author, or the author has left. */
  author: caseAuthorSchema.nullable(),
  /** As first reported, while reports are open; otherwise as it is now. */
  snapshot: contentSnapshotSchema,
  /** Of the open reports, most urgent first. */
  reasons: z.array(reportReasonSchema),
  reporterCount: z.int(),
  isAutoHidden: z.boolean(),
  hasHiddenPhotos: z.boolean(),
  holdReason: holdReasonSchema.nullable(),
});
export type CaseSummary = z.infer<typeof caseSummarySchema>;

/** Reporters stay anonymous, to moderators too. */
export const reportViewSchema = z.object({
  reason: reportReasonSchema,
  detail: z.string(),
  reportedText: z.string(),
  createdAt: timestampSchema,
});
export type ReportView = z.infer<typeof reportViewSchema>;

export const historyEntrySchema = z.object({
  id: z.string(),
  action: auditActionSchema,
  target: reportTargetSchema,
  reason: reportReasonSchema.nullable(),
  createdAt: timestampSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const caseDetailSchema = caseSummarySchema.extend({
  /** Null when the target has been deleted. */
  current: z.object({ status: contentStatusSchema, snapshot: contentSnapshotSchema }).nullable(),
  contextMessages: z.array(contextMessageSchema),
  reports: z.array(reportViewSchema),
  /** Decisions about the author, newest first. */
  history: z.array(historyEntrySchema),
  actions: z.array(caseActionSchema),
  /** Identifies the state that the moderator saw. A decision on any other state is refused. */
  revision: z.string(),
});
export type CaseDetail = z.infer<typeof caseDetailSchema>;
