import { CATEGORIES, type Category, type PlaceCover } from '@kinroam/domain/places';
import type { OpeningRule } from '../openingHours/openingRule';
import type { PlacePoint, PlaceRow } from './placeRow';

/** The document `placeIndexLeaves/{id}`. It is written once and never changed. */
export interface LeafDocument {
  /** One fixed-size, big-endian record per row. */
  points: Buffer;
  /** JSON: the distinct opening rules, which the records refer to by index. */
  openingRules: string;
  /** JSON: one `RowDetails` per row. */
  details: string;
}

/** The field mask of a read that needs no ids or names. */
export const POINT_FIELDS = ['points', 'openingRules'] as const;

type RowDetails = [
  id: string,
  name: string,
  isNameGenerated: boolean,
  locality: string,
  reviewCount: number,
  cover: PlaceCover | null,
];

// Byte offsets within a record.
const LAT_OFFSET = 0;
const LNG_OFFSET = 8;
const CATEGORY_OFFSET = 16;
const SCORE_OFFSET = 17;
const AGE_BANDS_OFFSET = 18;
const INTERESTS_OFFSET = 20;
const AMENITIES_OFFSET = 22;
const ABSENT_AMENITIES_OFFSET = 24;
const OPENING_RULE_OFFSET = 26;
const RECORD_BYTES = 28;

function writeRecord(record: Buffer, row: PlaceRow, openingRuleIndex: number): void {
  record.writeDoubleBE(row.lat, LAT_OFFSET);
  record.writeDoubleBE(row.lng, LNG_OFFSET);
  record.writeUint8(CATEGORIES.indexOf(row.category), CATEGORY_OFFSET);
  record.writeUint8(Math.round((row.score ?? 0) * 10), SCORE_OFFSET);
  record.writeUint16BE(row.ageBandBits, AGE_BANDS_OFFSET);
  record.writeUint16BE(row.interestBits, INTERESTS_OFFSET);
  record.writeUint16BE(row.amenityBits, AMENITIES_OFFSET);
  record.writeUint16BE(row.absentAmenityBits, ABSENT_AMENITIES_OFFSET);
  record.writeUint16BE(openingRuleIndex, OPENING_RULE_OFFSET);
}

function toRowDetails(row: PlaceRow): RowDetails {
  return [row.id, row.name, row.isNameGenerated, row.locality, row.reviewCount, row.cover];
}

export function encodeLeaf(rows: PlaceRow[]): LeafDocument {
  const points = Buffer.alloc(rows.length * RECORD_BYTES);
  const indexesByRule = new Map<string, number>();
  rows.forEach((row, rowIndex) => {
    const encodedRule = JSON.stringify(row.openingRule);
    const ruleIndex = indexesByRule.get(encodedRule) ?? indexesByRule.size;
    indexesByRule.set(encodedRule, ruleIndex);
    writeRecord(points.subarray(rowIndex * RECORD_BYTES), row, ruleIndex);
  });
  const openingRules = `[${[...indexesByRule.keys()].join()}]`;
  return { points, openingRules, details: JSON.stringify(rows.map(toRowDetails)) };
}

export function getLeafByteLength({ points, openingRules, details }: LeafDocument): number {
  return points.length + Buffer.byteLength(openingRules) + Buffer.byteLength(details);
}

/** Reads the records of a leaf in place, so that a scan of a million rows allocates nothing. */
export class PointCursor implements PlacePoint {
  readonly rowCount: number;
  private readonly view: DataView;
  private readonly openingRules: (OpeningRule | null)[];
  private offset = 0;

  constructor({ points, openingRules }: Pick<LeafDocument, (typeof POINT_FIELDS)[number]>) {
    this.rowCount = points.length / RECORD_BYTES;
    // A copy, because `points` is a slice that would keep the whole network response in memory.
    this.view = new DataView(new Uint8Array(points).buffer);
    this.openingRules = JSON.parse(openingRules);
  }

  /** The returned point is valid until the next call. */
  readPoint(rowIndex: number): PlacePoint {
    this.offset = rowIndex * RECORD_BYTES;
    return this;
  }

  get lat(): number {
    return this.view.getFloat64(this.offset + LAT_OFFSET);
  }

  get lng(): number {
    return this.view.getFloat64(this.offset + LNG_OFFSET);
  }

  get category(): Category {
    const categoryIndex = this.view.getUint8(this.offset + CATEGORY_OFFSET);
    const category = CATEGORIES[categoryIndex];
    if (category === undefined) throw new RangeError(`Category index ${categoryIndex} is not in CATEGORIES.`);
    return category;
  }

  get score(): number | null {
    const tenths = this.view.getUint8(this.offset + SCORE_OFFSET);
    return tenths === 0 ? null : tenths / 10;
  }

  get ageBandBits(): number {
    return this.view.getUint16(this.offset + AGE_BANDS_OFFSET);
  }

  get interestBits(): number {
    return this.view.getUint16(this.offset + INTERESTS_OFFSET);
  }

  get amenityBits(): number {
    return this.view.getUint16(this.offset + AMENITIES_OFFSET);
  }

  get absentAmenityBits(): number {
    return this.view.getUint16(this.offset + ABSENT_AMENITIES_OFFSET);
  }

  get openingRule(): OpeningRule | null {
    return this.openingRules[this.view.getUint16(this.offset + OPENING_RULE_OFFSET)] ?? null;
  }
}

export function decodeLeaf(leaf: LeafDocument): PlaceRow[] {
  const cursor = new PointCursor(leaf);
  const details: RowDetails[] = JSON.parse(leaf.details);
  return details.map(([id, name, isNameGenerated, locality, reviewCount, cover], rowIndex) => {
    const point = cursor.readPoint(rowIndex);
    return {
      lat: point.lat,
      lng: point.lng,
      category: point.category,
      score: point.score,
      ageBandBits: point.ageBandBits,
      interestBits: point.interestBits,
      amenityBits: point.amenityBits,
      absentAmenityBits: point.absentAmenityBits,
      openingRule: point.openingRule,
      id,
      name,
      isNameGenerated,
      locality,
      reviewCount,
      cover,
    };
  });
}
