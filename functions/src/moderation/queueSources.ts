import type { QueueName } from '@kinroam/domain/moderation';
import type { ReportTarget, ReportTargetType } from '@kinroam/domain/safety';
import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getPostsCollection } from '../community/postDocuments';
import { getUsersCollection } from '../core/users';
import { getPlacesCollection } from '../places/placeDocuments';
import { getReviewsCollection } from '../reviews/reviewDocuments';

/** Documents that are in a queue because of their own status, so that no copy of them can go stale. */
export interface QueueSource {
  type: ReportTargetType;
  query: Query;
  /** The field that orders the queue. */
  timeField: string;
}

export function listQueueSources(firestore: Firestore, queue: Exclude<QueueName, 'reports'>): QueueSource[] {
  function createHeldSource(type: ReportTargetType, collection: Query, timeField: string): QueueSource {
    return { type, query: collection.where('status', '==', 'pending_review'), timeField };
  }

  function createMemberSource(memberStatus: string): QueueSource {
    const query = getUsersCollection(firestore).where('memberStatus', '==', memberStatus);
    return { type: 'user', query, timeField: 'rulesAcceptedAt' };
  }

  switch (queue) {
    case 'held':
      return [
        createHeldSource('post', getPostsCollection(firestore), 'createdAt'),
        createHeldSource('comment', firestore.collectionGroup('comments'), 'createdAt'),
        createHeldSource('review', getReviewsCollection(firestore), 'createdAt'),
      ];
    case 'places':
      return [createHeldSource('place', getPlacesCollection(firestore), 'updatedAt')];
    case 'members':
      return [createMemberSource('pending')];
    case 'restricted':
      return [createMemberSource('suspended'), createMemberSource('declined')];
  }
}

export function createSourceQuery({ query, timeField }: QueueSource): Query {
  return query.orderBy(timeField).orderBy('id');
}

export function toTarget(type: ReportTargetType, { id, ref }: QueryDocumentSnapshot): ReportTarget {
  return { type, id, parentId: ref.parent.parent?.id ?? null };
}
