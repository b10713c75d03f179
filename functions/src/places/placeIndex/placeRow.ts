import type { Coordinates } from '@kinroam/domain/geo';
import {
  AGE_BANDS,
  AMENITIES,
  INTERESTS,
  toPlaceSnapshot,
  type Category,
  type Place,
  type PlaceSnapshot,
  type PlaceSummary,
} from '@kinroam/domain/places';
import { getOpeningRule, type OpeningRule } from '../openingHours/openingRule';
import { getOpenState } from '../openingHours/openingSchedule';

/** What filters need. Bit `n` of a bit set stands for entry `n` of its vocabulary list. */
export interface PlacePoint extends Coordinates {
  category: Category;
  score: number | null;
  ageBandBits: number;
  interestBits: number;
  amenityBits: number;
  absentAmenityBits: number;
  openingRule: OpeningRule | null;
}

/** One visible place in the index. */
export type PlaceRow = PlacePoint &
  Pick<PlaceSnapshot, 'id' | 'name' | 'isNameGenerated' | 'locality' | 'reviewCount' | 'cover'>;

export function toBitSet<Value>(vocabulary: readonly Value[], values: readonly Value[]): number {
  return values.reduce((bits, value) => bits | (1 << vocabulary.indexOf(value)), 0);
}

function fromBitSet<Value>(vocabulary: readonly Value[], bits: number): Value[] {
  return vocabulary.filter((_, index) => bits & (1 << index));
}

export function toPlaceRow(place: Place): PlaceRow {
  const snapshot = toPlaceSnapshot(place);
  return {
    lat: snapshot.lat,
    lng: snapshot.lng,
    category: snapshot.category,
    score: snapshot.score,
    ageBandBits: toBitSet(AGE_BANDS, snapshot.ageBands),
    interestBits: toBitSet(INTERESTS, snapshot.interests),
    amenityBits: toBitSet(AMENITIES, snapshot.amenities),
    absentAmenityBits: toBitSet(AMENITIES, snapshot.absentAmenities),
    openingRule: getOpeningRule(place),
    id: snapshot.id,
    name: snapshot.name,
    isNameGenerated: snapshot.isNameGenerated,
    locality: snapshot.locality,
    reviewCount: snapshot.reviewCount,
    cover: snapshot.cover,
  };
}

export function toRowSnapshot(row: PlaceRow): PlaceSnapshot {
  const { ageBandBits, interestBits, amenityBits, absentAmenityBits, openingRule, ...fields } = row;
  return {
    ...fields,
    ageBands: fromBitSet(AGE_BANDS, ageBandBits),
    interests: fromBitSet(INTERESTS, interestBits),
    amenities: fromBitSet(AMENITIES, amenityBits),
    absentAmenities: fromBitSet(AMENITIES, absentAmenityBits),
  };
}

export function toRowSummary(row: PlaceRow, timestamp: number): PlaceSummary {
  return { ...toRowSnapshot(row), openState: getOpenState(row.openingRule, timestamp) };
}
