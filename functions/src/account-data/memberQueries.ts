import type { Message } from '@kinroam/domain/chat';
import type { Comment, Post, Reaction } from '@kinroam/domain/community';
import type { Place } from '@kinroam/domain/places';
import type { Review } from '@kinroam/domain/reviews';
import type { DocumentData, Firestore, Query } from 'firebase-admin/firestore';
import { getPostsCollection } from '../community/postDocuments';
import { getPhotosCollection, type Photo } from '../photos/photoDocuments';
import { getPlacesCollection } from '../places/placeDocuments';
import { getReviewsCollection } from '../reviews/reviewDocuments';

type TypedQuery<Data extends DocumentData> = Query<Data, Data>;

/** The documents that a member has created outside `users/{userId}`. Export and deletion both use them. */
export interface MemberQueries {
  photos: TypedQuery<Photo>;
  reviews: TypedQuery<Review>;
  places: TypedQuery<Place>;
  posts: TypedQuery<Post>;
  comments: TypedQuery<Comment>;
  reactions: TypedQuery<Reaction>;
  messages: TypedQuery<Message>;
}

/** Types a collection group, as `getCollection` types a collection. */
export function getCollectionGroup<Data extends DocumentData>(
  firestore: Firestore,
  name: string,
): TypedQuery<Data> {
  const query: Query = firestore.collectionGroup(name);
  return query as TypedQuery<Data>;
}

export function createMemberQueries(firestore: Firestore, userId: string): MemberQueries {
  return {
    photos: getPhotosCollection(firestore).where('ownerId', '==', userId),
    reviews: getReviewsCollection(firestore).where('authorId', '==', userId),
    places: getPlacesCollection(firestore).where('createdBy', '==', userId),
    posts: getPostsCollection(firestore).where('authorId', '==', userId),
    comments: getCollectionGroup<Comment>(firestore, 'comments').where('authorId', '==', userId),
    reactions: getCollectionGroup<Reaction>(firestore, 'reactions').where('userId', '==', userId),
    messages: getCollectionGroup<Message>(firestore, 'messages').where('senderId', '==', userId),
  };
}
