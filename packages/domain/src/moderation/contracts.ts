import { z } from 'zod';
import { defineContract, documentIdSchema, emptyPayloadSchema } from '../callable';
import { placeProposalSchema } from '../reviews';
import { reportReasonSchema, reportTargetSchema } from '../safety';
import { timestampSchema } from '../time';
import { caseActionSchema, isSanction } from './actions';
import { standingSchema } from './standing';
import { caseDetailSchema, caseSummarySchema } from './views';

export const MAX_DECISION_NOTE_LENGTH = 500;
export const MAX_CORRECTED_ADDRESS_LENGTH = 200;
/** Counting stops here, so that it costs the same for a queue of any length. */
export const MAX_QUEUE_COUNT = 100;

const MAX_REVISION_LENGTH = 64;

/** The queues whose entries wait for a decision. */
const OPEN_QUEUE_NAMES = ['reports', 'held', 'members', 'places'] as const;
/** `restricted` lists suspended and declined members, who can be reinstated. */
export const QUEUE_NAMES = [...OPEN_QUEUE_NAMES, 'restricted'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** The sort key of a queue entry: urgent first, then oldest first. */
const queueCursorSchema = z.object({
  isUrgent: z.boolean(),
  queuedAt: timestampSchema,
  id: documentIdSchema,
});
export type QueueCursor = z.infer<typeof queueCursorSchema>;

const queueEntrySchema = caseSummarySchema.extend({ cursor: queueCursorSchema });
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const listModerationQueueContract = defineContract({
  name: 'listModerationQueue',
  access: 'moderator',
  request: z.object({ queue: z.enum(QUEUE_NAMES), cursor: queueCursorSchema.nullable() }),
  response: z.object({ entries: z.array(queueEntrySchema), nextCursor: queueCursorSchema.nullable() }),
});

export const countModerationQueuesContract = defineContract({
  name: 'countModerationQueues',
  access: 'moderator',
  request: emptyPayloadSchema,
  response: z.record(z.enum(OPEN_QUEUE_NAMES), z.int()),
});

export const getModerationCaseContract = defineContract({
  name: 'getModerationCase',
  access: 'moderator',
  request: z.object({ target: reportTargetSchema }),
  response: caseDetailSchema,
});

const decisionIdentitySchema = z.object({
  /** Becomes the id of the audit entry, which makes a retry idempotent. */
  decisionId: documentIdSchema,
  revision: z.string().max(MAX_REVISION_LENGTH),
});

export const decideCaseContract = defineContract({
  name: 'decideCase',
  access: 'moderator',
  request: decisionIdentitySchema
    .extend({
      target: reportTargetSchema,
      action: caseActionSchema,
      reason: reportReasonSchema.nullable(),
      note: z.string().trim().max(MAX_DECISION_NOTE_LENGTH),
      /** Only with `suspend`. */
      shouldHideAllContent: z.boolean(),
    })
    .refine(
      ({ action, reason }) => isSanction(action) === (reason !== null),
      'reason must be set for a sanction, and null for any other action',
    )
    .refine(
      ({ action, shouldHideAllContent }) => action === 'suspend' || !shouldHideAllContent,
      'shouldHideAllContent requires the action "suspend"',
    ),
  response: emptyPayloadSchema,
});

export const placeCorrectionSchema = placeProposalSchema
  .pick({ name: true, category: true })
  .extend({ address: z.string().trim().max(MAX_CORRECTED_ADDRESS_LENGTH) });
export type PlaceCorrection = z.infer<typeof placeCorrectionSchema>;

export const correctPlaceContract = defineContract({
  name: 'correctPlace',
  access: 'moderator',
  request: decisionIdentitySchema.extend({ placeId: documentIdSchema, correction: placeCorrectionSchema }),
  response: emptyPayloadSchema,
});

export const getStandingContract = defineContract({
  name: 'getStanding',
  access: 'reader',
  request: emptyPayloadSchema,
  response: z.object({ standing: standingSchema.nullable(), contactEmail: z.string() }),
});

export const acknowledgeWarningContract = defineContract({
  name: 'acknowledgeWarning',
  access: 'writer',
  /** The `decidedAt` of the warning that the member has read. A later warning stays in force. */
  request: z.object({ decidedAt: timestampSchema }),
  response: emptyPayloadSchema,
});
