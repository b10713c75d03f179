import type { Coordinates } from '@kinroam/domain/geo';

/** The coordinates of the nodes of some ways, in typed arrays because a Map holds at most 2^24 entries. */
export class NodeCoordinateStore {
  private readonly sortedIds: Float64Array;
  private readonly latitudes: Float64Array;
  private readonly longitudes: Float64Array;

  constructor(ways: number[][]) {
    const nodeCount = ways.reduce((count, nodeIds) => count + nodeIds.length, 0);
    this.sortedIds = new Float64Array(nodeCount);
    let offset = 0;
    for (const nodeIds of ways) {
      this.sortedIds.set(nodeIds, offset);
      offset += nodeIds.length;
    }
    this.sortedIds.sort();
    this.latitudes = new Float64Array(nodeCount).fill(NaN);
    this.longitudes = new Float64Array(nodeCount).fill(NaN);
  }

  /** Ignores a node that is in none of the ways. */
  setCoordinates(nodeId: number, lat: number, lng: number): void {
    const index = this.findIndex(nodeId);
    if (index === -1) return;
    this.latitudes[index] = lat;
    this.longitudes[index] = lng;
  }

  /** Null for a node that the extract cut off. */
  getCoordinates(nodeId: number): Coordinates | null {
    const index = this.findIndex(nodeId);
    const lat = this.latitudes[index] ?? NaN;
    return Number.isNaN(lat) ? null : { lat, lng: this.longitudes[index] ?? NaN };
  }

  private findIndex(nodeId: number): number {
    let low = 0;
    let high = this.sortedIds.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.sortedIds[middle] ?? Infinity) < nodeId) low = middle + 1;
      else high = middle;
    }
    return this.sortedIds[low] === nodeId ? low : -1;
  }
}
