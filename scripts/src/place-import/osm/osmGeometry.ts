import type { Coordinates } from '@kinroam/domain/geo';
import { createOutline, findInteriorPoint, type Outline } from '../outline';
import type { NodeCoordinateStore } from './nodeCoordinateStore';

export interface OsmGeometry {
  position: Coordinates;
  /** Null for a node, an open way, or an area that the extract cut. */
  outline: Outline | null;
}

/** Ways form closed rings when each end node is shared by an even number of ends. */
function formsClosedRings(ways: number[][]): boolean {
  const unmatchedEnds = new Set<number | undefined>();
  for (const nodeId of ways.flatMap((nodeIds) => [nodeIds.at(0), nodeIds.at(-1)])) {
    if (!unmatchedEnds.delete(nodeId)) unmatchedEnds.add(nodeId);
  }
  return unmatchedEnds.size === 0;
}

/** `ways` lists the node ids of one way, or of each member of a relation. Null when no node is known. */
export function buildGeometry(ways: number[][], nodes: NodeCoordinateStore): OsmGeometry | null {
  const lines = ways.map((nodeIds) =>
    nodeIds.map((nodeId) => nodes.getCoordinates(nodeId)).filter((vertex) => vertex !== null),
  );
  const firstLine = lines.find((line) => line.length > 0) ?? [];
  const middleVertex = firstLine[Math.floor(firstLine.length / 2)];
  if (middleVertex === undefined) return null;

  const hasAllNodes = lines.every((line, index) => line.length === ways[index]?.length);
  if (!hasAllNodes || !formsClosedRings(ways)) return { position: middleVertex, outline: null };
  const outline = createOutline(lines);
  return { position: findInteriorPoint(outline) ?? middleVertex, outline };
}
