import {
  endAt,
  limit,
  onSnapshot,
  query,
  startAfter,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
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

interface Page<Item> {
  /** Null until the server has answered. */
  items: Map<string, Item> | null;
  lastDocument: QueryDocumentSnapshot | undefined;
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
    const lastPage = pages.at(-1);
    return lastPage?.items?.size === pageSize ? lastPage.lastDocument : undefined;
  }

  function publishState(): void {
    // A deletion pulls the next page's first document into a page, so pages can overlap.
    const itemsById = new Map(pages.flatMap((page) => [...(page.items ?? [])]));
    onChange({
      items: pages[0]?.items ? [...itemsById.values()] : null,
      hasMore: getNextCursor() !== undefined || pages.at(-1)?.items === null,
      isFromCache: pages.some((page) => page.isFromCache),
      error,
    });
  }

  function applySnapshot(page: Page<Item>, snapshot: QuerySnapshot): void {
    for (const { type, doc } of snapshot.docChanges()) if (type === 'modified') page.items?.delete(doc.id);
    page.isFromCache = snapshot.metadata.fromCache;
    // The SDK's cache holds only what this session has read, so its first answer can be incomplete.
    if (page.isFromCache && page.items === null) return;

    const previousItems = page.items;
    page.items = new Map(
      snapshot.docs.map((doc) => [doc.id, previousItems?.get(doc.id) ?? schema.parse(doc.data())]),
    );
    page.lastDocument = snapshot.docs.at(-1);
  }

  function listenToPage(page: Page<Item>, ...constraints: QueryConstraint[]): void {
    page.stop = onSnapshot(
      query(orderedQuery, ...constraints),
      { includeMetadataChanges: true },
      (snapshot) => {
        applySnapshot(page, snapshot);
        publishState();
      },
      (listenerError) => {
        error = listenerError;
        publishState();
      },
    );
  }

  function addPage(...constraints: QueryConstraint[]): void {
    const page: Page<Item> = {
      items: null,
      lastDocument: undefined,
      isFromCache: false,
      stop: () => undefined,
    };
    pages.push(page);
    listenToPage(page, ...constraints, limit(pageSize));
  }

  function loadMore(): void {
    const cursor = getNextCursor();
    const [firstPage] = pages;
    if (cursor === undefined || firstPage === undefined) return;

    // New documents enter the first page. With a limit they would push its last ones into a gap before the second.
    if (pages.length === 1) {
      const stopLimitedListener = firstPage.stop;
      listenToPage(firstPage, endAt(cursor));
      stopLimitedListener();
    }
    addPage(startAfter(cursor));
  }

  addPage();
  return { loadMore, stop: () => pages.forEach((page) => page.stop()) };
}
