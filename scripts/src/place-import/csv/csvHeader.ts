import { CommandError } from '../../support/operatorCommand';

export const REQUIRED_COLUMNS = ['id', 'name', 'category', 'latitude', 'longitude'];
const DELIMITERS = [',', ';', '\t', '|'];
/** A spreadsheet may have a title and notes above its header. */
const MAX_HEADER_LINE_NUMBER = 20;

const COLUMN_ALIASES = new Map([
  ['lat', 'latitude'],
  ['lng', 'longitude'],
  ['lon', 'longitude'],
  ['long', 'longitude'],
]);

export interface CsvHeader {
  lineNumber: number;
  delimiter: string;
  /** Lower case and without separators: `countrycode` for "Country Code" or "country_code". */
  columns: string[];
}

function normalizeColumnName(title: string): string {
  const column = title.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return COLUMN_ALIASES.get(column) ?? column;
}

function listMissingColumns({ columns }: CsvHeader): string[] {
  return REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
}

/** Finds the first line, and the delimiter, that give every required column. */
export function findCsvHeader(text: string): CsvHeader {
  const possibleHeaders = text.split('\n', MAX_HEADER_LINE_NUMBER).flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => ({
      lineNumber: lineIndex + 1,
      delimiter,
      columns: line.split(delimiter).map(normalizeColumnName),
    })),
  );
  const header = possibleHeaders.reduce((best, other) =>
    listMissingColumns(other).length < listMissingColumns(best).length ? other : best,
  );

  const missingColumns = listMissingColumns(header);
  if (missingColumns.length > 0) {
    throw new CommandError(`the header lacks these required columns: ${missingColumns.join(', ')}`);
  }
  const repeatedColumn = header.columns.find(
    (column, index) => column !== '' && header.columns.indexOf(column) !== index,
  );
  if (repeatedColumn) throw new CommandError(`the header has more than one column "${repeatedColumn}"`);
  return header;
}
