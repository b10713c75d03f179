import { AGE_BANDS, type PlaceFilters } from '@kinroam/domain/places';
import Users from 'lucide-react-native/icons/users';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../../components/Chip';
import { listFilterOptions, listSelectedOptions } from './filterOptions';
import type { PlaceFiltersState } from './usePlaceFilters';

/** The options that the bar offers while they are off. The sheet has all of them. */
const SUGGESTED_OPTION_IDS = [
  'isOpenNow',
  'playground',
  'isIndoor',
  'isFree',
  'stroller_friendly',
  'changing_table',
  'minScore',
  'park',
  'museum',
  'restaurant',
  ...AGE_BANDS,
];

/** The selected filters, then the most used ones. */
export function FilterBar({ filters, familyFilters, setFilters }: PlaceFiltersState): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const unselectedOptions = listFilterOptions(filters).filter(({ isSelected }) => !isSelected);
  const suggestedOptions = SUGGESTED_OPTION_IDS.flatMap(
    (optionId) => unselectedOptions.find(({ id }) => id === optionId) ?? [],
  );
  const selectedOptions = listSelectedOptions(filters);

  function changeFilters(nextFilters: PlaceFilters): void {
    setFilters(nextFilters);
    scrollViewRef.current?.scrollTo({ x: 0 });
  }

  return (
    <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false} style={styles.bar}>
      <View style={styles.chips}>
        {familyFilters && selectedOptions.length === 0 && (
          <Chip
            icon={Users}
            label={t('map.filters.useFamily')}
            onPress={() => changeFilters(familyFilters)}
          />
        )}
        {[...selectedOptions, ...suggestedOptions].map(({ id, label, icon, isSelected, toggledFilters }) => (
          <Chip
            key={id}
            label={label}
            icon={icon}
            isSelected={isSelected}
            onPress={() => changeFilters(toggledFilters)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
