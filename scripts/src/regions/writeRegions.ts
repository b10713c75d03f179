import {
  encodeRegionRows,
  getCityCellCollection,
  getRegionPrefixCollection,
  type RegionCollection,
} from '@kinroam/functions/search/regionStore';
import type { Firestore } from 'firebase-admin/firestore';
import { createProgressReporter, formatCount, type Logger } from '../support/progress';
import { loadCities } from './cities';
import { createGazetteer, type GazetteerEntry } from './gazetteer';
import { groupByCellDocument, groupByPrefixDocument, type RowsByDocumentId } from './regionDocuments';

/** A batch ends with the document that passes this size, which keeps each commit well below 4 MiB. */
const MAX_BATCH_BYTES = 1024 * 1024;

/** Each document is complete in itself, so that searches keep working during an import. */
async function replaceDocuments(
  collection: RegionCollection,
  rowsByDocumentId: RowsByDocumentId,
  log: Logger,
): Promise<void> {
  const reportProgress = createProgressReporter(log, `Writing ${collection.id}`, rowsByDocumentId.size);
  const previousReferences = await collection.listDocuments();
  let batch = collection.firestore.batch();
  let batchBytes = 0;
  for (const [index, [documentId, rows]] of [...rowsByDocumentId].entries()) {
    const regionDocument = encodeRegionRows(rows);
    batch.set(collection.doc(documentId), regionDocument);
    batchBytes += regionDocument.gzippedRows.length;
    if (batchBytes < MAX_BATCH_BYTES) continue;
    await batch.commit();
    reportProgress(index + 1);
    batch = collection.firestore.batch();
    batchBytes = 0;
  }
  for (const reference of previousReferences) {
    if (!rowsByDocumentId.has(reference.id)) batch.delete(reference);
  }
  await batch.commit();
}

function formatSummary(entries: GazetteerEntry[]): string {
  const countKind = (kind: string): string =>
    formatCount(entries.filter(({ row }) => row.kind === kind).length);
  return `${countKind('city')} cities, ${countKind('division')} divisions and ${countKind('country')} countries`;
}

/** Replaces the stored regions. Cities with fewer than `minimumPopulation` inhabitants are left out. */
export async function writeRegions(
  firestore: Firestore,
  minimumPopulation: number,
  log: Logger,
): Promise<void> {
  const entries = createGazetteer(loadCities(), minimumPopulation);
  log(`Indexing ${formatSummary(entries)}`);
  await replaceDocuments(getRegionPrefixCollection(firestore), groupByPrefixDocument(entries), log);
  await replaceDocuments(getCityCellCollection(firestore), groupByCellDocument(entries), log);
  log(`Imported ${formatCount(entries.length)} regions`);
}
