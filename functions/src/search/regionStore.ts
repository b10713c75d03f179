import type { Coordinates } from '@kinroam/domain/geo';
import { getPrefix, type Region } from '@kinroam/domain/search';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { getCollection } from '../core/collections';
import { getCountryName } from './countryNames';

const REGION_PREFIX_LENGTH = 3;
const PREFIX_BUCKET_COUNT = 512;
const CELL_SIZE_DEGREES = 5;

export interface RegionRow extends Omit<Region, 'countryName'> {
  population: number;
  /** The division's postal abbreviation, such as "CA", or empty. */
  divisionCode: string;
  /** The normalized names whose prefix belongs to the row's document. Empty in a city cell. */
  searchNames: string[];
}

export interface RegionDocument {
  gzippedRows: Buffer;
}

export type RegionCollection = CollectionReference<RegionDocument, RegionDocument>;

export function getRegionPrefixCollection(firestore: Firestore): RegionCollection {
  return getCollection(firestore, 'regionPrefixes');
}

export function getCityCellCollection(firestore: Firestore): RegionCollection {
  return getCollection(firestore, 'cityCells');
}

export function getRegionPrefix(normalizedName: string): string {
  return getPrefix(normalizedName, REGION_PREFIX_LENGTH);
}

/** Prefixes are hashed into buckets, which bounds the document count for any number of scripts. */
export function getPrefixDocumentId(prefix: string): string {
  return String(createHash('sha256').update(prefix).digest().readUInt16BE() % PREFIX_BUCKET_COUNT);
}

export function getCellDocumentId({ lat, lng }: Coordinates): string {
  const rowIndex = Math.floor((lat + 90) / CELL_SIZE_DEGREES);
  const columnIndex = Math.floor(((lng + 540) % 360) / CELL_SIZE_DEGREES);
  return `${rowIndex}-${columnIndex}`;
}

export function encodeRegionRows(rows: RegionRow[]): RegionDocument {
  return { gzippedRows: gzipSync(JSON.stringify(rows)) };
}

export async function readRegionRows(collection: RegionCollection, documentId: string): Promise<RegionRow[]> {
  const regionDocument = (await collection.doc(documentId).get()).data();
  return regionDocument ? JSON.parse(gunzipSync(regionDocument.gzippedRows).toString()) : [];
}

export function toRegion({ id, kind, name, divisionName, countryCode, lat, lng, zoom }: RegionRow): Region {
  return {
    id,
    kind,
    name,
    divisionName,
    countryCode,
    countryName: getCountryName(countryCode),
    lat,
    lng,
    zoom,
  };
}
