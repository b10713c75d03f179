import type { Logger } from '../support/progress';
import { ImportSummary } from './importSummary';

export const DEFAULT_CSV_ENCODING = 'utf-8';

/** The options and the running summary of one import. */
export interface ImportContext {
  log: Logger;
  csvEncoding: string;
  summary: ImportSummary;
}

export function createImportContext(log: Logger, csvEncoding = DEFAULT_CSV_ENCODING): ImportContext {
  return { log, csvEncoding, summary: new ImportSummary() };
}
