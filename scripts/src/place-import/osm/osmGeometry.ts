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
  const lines = ways.map((nodeIds) => nodeIds.flatMap((nodeId) => nodes.getCoordinates(nodeId) ?? []));
  const vertices = lines.flat();
  const middleVertex = vertices[Math.floor(vertices.length / 2)];
  if (middleVertex === undefined) return null;

  const isComplete = vertices.length === ways.flat().length && formsClosedRings(ways);
  if (!isComplete) return { position: middleVertex, outline: null };
  const outline = createOutline(lines);
  return { position: findInteriorPoint(outline) ?? middleVertex, outline };
}
