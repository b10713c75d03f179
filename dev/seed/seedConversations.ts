import type { Dependencies } from '@kinroam/functions/core/dependencies';

export async function seedConversations(
  _dependencies: Dependencies,
  _placeDataDirectory: string | null,
): Promise<void> {}
