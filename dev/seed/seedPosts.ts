import type { Dependencies } from '@kinroam/functions/core/dependencies';

export async function seedPosts(
  _dependencies: Dependencies,
  _placeDataDirectory: string | null,
): Promise<void> {}
