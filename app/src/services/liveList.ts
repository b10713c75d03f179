import {
  endAt,
  limit,
  onSnapshot,
  query,
  snapshotEqual,
  startAfter,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

export interface LiveListState<Item> {
  /** Null until the server has answered. An item keeps its identity until its document changes. */
  items: Item[] | null;
  hasMore: boolean;
  /** A listener has no current answer from the server. */
  isFromCache: boolean;
  error: Error | null;
}

export interface LiveList {
  loadMore(): void;
  stop(): void;
}

interface Entry<Item> {
  document: QueryDocumentSnapshot;
  /** Undefined for a document that `schema` rejects, as one from a newer version of the server can be. */
  item: Item | undefined;
}

interface Page<Item> {
  /** Null until the server has answered. */
  entries: Entry<Item>[] | null;
  startCursor: QueryDocumentSnapshot | null;
  /** The `startCursor` of the next page, once there is one. */
  endCursor: QueryDocumentSnapshot | null;
  isFromCache: boolean;
  stop(): void;
}

/** Listens to `orderedQuery` with one listener a page, so that a further page does not read the earlier ones again. */
export function startLiveList<Item>(
  orderedQuery: Query,
  schema: z.ZodType<Item>,
  pageSize: number,
  onChange: (state: LiveListState<Item>) => void,
): LiveList {
  const pages: Page<Item>[] = [];
  let error: Error | null = null;

  function getNextCursor(): QueryDocumentSnapshot | undefined {
    return pages.at(-1)?.entries?.[pageSize - 1]?.document;
  }

  function publishState(): void {
    // A document that moves between pages is in both until each listener has reported it.
    const entries = pages.flatMap((page) => page.entries ?? []);
    const itemsById = new Map(entries.map(({ document, item }) => [document.id, item]));
    onChange({
      items: pages[0]?.entries ? [...itemsById.values()].filter((item) => item !== undefined) : null,
      hasMore: getNextCursor() !== undefined || pages.at(-1)?.entries === null,
      isFromCache: pages.some((page) => page.isFromCache),
      error,
    });
  }

  function updateEntries(page: Page<Item>, documents: QueryDocumentSnapshot[]): void {
    const previousEntries = new Map(page.entries?.map((entry) => [entry.document.id, entry]));
    page.entries = documents.map((document) => {
      const previousEntry = previousEntries.get(document.id);
      if (previousEntry && snapshotEqual(previousEntry.document, document)) return previousEntry;
      return { document, item: schema.safeParse(document.data()).data };
    });
  }

  function listenToPage(page: Page<Item>, endConstraint: QueryConstraint): void {
    const startConstraints = page.startCursor ? [startAfter(page.startCursor)] : [];
    const isLimited = endConstraint.type === 'limit';
    let hasServerAnswered = false;
    page.stop = onSnapshot(
      query(orderedQuery, ...startConstraints, endConstraint),
      { includeMetadataChanges: true },
      ({ docs: documents, metadata }) => {
        if (isLimited && page.endCursor && documents.at(-1)?.id !== page.endCursor.id) {
          // An insertion would leave a gap before the next page, and a deletion an overlap. A range has neither.
          page.stop();
          listenToPage(page, endAt(page.endCursor));
          return;
        }
        page.isFromCache = metadata.fromCache;
        hasServerAnswered ||= !metadata.fromCache;
        // The SDK's cache holds only what this session has read, so its first answer can be incomplete.
        if (hasServerAnswered) updateEntries(page, documents);
        publishState();
      },
      (listenerError) => {
        error = listenerError;
        publishState();
      },
    );
  }

  function addPage(startCursor: QueryDocumentSnapshot | null): void {
    const page: Page<Item> = {
      entries: null,
      startCursor,
      endCursor: null,
      isFromCache: false,
      stop: () => undefined,
    };
    pages.push(page);
    listenToPage(page, limit(pageSize));
  }

  function loadMore(): void {
    const cursor = getNextCursor();
    const lastPage = pages.at(-1);
    if (cursor === undefined || lastPage === undefined) return;
    lastPage.endCursor = cursor;
    addPage(cursor);
  }

  addPage(null);
  return { loadMore, stop: () => pages.forEach((page) => page.stop()) };
}
