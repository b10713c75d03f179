import type { MapService } from '@kinroam/app/src/services/platform/map';

export function createBrowserMapService(_mapPageAssetId: number): MapService {
  return {};
}
