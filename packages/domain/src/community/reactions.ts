import { z } from 'zod';

/** An older reaction still counts on its post, but is no longer marked as the member's own. */
export const MAX_OWN_REACTION_COUNT = 2_000;

/** The document `posts/{postId}/reactions/{userId}`. */
export interface Reaction {
  postId: string;
  userId: string;
}

/** The document `users/{id}/activity/reactions`, oldest first. It spares the feed a lookup for each post. */
export const ownReactionsSchema = z.object({ postIds: z.array(z.string()) });
export type OwnReactions = z.infer<typeof ownReactionsSchema>;

export function applyReaction({ postIds }: OwnReactions, postId: string, hasReacted: boolean): OwnReactions {
  const otherPostIds = postIds.filter((id) => id !== postId);
  return { postIds: hasReacted ? [...otherPostIds, postId].slice(-MAX_OWN_REACTION_COUNT) : otherPostIds };
}
