import {
  AGE_BANDS,
  CATEGORIES,
  INTERESTS,
  NEEDS,
  type FilterGroup,
  type PlaceFilters,
} from '@kinroam/domain/places';
import { t } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import type { IconComponent } from '../../../components/Icon';
import { AMENITY_ICONS, CATEGORY_ICONS, INTEREST_ICONS } from '../../../components/vocabularyIcons';
import { formatAgeBands } from '../../../format/ageBands';

const DEFAULT_MIN_SCORE = 4;

/** One thing that a chip turns on or off. */
export interface FilterOption {
  /** The vocabulary value, or the group's name for a group that holds no list. */
  id: string;
  group: FilterGroup;
  label: string;
  icon?: IconComponent;
  isSelected: boolean;
  toggledFilters: PlaceFilters;
}

type ListGroup = 'categories' | 'ageBands' | 'needs' | 'interests';

function listGroupOptions<Group extends ListGroup>(
  filters: PlaceFilters,
  group: Group,
  values: readonly PlaceFilters[Group][number][],
  describeValue: (value: PlaceFilters[Group][number]) => Pick<FilterOption, 'label' | 'icon'>,
): FilterOption[] {
  const selectedValues: readonly string[] = filters[group];
  return values.map((value) => ({
    id: value,
    group,
    ...describeValue(value),
    isSelected: selectedValues.includes(value),
    toggledFilters: {
      ...filters,
      [group]: values.filter((other) => selectedValues.includes(other) !== (other === value)),
    },
  }));
}

export function listFlagOptions(filters: PlaceFilters): FilterOption[] {
  const flags = [
    { group: 'isOpenNow', label: t('map.filters.openNow'), icon: Clock },
    { group: 'isIndoor', label: t('vocabulary.amenities.indoor'), icon: AMENITY_ICONS.indoor },
    { group: 'isFree', label: t('vocabulary.amenities.free_entry'), icon: AMENITY_ICONS.free_entry },
  ] as const;
  return flags.map((flag) => ({
    ...flag,
    id: flag.group,
    isSelected: filters[flag.group],
    toggledFilters: { ...filters, [flag.group]: !filters[flag.group] },
  }));
}

function createScoreOption(filters: PlaceFilters): FilterOption {
  const isSelected = filters.minScore !== null;
  return {
    id: 'minScore',
    group: 'minScore',
    label: t('map.filters.scoreChip', { score: filters.minScore ?? DEFAULT_MIN_SCORE }),
    icon: Star,
    isSelected,
    toggledFilters: { ...filters, minScore: isSelected ? null : DEFAULT_MIN_SCORE },
  };
}

export function listFilterOptions(filters: PlaceFilters): FilterOption[] {
  return [
    ...listFlagOptions(filters),
    ...listGroupOptions(filters, 'categories', CATEGORIES, (category) => ({
      label: t(`vocabulary.categories.${category}`),
      icon: CATEGORY_ICONS[category],
    })),
    ...listGroupOptions(filters, 'ageBands', AGE_BANDS, (ageBand) => ({ label: formatAgeBands([ageBand]) })),
    ...listGroupOptions(filters, 'needs', NEEDS, (need) => ({
      label: t(`vocabulary.amenities.${need}`),
      icon: AMENITY_ICONS[need],
    })),
    ...listGroupOptions(filters, 'interests', INTERESTS, (interest) => ({
      label: t(`vocabulary.interests.${interest}`),
      icon: INTEREST_ICONS[interest],
    })),
    createScoreOption(filters),
  ];
}

export function listSelectedOptions(filters: PlaceFilters): FilterOption[] {
  return listFilterOptions(filters).filter(({ isSelected }) => isSelected);
}
