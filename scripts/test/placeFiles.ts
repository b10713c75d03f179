import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import { createImportContext } from '../src/place-import/importContext';
import { readListings } from '../src/place-import/readListings';

// Loads the 200,000 cities once per test file instead of once per import.
jest.mock('../src/regions/cityLocator', () => {
  let cityLocator;
  const { loadCityLocator } = jest.requireActual('../src/regions/cityLocator');
  return { loadCityLocator: () => (cityLocator ??= loadCityLocator()) };
});

export const CSV_HEADER = 'id,name,category,latitude,longitude';

const ORIGIN = { lat: 37.75, lng: -122.43 };
const METERS_PER_DEGREE = { lat: 111_195, lng: 87_921 };

const directory = mkdtempSync(path.join(tmpdir(), 'kinroam-import-'));
let fileCount = 0;
let nextNodeId = 1_000_000;
afterAll(() => rmSync(directory, { recursive: true }));

export function writeSourceFile(extension, content) {
  const filePath = path.join(directory, `${fileCount++}.${extension}`);
  writeFileSync(filePath, content);
  return filePath;
}

export function writeCsvFile(...lines) {
  return writeSourceFile('csv', lines.join('\n'));
}

/** Fixture positions are metres east and north of a point in San Francisco. */
export function toCoordinates([east, north]) {
  return { lat: ORIGIN.lat + north / METERS_PER_DEGREE.lat, lng: ORIGIN.lng + east / METERS_PER_DEGREE.lng };
}

export function createNode(id, position, tags = {}) {
  return { type: 'node', id, tags, ...toCoordinates(position) };
}

/** A closed way around `center`, preceded by its four nodes. */
export function createSquare(id, [east, north], halfSize, tags = {}) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([x, y]) => createNode(nextNodeId++, [east + x * halfSize, north + y * halfSize]));
  return [...corners, { type: 'way', id, tags, refs: [...corners, corners[0]].map((node) => node.id) }];
}

function encodeMessage(writeFields) {
  const message = new Pbf();
  writeFields(message);
  return Buffer.from(message.finish());
}

function toDeltas(values) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

/** The field numbers are those of osmformat.proto. */
function encodeElement(element, getStringIndex) {
  return encodeMessage((message) => {
    message.writePackedVarint(2, Object.keys(element.tags).map(getStringIndex));
    message.writePackedVarint(3, Object.values(element.tags).map(getStringIndex));
    if (element.type === 'node') {
      message.writeSVarintField(1, element.id);
      message.writeSVarintField(8, Math.round(element.lat * 1e7));
      message.writeSVarintField(9, Math.round(element.lng * 1e7));
      return;
    }
    message.writeVarintField(1, element.id);
    if (element.type === 'way') return message.writePackedSVarint(8, toDeltas(element.refs));
    message.writePackedVarint(
      8,
      element.wayIds.map(() => 0),
    );
    message.writePackedSVarint(9, toDeltas(element.wayIds));
    message.writePackedVarint(
      10,
      element.wayIds.map(() => 1),
    );
  });
}

function encodeDataBlock(elements, groupField) {
  const strings = [''];
  const getStringIndex = (text) => strings.push(text) - 1;
  const group = encodeMessage((message) => {
    for (const element of elements)
      message.writeBytesField(groupField, encodeElement(element, getStringIndex));
  });
  const block = encodeMessage((message) => {
    message.writeBytesField(
      1,
      encodeMessage((table) => strings.forEach((text) => table.writeStringField(1, text))),
    );
    message.writeBytesField(2, group);
  });
  const blob = encodeMessage((message) => message.writeBytesField(3, deflateSync(block)));
  const header = encodeMessage((message) => {
    message.writeStringField(1, 'OSMData');
    message.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

export function writeOsmFile(...elements) {
  const blocks = Object.entries({ node: 1, way: 3, relation: 4 }).map(([type, groupField]) =>
    encodeDataBlock(
      elements.flat().filter((element) => element.type === type),
      groupField,
    ),
  );
  return writeSourceFile('osm.pbf', Buffer.concat(blocks));
}

export async function readPlaces(...filePaths) {
  const messages = [];
  const context = createImportContext((message) => messages.push(message));
  const places = [...(await readListings(filePaths, context))];
  return { places, names: places.map(({ name }) => name), messages, context, ...context.summary };
}
