import {
  AGE_BANDS,
  INTERESTS,
  NEEDS,
  type AgeBand,
  type Interest,
  type Need,
  type PlaceFilters,
} from '../places';
import type { Child, FamilyProfile } from './familyProfile';

type Family = Pick<FamilyProfile, 'children'>;

// Each list is the union over the children, in vocabulary order.

export function listFamilyAgeBands({ children }: Family): AgeBand[] {
  return AGE_BANDS.filter((ageBand) => children.some((child) => child.ageBand === ageBand));
}

export function listFamilyNeeds({ children }: Family): Need[] {
  return NEEDS.filter((need) => children.some((child) => child.needs.includes(need)));
}

export function listFamilyInterests({ children }: Family): Interest[] {
  return INTERESTS.filter((interest) => children.some((child) => child.interests.includes(interest)));
}

export function listSuitedChildren({ children }: Family, placeAgeBands: AgeBand[]): Child[] {
  return children.filter((child) => placeAgeBands.includes(child.ageBand));
}

/** "Use my family": replaces the age bands, needs and interests of `filters` and keeps the rest. */
export function applyFamilyToFilters(filters: PlaceFilters, family: Family): PlaceFilters {
  return {
    ...filters,
    ageBands: listFamilyAgeBands(family),
    needs: listFamilyNeeds(family),
    interests: listFamilyInterests(family),
  };
}
