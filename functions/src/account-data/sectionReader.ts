import { OperationError } from '@kinroam/domain/callable';
import {
  FieldPath,
  type DocumentData,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

export const SECTION_PAGE_SIZE = 250;

interface SectionPage {
  records: unknown[];
  /** The path of the last document when more can follow; otherwise null. */
  lastPath: string | null;
}

/** Reads the page that follows the document at `previousPath`, or the first page when it is null. */
export type SectionReader = (previousPath: string | null) => Promise<SectionPage>;

function startAfterPath<Data extends DocumentData>(
  query: Query<Data, Data>,
  path: string | null,
): Query<Data, Data> {
  try {
    return path === null ? query : query.startAfter(query.firestore.doc(path));
  } catch {
    throw new OperationError('invalid_request', `documentPath "${path}" is not a document of the section.`);
  }
}

/** `toRecord` returns what the export shows of a document, or null to omit it. */
export function createSectionReader<Data extends DocumentData>(
  query: Query<Data, Data>,
  toRecord: (data: Data, document: QueryDocumentSnapshot<Data, Data>) => unknown = (data) => data,
  pageSize = SECTION_PAGE_SIZE,
): SectionReader {
  return async (previousPath) => {
    const { docs } = await startAfterPath(query.orderBy(FieldPath.documentId()), previousPath)
      .limit(pageSize)
      .get();
    const records = await Promise.all(docs.map((document) => toRecord(document.data(), document)));
    return {
      records: records.filter((record) => record !== null),
      lastPath: docs[pageSize - 1]?.ref.path ?? null,
    };
  };
}
