import type { PageCursor } from '@kinroam/domain/reviews';
import { FieldPath, type Query } from 'firebase-admin/firestore';

export interface Page<Item> {
  items: Item[];
  /** Set whenever the page is full, so the last page can be empty. */
  nextCursor: PageCursor | null;
}

/** Reads at most `pageSize` documents of `query`, newest first. */
export async function readPage<Item extends PageCursor>(
  query: Query<Item>,
  cursor: PageCursor | null,
  pageSize: number,
): Promise<Page<Item>> {
  const orderedQuery = query
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(pageSize);
  const snapshot = await (
    cursor === null ? orderedQuery : orderedQuery.startAfter(cursor.createdAt, cursor.id)
  ).get();
  const items = snapshot.docs.map((document) => document.data());
  const lastItem = items[pageSize - 1];
  return {
    items,
    nextCursor: lastItem === undefined ? null : { createdAt: lastItem.createdAt, id: lastItem.id },
  };
}
