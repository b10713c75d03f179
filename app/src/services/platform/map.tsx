export type MapService = object;

export function createMapService(_mapPageAssetId: number): MapService {
  return {};
}
