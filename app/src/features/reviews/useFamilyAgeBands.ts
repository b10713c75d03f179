import { listFamilyAgeBands } from '@kinroam/domain/family';
import type { AgeBand } from '@kinroam/domain/places';
import { useAccess } from '../auth/useAccess';
import { useFamily } from '../family/useFamily';

/** Empty for anybody whom the server does not show ages to. */
export function useFamilyAgeBands(): AgeBand[] {
  const { family } = useFamily();
  return useAccess('reader').isAllowed && family !== null ? listFamilyAgeBands(family) : [];
}
