import type { Dependencies } from '@kinroam/functions/core/dependencies';

export async function seedReports(
  _dependencies: Dependencies,
  _placeDataDirectory: string | null,
): Promise<void> {}
