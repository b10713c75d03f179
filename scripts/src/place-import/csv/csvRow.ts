import { AMENITIES, CATEGORIES, getCategoryDefaults, MAX_PLACE_NAME_LENGTH } from '@kinroam/domain/places';
import { z } from 'zod';
import { correctCategory } from '../correctCategory';
import { internValue } from '../internValue';
import { parseWikidataId, type PlaceCandidate } from '../placeCandidate';
import { inferInterests } from '../placeInterests';
import {
  cleanText,
  MAX_ADDRESS_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_OPENING_HOURS_LENGTH,
  truncateText,
} from '../placeText';
import { REQUIRED_COLUMNS } from './csvHeader';

const MAX_SOURCE_ID_LENGTH = 200;
const MAX_PHOTO_COUNT = 10;
const MAX_PHOTO_URL_LENGTH = 500;
/** What spreadsheets and database exports write for an empty cell. "NA" is Namibia. */
const EMPTY_CELL_PATTERN = /^(#?n\/a|null|nan|\\n|[-–—])$/i;
const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;

function toIdentifier(text: string): string {
  return text.trim().toLowerCase().replace(/[ -]+/g, '_');
}

function createDegreesSchema(maxDegrees: number): z.ZodType<number, string> {
  const rangeMessage = `must be between -${maxDegrees} and ${maxDegrees}`;
  return z
    .string()
    .transform((text) => text.normalize('NFKC').replace(',', '.').replace(/^[−–]/, '-').replace(/ ?°$/, ''))
    .refine((text) => DECIMAL_PATTERN.test(text), 'must be a number of decimal degrees')
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= maxDegrees, rangeMessage);
}

function createRequiredTextSchema(maxLength: number): z.ZodString {
  return z.string().min(1, 'must not be empty').max(maxLength, `must have at most ${maxLength} characters`);
}

/** "cafe|changing table=no" gives `{ cafe: true, changing_table: false }`. */
const amenitiesSchema = z
  .string()
  .transform((text) =>
    (text.match(/[^|;, ][^|;,]*/g) ?? []).map((entry) => {
      const [amenity = '', value = 'yes'] = entry.split('=').map(toIdentifier);
      return { amenity, value };
    }),
  )
  .pipe(
    z.array(
      z.object({
        amenity: z.enum(AMENITIES, `must list only ${AMENITIES.join(', ')}`),
        value: z.enum(['yes', 'no'], 'must have yes or no after "="'),
      }),
    ),
  )
  .transform((entries) =>
    Object.fromEntries(entries.map(({ amenity, value }) => [amenity, value === 'yes'])),
  );

const photoUrlSchema = z
  .url({ protocol: /^https$/, error: 'must list only https URLs' })
  .max(MAX_PHOTO_URL_LENGTH, `must list URLs of at most ${MAX_PHOTO_URL_LENGTH} characters`);

/** A comma or semicolon is valid inside a URL, so it separates only before the next scheme. */
const photoUrlsSchema = z
  .string()
  .transform((text) => text.split(/\s*\|\s*|[\s;,]+(?=https?:|$)/).filter((url) => url !== ''))
  .pipe(z.array(photoUrlSchema).max(MAX_PHOTO_COUNT, `must list at most ${MAX_PHOTO_COUNT} URLs`));

/** The keys are the column names as `findCsvHeader` normalizes them. */
const rowSchema = z.object({
  id: createRequiredTextSchema(MAX_SOURCE_ID_LENGTH),
  name: createRequiredTextSchema(MAX_PLACE_NAME_LENGTH),
  category: z
    .string()
    .transform(toIdentifier)
    .pipe(z.enum(CATEGORIES, `must be one of ${CATEGORIES.join(', ')}`)),
  latitude: createDegreesSchema(90),
  longitude: createDegreesSchema(180),
  countrycode: z
    .string()
    .toUpperCase()
    .regex(/^([A-Z]{2})?$/, 'must be a two-letter ISO 3166-1 code'),
  address: z.string(),
  description: z.string(),
  openinghours: z
    .string()
    .max(MAX_OPENING_HOURS_LENGTH, `must have at most ${MAX_OPENING_HOURS_LENGTH} characters`),
  amenities: amenitiesSchema,
  photourls: photoUrlsSchema,
});
const COLUMN_NAMES = Object.keys(rowSchema.shape);

function toCandidate(row: z.output<typeof rowSchema>): PlaceCandidate {
  const category = correctCategory(row.category, row.name);
  return {
    sourceId: row.id,
    sourceIds: [row.id],
    wikidataId: parseWikidataId(row.id),
    name: row.name,
    isNameGenerated: false,
    alternateNames: internValue([]),
    category,
    lat: row.latitude,
    lng: row.longitude,
    address: truncateText(row.address, MAX_ADDRESS_LENGTH),
    countryCode: row.countrycode,
    description: truncateText(row.description, MAX_DESCRIPTION_LENGTH),
    sourceAmenities: internValue(row.amenities),
    photoUrls: row.photourls.length > 0 ? row.photourls : internValue([]),
    ageBands: internValue(getCategoryDefaults(category).ageBands),
    interests: internValue(inferInterests(category, `${row.name} ${row.description}`)),
    openingHours: row.openinghours || null,
    outline: null,
    requiresNearbyPlayground: false,
  };
}

export type CsvRowResult = { candidate: PlaceCandidate } | { cause: string };

export function parseCsvRow(columns: string[], cells: string[]): CsvRowResult {
  if (cells.slice(columns.length).some((cell) => cell.trim() !== '')) {
    return { cause: `the row has ${cells.length} cells and the header ${columns.length}; check the quotes` };
  }
  const values: Record<string, string> = {};
  for (const column of COLUMN_NAMES) {
    const text = cleanText(cells[columns.indexOf(column)] ?? '');
    values[column] = !REQUIRED_COLUMNS.includes(column) && EMPTY_CELL_PATTERN.test(text) ? '' : text;
  }

  const { data: row, error } = rowSchema.safeParse(values);
  if (error) {
    const causes = error.issues.map(({ path, message }) => {
      const column = String(path[0]);
      return `${column} ${JSON.stringify(values[column])} ${message}`;
    });
    return { cause: [...new Set(causes)].join('; ') };
  }
  if (row.latitude === 0 && row.longitude === 0) return { cause: 'latitude and longitude are both 0' };
  return { candidate: toCandidate(row) };
}
