import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { createProgressReporter } from '../../support/progress';
import { CommandError } from '../../support/operatorCommand';
import type { ImportContext } from '../importContext';
import type { PlaceCandidate, SourceData } from '../placeCandidate';
import { findCsvHeader } from './csvHeader';
import { parseCsvRow } from './csvRow';

async function readText(filePath: string, encoding: string): Promise<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const bytes = await readFile(filePath);
  try {
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which loses curly quotes and dashes.
    const text = decoder.decode(bytes, { stream: true }) + decoder.decode();
    return text.replace(/\r\n?/g, '\n');
  } catch {
    throw new CommandError(
      `it is not ${encoding} text. Save it as "CSV UTF-8", or pass --encoding windows-1252 or utf-16le`,
    );
  }
}

/** Logs each invalid row with its line and cause. Throws when the file has no valid row. */
export async function readCsvFile(filePath: string, context: ImportContext): Promise<SourceData> {
  const text = await readText(filePath, context.csvEncoding);
  const header = findCsvHeader(text);
  const candidates: PlaceCandidate[] = [];
  const reportProgress = createProgressReporter(context.log, 'Rows read');

  function readRow(cells: string[], lineNumber: number): void {
    if (cells.every((cell) => cell.trim() === '')) return;
    const result = parseCsvRow(header.columns, cells);
    if ('cause' in result) {
      context.log(`${filePath}, line ${lineNumber}: ${result.cause}`);
      context.summary.recordSkip('invalid_row');
      return;
    }
    candidates.push(result.candidate);
    reportProgress(candidates.length);
  }

  // `lines` is the last line of a record, and a quoted cell can span several.
  let previousLineNumber = header.lineNumber;
  parse(text, {
    delimiter: header.delimiter,
    from_line: header.lineNumber + 1,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    on_record: (cells, { lines }) => {
      readRow(cells, previousLineNumber + 1);
      previousLineNumber = lines;
      return null;
    },
  });

  if (candidates.length === 0) throw new CommandError('it has no valid row');
  return { candidates, neighborhoods: [], restrictedAreas: [], privatePlaces: [] };
}
