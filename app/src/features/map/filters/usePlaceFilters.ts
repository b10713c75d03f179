import { applyFamilyToFilters } from '@kinroam/domain/family';
import { EMPTY_FILTERS, placeFiltersSchema, type PlaceFilters } from '@kinroam/domain/places';
import { useMutation } from '@tanstack/react-query';
import { showErrorNotice } from '../../../components/Notice';
import { useStoredState, type StoredStateDefinition } from '../../../services/storedState';
import { useFamily, useUpdateFamily } from '../../family/useFamily';

/** Null until the user changes a filter on this device. */
const FILTERS_STATE: StoredStateDefinition<PlaceFilters | null> = {
  name: 'placeFilters',
  schema: placeFiltersSchema,
  defaultValue: null,
  scope: 'user',
};

export interface PlaceFiltersState {
  filters: PlaceFilters;
  isLoaded: boolean;
  /** The filters after "Use my family". Null for a guest and before Family setup. */
  familyFilters: PlaceFilters | null;
  setFilters(filters: PlaceFilters): void;
}

/** The device's copy is authoritative. The copy in the family profile seeds a new device or a new sign-in. */
export function usePlaceFilters(): PlaceFiltersState {
  const { value, isLoaded, setValue } = useStoredState(FILTERS_STATE);
  const { family } = useFamily();
  // The scope runs the writes in order. One that fails is superseded by the next change.
  const { mutate: updateFamily } = useMutation({
    mutationFn: useUpdateFamily(),
    scope: { id: 'savedFilters' },
  });

  const filters = value ?? family?.savedFilters ?? EMPTY_FILTERS;
  const familyFilters = family?.children.length ? applyFamilyToFilters(filters, family) : null;

  function setFilters(nextFilters: PlaceFilters): void {
    setValue(nextFilters).catch(showErrorNotice);
    if (family) updateFamily({ savedFilters: nextFilters });
  }

  return { filters, isLoaded, familyFilters, setFilters };
}
