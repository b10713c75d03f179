import type { ContentSnapshot, ContentVersion, ContextMessage } from '@kinroam/domain/moderation';
import type { ContentStatus, HoldReason, ReportTarget } from '@kinroam/domain/safety';
import type { Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../../core/dependencies';

export type DecidedStatus = Exclude<ContentStatus, 'pending_review'>;

/** Anything that can be reported or decided, as read in one transaction. */
export interface LoadedTarget {
  authorId: string | null;
  status: ContentStatus;
  version: ContentVersion;
  snapshot: ContentSnapshot;
  holdReason?: HoldReason | null;
  /** The post or place that a notification about the target opens. */
  postId?: string;
  placeId?: string;
  /** Whether `userId` could see the target if its own status were `visible`. */
  isAccessibleTo(userId: string): boolean;
  /** Writes in the transaction that loaded the target. Absent for a member, who cannot be hidden. */
  setStatus?(status: DecidedStatus): void;
  readContextMessages?(): Promise<ContextMessage[]>;
  /** Sends the notifications that holding the target withheld. Call it after the commit. */
  announceRelease?(): Promise<void>;
}

/** Resolves to null when the target does not exist. It only reads. */
export type TargetLoader = (
  dependencies: Dependencies,
  transaction: Transaction,
  target: ReportTarget,
) => Promise<LoadedTarget | null>;

export function createSnapshot(fields: Partial<ContentSnapshot>): ContentSnapshot {
  return { text: '', photoIds: [], score: null, place: null, address: '', ...fields };
}
