import type { Coordinates } from '@kinroam/domain/geo';
import type { SearchResult } from '@kinroam/domain/search';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useDebouncedValue } from '../../services/useDebouncedValue';
import { SearchPicker } from '../search/SearchPicker';
import { FilterBar } from './filters/FilterBar';
import { listSelectedOptions } from './filters/filterOptions';
import { FiltersSheet } from './filters/FiltersSheet';
import type { PlaceFiltersState } from './filters/usePlaceFilters';

/** A quicker response shows no spinner, so that panning does not make it blink. */
const SPINNER_DELAY_MS = 700;

interface MapHeaderProps {
  filtersState: PlaceFiltersState;
  placeCount: number | null;
  center: Coordinates | null;
  isFetching: boolean;
  onSearchResult(result: SearchResult): void;
  onLayout(event: LayoutChangeEvent): void;
}

/** The search bar and the filter chips, with the picker and the sheet that they open. */
export function MapHeader(props: MapHeaderProps): ReactElement {
  const { filtersState, placeCount, center, isFetching, onSearchResult, onLayout } = props;
  const { t } = useTranslation();
  const [openPanel, setOpenPanel] = useState<'search' | 'filters' | null>(null);
  const isSlow = useDebouncedValue(isFetching, SPINNER_DELAY_MS, false) && isFetching;
  const filterCount = listSelectedOptions(filtersState.filters).length;
  const isLargeText = useIsLargeText();
  const searchLabel = t('search.placeholder.all');
  const filtersLabel = t('map.filters.title');
  const closePanel = (): void => setOpenPanel(null);

  return (
    <View pointerEvents="box-none" style={styles.header} onLayout={onLayout}>
      <View style={styles.bar}>
        <Touchable
          aria-label={searchLabel}
          onPress={() => setOpenPanel('search')}
          style={styles.searchButton}
        >
          <View aria-hidden>{isSlow ? <Spinner /> : <Icon icon={Search} />}</View>
          <Text tone="secondary" numberOfLines={1} style={styles.placeholder}>
            {isLargeText ? t('map.searchTitle') : searchLabel}
          </Text>
        </Touchable>
        <Touchable
          aria-label={
            filterCount > 0
              ? t('common.labelWithCount', { label: filtersLabel, count: filterCount })
              : filtersLabel
          }
          onPress={() => setOpenPanel('filters')}
          style={styles.filtersButton}
        >
          <Icon icon={SlidersHorizontal} />
          {filterCount > 0 && <Badge count={filterCount} />}
        </Touchable>
      </View>
      <FilterBar {...filtersState} />

      <FiltersSheet
        {...filtersState}
        isOpen={openPanel === 'filters'}
        placeCount={placeCount}
        onClose={closePanel}
      />
      <SearchPicker
        isVisible={openPanel === 'search'}
        title={t('map.searchTitle')}
        scope="all"
        origin={center}
        onClose={closePanel}
        onSelect={(result) => {
          closePanel();
          onSearchResult(result);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii, floatingShadow }, runtime) => ({
  header: { gap: spacing.sm, paddingTop: runtime.insets.top + spacing.sm },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  searchButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
  },
  placeholder: { flex: 1 },
  filtersButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
