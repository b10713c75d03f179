import {
  AGE_BANDS,
  CATEGORIES,
  EMPTY_FILTERS,
  INTERESTS,
  listActiveFilterGroups,
  NEEDS,
} from '@kinroam/domain/places';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { AMENITY_ICONS, CATEGORY_ICONS, INTEREST_ICONS } from '../../../components/vocabularyIcons';
import { formatPlaceCount } from '../formatPlaceCount';
import { listFlagOptions } from './filterOptions';
import type { PlaceFiltersState } from './usePlaceFilters';

const MIN_SCORE_OPTIONS = [null, 3, 3.5, 4, 4.5];

interface FiltersSheetProps extends PlaceFiltersState {
  isOpen: boolean;
  /** The matching places in view. Null while that is unknown. */
  placeCount: number | null;
  onClose(): void;
}

function MinScoreField({ filters, setFilters }: PlaceFiltersState): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Text variant="labelStrong">{t('map.filters.minScore')}</Text>
      <SegmentedControl
        label={t('map.filters.minScore')}
        options={MIN_SCORE_OPTIONS}
        value={filters.minScore}
        onChange={(minScore) => setFilters({ ...filters, minScore })}
        getLabel={(score) =>
          score === null ? t('map.filters.anyScore') : t('map.filters.scoreOption', { score })
        }
      />
      <Text variant="caption" tone="secondary">
        {t('map.filters.scoreHint')}
      </Text>
    </View>
  );
}

/** Each change applies at once, so closing the sheet in any way keeps it. */
export function FiltersSheet({
  isOpen,
  placeCount,
  onClose,
  ...filtersState
}: FiltersSheetProps): ReactElement {
  const { t } = useTranslation();
  const { filters, familyFilters, setFilters } = filtersState;

  function getSubmitLabel(): string {
    if (placeCount === null) return t('map.filters.showResults');
    if (placeCount === 0) return t('map.filters.noMatches');
    return t('map.filters.showPlaces', { places: formatPlaceCount(placeCount) });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('map.filters.title')}
      headerAction={
        <Button
          variant="quiet"
          label={t('map.filters.clearAll')}
          isDisabled={listActiveFilterGroups(filters).length === 0}
          onPress={() => setFilters(EMPTY_FILTERS)}
        />
      }
      footer={<Button label={getSubmitLabel()} onPress={onClose} />}
    >
      {familyFilters && (
        <Button
          variant="secondary"
          icon={Users}
          label={t('map.filters.useFamily')}
          onPress={() => setFilters(familyFilters)}
        />
      )}
      <View style={styles.flags}>
        {listFlagOptions(filters).map(({ id, label, icon, isSelected, toggledFilters }) => (
          <Chip
            key={id}
            label={label}
            icon={icon}
            isSelected={isSelected}
            onPress={() => setFilters(toggledFilters)}
          />
        ))}
      </View>
      <ChipGroup
        label={t('map.filters.categories')}
        options={CATEGORIES}
        icons={CATEGORY_ICONS}
        selectedValues={filters.categories}
        onChange={(categories) => setFilters({ ...filters, categories })}
        getLabel={(category) => t(`vocabulary.categories.${category}`)}
      />
      <ChipGroup
        label={t('map.filters.ageBands')}
        options={AGE_BANDS}
        selectedValues={filters.ageBands}
        onChange={(ageBands) => setFilters({ ...filters, ageBands })}
        getLabel={(ageBand) => t(`vocabulary.ageBands.${ageBand}`)}
      />
      <ChipGroup
        label={t('map.filters.needs')}
        options={NEEDS}
        icons={AMENITY_ICONS}
        selectedValues={filters.needs}
        onChange={(needs) => setFilters({ ...filters, needs })}
        getLabel={(need) => t(`vocabulary.amenities.${need}`)}
      />
      <MinScoreField {...filtersState} />
      <ChipGroup
        label={t('map.filters.interests')}
        options={INTERESTS}
        icons={INTEREST_ICONS}
        selectedValues={filters.interests}
        onChange={(interests) => setFilters({ ...filters, interests })}
        getLabel={(interest) => t(`vocabulary.interests.${interest}`)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  flags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  field: { gap: spacing.sm },
}));
