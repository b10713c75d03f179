import type { PermissionResponse } from 'expo';

/** After `denied`, only the system settings can grant the permission. */
export type Permission = 'granted' | 'undetermined' | 'denied';

export function toPermission({ granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
