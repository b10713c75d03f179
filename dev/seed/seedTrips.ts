import type { Dependencies } from '@kinroam/functions/core/dependencies';

export async function seedTrips(_dependencies: Dependencies): Promise<void> {}
