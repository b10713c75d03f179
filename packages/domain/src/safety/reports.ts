import { z } from 'zod';
import { defineContract, documentIdSchema, emptyPayloadSchema } from '../callable';

export const MAX_REPORT_DETAIL_LENGTH = 500;

export const REPORT_REASONS = ['child_privacy', 'spam', 'harassment', 'other'] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportTargetTypeSchema = z.enum([
  'post',
  'comment',
  'review',
  'photo',
  'message',
  'place',
  'user',
]);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const reportTargetSchema = z
  .object({
    type: reportTargetTypeSchema,
    id: documentIdSchema,
    /** The post of a comment, or the conversation of a message; otherwise null. */
    parentId: documentIdSchema.nullable(),
  })
  .refine(
    ({ type, parentId }) => (type === 'comment' || type === 'message') === (parentId !== null),
    'parentId must be set for a comment or message, and null for any other type',
  );
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** One member counts once per target, which also makes a retry idempotent. */
export const createReportContract = defineContract({
  name: 'createReport',
  access: 'writer',
  request: z.object({
    target: reportTargetSchema,
    reason: reportReasonSchema,
    detail: z.string().trim().max(MAX_REPORT_DETAIL_LENGTH),
  }),
  response: emptyPayloadSchema,
});
