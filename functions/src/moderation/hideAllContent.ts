import type { ReportTargetType } from '@kinroam/domain/safety';
import type { Query } from 'firebase-admin/firestore';
import { getPostsCollection } from '../community/postDocuments';
import type { Dependencies } from '../core/dependencies';
import { withdrawAmenityVotes } from '../reviews/amenityVotes';
import { getReviewsCollection } from '../reviews/reviewDocuments';
import { prepareStatusChange } from './prepareStatusChange';
import { toTarget } from './queueSources';
import { loadTarget } from './targets/loadTarget';

const BATCH_SIZE = 20;

async function hideMatches(dependencies: Dependencies, type: ReportTargetType, query: Query): Promise<void> {
  const { firestore } = dependencies;
  const firstPage = query.limit(BATCH_SIZE);
  for (
    let page = await firstPage.get();
    !page.empty;
    page = await firstPage.startAfter(page.docs.at(-1)).get()
  ) {
    const targets = page.docs.map((document) => toTarget(type, document));
    await firestore.runTransaction(async (transaction) => {
      const contents = await Promise.all(
        targets.map((target) => loadTarget(dependencies, transaction, target)),
      );
      const writers = await Promise.all(
        contents.map(
          (content) => content && prepareStatusChange(firestore, transaction, type, content, 'hidden'),
        ),
      );
      writers.forEach((hideContent) => hideContent?.());
    });
  }
}

/**
 * Hides a member's posts, comments, reviews and messages, and so their photos, and withdraws their amenity votes.
 * Safe to repeat after an interruption.
 */
export async function hideAllContent(dependencies: Dependencies, userId: string): Promise<void> {
  const { firestore } = dependencies;
  const collections: [ReportTargetType, Query][] = [
    ['post', getPostsCollection(firestore)],
    ['review', getReviewsCollection(firestore)],
    ['comment', firestore.collectionGroup('comments')],
  ];
  for (const [type, collection] of collections) {
    for (const status of ['visible', 'pending_review']) {
      const query = collection.where('authorId', '==', userId).where('status', '==', status);
      await hideMatches(dependencies, type, query);
    }
  }
  const messages = firestore.collectionGroup('messages').where('senderId', '==', userId);
  await hideMatches(dependencies, 'message', messages.where('status', '==', 'sent'));
  await withdrawAmenityVotes(dependencies, userId);
}
