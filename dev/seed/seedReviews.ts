import type { Dependencies } from '@kinroam/functions/core/dependencies';

export async function seedReviews(
  _dependencies: Dependencies,
  _placeDataDirectory: string | null,
): Promise<void> {}
