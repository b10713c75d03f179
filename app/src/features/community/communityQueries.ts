import type { TopicGroupId } from '@kinroam/domain/community';
import {
  and,
  collection,
  or,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
  type QueryCompositeFilterConstraint,
} from 'firebase/firestore';

/** The rules refuse a query that could return another member's held or hidden content. */
function createVisibilityFilter(userId: string): QueryCompositeFilterConstraint {
  return or(where('status', '==', 'visible'), where('authorId', '==', userId));
}

/** Newest first. An empty `groupIds` selects every post. */
export function createFeedQuery(firestore: Firestore, userId: string, groupIds: TopicGroupId[]): Query {
  const groupFilters = groupIds.length > 0 ? [where('groupId', 'in', groupIds)] : [];
  const filter = and(createVisibilityFilter(userId), ...groupFilters);
  return query(collection(firestore, 'posts'), filter, orderBy('createdAt', 'desc'));
}

/** Hiding the post empties this query, where a listener on the document itself would fail. */
export function createPostQuery(firestore: Firestore, userId: string, postId: string): Query {
  return query(
    collection(firestore, 'posts'),
    and(createVisibilityFilter(userId), where('id', '==', postId)),
  );
}

/** Oldest first. */
export function createCommentsQuery(firestore: Firestore, userId: string, postId: string): Query {
  return query(
    collection(firestore, 'posts', postId, 'comments'),
    createVisibilityFilter(userId),
    orderBy('createdAt'),
  );
}
