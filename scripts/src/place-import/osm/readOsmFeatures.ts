import { createProgressReporter, type Logger } from '../../support/progress';
import { NodeCoordinateStore } from './nodeCoordinateStore';
import { decodeOsmBlock, forEachOsmBlock, type OsmElement, type OsmTags } from './osmElements';
import { buildGeometry, type OsmGeometry } from './osmGeometry';

const AREA_RELATION_TYPES = ['multipolygon', 'boundary'];

export interface OsmFeature {
  sourceId: string;
  tags: OsmTags;
  geometry: OsmGeometry | null;
}

interface OsmScan {
  elements: OsmElement[];
  /** The element types in each block, by block index. */
  blockTypes: Set<OsmElement['type']>[];
}

async function scanFile(
  filePath: string,
  isRelevant: (tags: OsmTags) => boolean,
  log: Logger,
): Promise<OsmScan> {
  const scan: OsmScan = { elements: [], blockTypes: [] };
  const reportProgress = createProgressReporter(log, 'Elements read');
  let elementCount = 0;
  await forEachOsmBlock(filePath, (block) => {
    const elements = decodeOsmBlock(block);
    scan.blockTypes.push(new Set(elements.map(({ type }) => type)));
    for (const element of elements) {
      if (element.tags === undefined || !isRelevant(element.tags)) continue;
      if (element.type === 'relation' && !AREA_RELATION_TYPES.includes(element.tags.type ?? '')) continue;
      scan.elements.push(element);
    }
    reportProgress((elementCount += elements.length));
  });
  return scan;
}

function listMemberWayIds(element: OsmElement): number[] {
  if (element.type !== 'relation') return [];
  return [...new Set(element.members.filter(({ type }) => type === 'way').map(({ ref }) => ref))];
}

async function readMemberWays(filePath: string, scan: OsmScan): Promise<Map<number, number[]>> {
  const memberWayIds = new Set(scan.elements.flatMap(listMemberWayIds));
  const nodeIdsByWayId = new Map<number, number[]>();
  await forEachOsmBlock(filePath, (block, blockIndex) => {
    if (!scan.blockTypes[blockIndex]?.has('way')) return;
    for (const element of decodeOsmBlock(block)) {
      if (element.type === 'way' && memberWayIds.has(element.id))
        nodeIdsByWayId.set(element.id, element.refs);
    }
  });
  return nodeIdsByWayId;
}

async function readNodes(filePath: string, scan: OsmScan, ways: number[][]): Promise<NodeCoordinateStore> {
  const nodes = new NodeCoordinateStore(ways);
  await forEachOsmBlock(filePath, (block, blockIndex) => {
    if (!scan.blockTypes[blockIndex]?.has('node')) return;
    for (const element of decodeOsmBlock(block)) {
      if (element.type === 'node') nodes.setCoordinates(element.id, element.lat, element.lon);
    }
  });
  return nodes;
}

/**
 * Reads the nodes, ways and area relations whose tags satisfy `isRelevant`. A file lists nodes before the
 * ways that use them, so keeping only the needed coordinates takes a second decoding of each block.
 */
export async function readOsmFeatures(
  filePath: string,
  isRelevant: (tags: OsmTags) => boolean,
  log: Logger,
): Promise<OsmFeature[]> {
  const scan = await scanFile(filePath, isRelevant, log);
  const memberWays = await readMemberWays(filePath, scan);

  function listWays(element: OsmElement): number[][] {
    if (element.type === 'way') return [element.refs];
    return listMemberWayIds(element).map((wayId) => memberWays.get(wayId) ?? []);
  }

  const nodes = await readNodes(filePath, scan, scan.elements.flatMap(listWays));
  return scan.elements.map((element) => ({
    sourceId: `${element.type}/${element.id}`,
    tags: element.tags ?? {},
    geometry:
      element.type === 'node'
        ? { position: { lat: element.lat, lng: element.lon }, outline: null }
        : buildGeometry(listWays(element), nodes),
  }));
}
