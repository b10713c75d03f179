import type { ModerationOutcome } from '@kinroam/domain/notifications';
import type { ReportReason, ReportTargetType } from '@kinroam/domain/safety';
import type { Dependencies } from '../core/dependencies';
import { notifyUser } from '../notifications/notifyUser';
import type { LoadedTarget } from './targets/loadedTarget';

export interface AuthorNotice {
  outcome: ModerationOutcome;
  targetType: ReportTargetType;
  reason: ReportReason | null;
  note: string;
}

/** A repeated outcome of one case replaces the earlier inbox entry. Call it after the commit. */
export async function notifyAuthor(
  dependencies: Dependencies,
  caseId: string,
  { authorId, postId, placeId }: Pick<LoadedTarget, 'authorId' | 'postId' | 'placeId'>,
  notice: AuthorNotice,
): Promise<void> {
  if (authorId === null) return;
  const isHiddenPlace = notice.targetType === 'place' && notice.reason !== null;
  await notifyUser(dependencies, authorId, {
    id: `${notice.outcome}-${caseId}`,
    event: {
      type: 'moderation',
      ...notice,
      postId: postId ?? null,
      placeId: isHiddenPlace ? null : (placeId ?? null),
    },
  });
}
