import type { Dependencies } from '@kinroam/functions/core/dependencies';

export async function seedMembers(_dependencies: Dependencies): Promise<void> {}

export function formatTestLogins(): string {
  return '';
}
