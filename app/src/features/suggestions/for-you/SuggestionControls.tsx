import type { Coordinates } from '@kinroam/domain/geo';
import {
  SUGGESTED_CATEGORIES,
  suggestionModeSchema,
  type CategorySelection,
} from '@kinroam/domain/suggestions';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { InlineIcon } from '../../../components/InlineIcon';
import { ScrollingChips } from '../../../components/ScrollingChips';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useScaledLineCount } from '../../../components/useIsLargeText';
import { CATEGORY_ICONS } from '../../../components/vocabularyIcons';
import { useNearestCity } from '../../search/useNearestCity';
import { useSuggestionSettings } from './useSuggestionSettings';

interface SuggestionControlsProps {
  position: Coordinates | null;
  selection: CategorySelection;
  onSelectionChange(selection: CategorySelection): void;
  onChooseDestination(): void;
}

function useOriginLabel(position: Coordinates | null): string {
  const { t } = useTranslation();
  const { destination } = useSuggestionSettings();
  const city = useNearestCity(destination ? null : position);
  if (destination) return t('suggestions.origin.near', { name: destination.name });
  return city ? t('suggestions.origin.nearYouIn', { name: city.name }) : t('suggestions.origin.nearYou');
}

export function SuggestionControls(props: SuggestionControlsProps): ReactElement {
  const { position, selection, onSelectionChange, onChooseDestination } = props;
  const { t } = useTranslation();
  const { mode, updateSettings } = useSuggestionSettings();
  const originLabel = useOriginLabel(position);
  const originLineCount = useScaledLineCount(1);
  const options = [
    ...(['outings', 'all'] as const).map((value) => ({ value, label: t(`suggestions.selections.${value}`) })),
    ...SUGGESTED_CATEGORIES.map((value) => ({
      value,
      label: t(`vocabulary.categories.${value}`),
      icon: CATEGORY_ICONS[value],
    })),
  ];
  return (
    <View style={styles.controls}>
      <Touchable
        aria-label={t('suggestions.origin.change', { origin: originLabel })}
        onPress={() => onChooseDestination()}
        style={styles.origin}
      >
        <InlineIcon icon={MapPin} size={16} tone="secondary" />
        <Text tone="secondary" numberOfLines={originLineCount} style={styles.originLabel}>
          {originLabel}
        </Text>
        <InlineIcon icon={ChevronDown} size={16} tone="secondary" />
      </Touchable>
      <SegmentedControl
        label={t('suggestions.modeLabel')}
        options={suggestionModeSchema.options}
        value={mode}
        onChange={(nextMode) => updateSettings({ mode: nextMode })}
        getLabel={(option) => t(`suggestions.modes.${option}`)}
      />
      <ScrollingChips
        role="radiogroup"
        label={t('suggestions.categoryLabel')}
        chips={options.map(({ value, ...chipProps }) => ({
          ...chipProps,
          isSelected: value === selection,
          onPress: () => onSelectionChange(value),
        }))}
        style={styles.chips}
      />
    </View>
  );
}

const styles = StyleSheet.create(({ spacing, touchTarget }) => ({
  controls: {
    gap: spacing.xs,
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  origin: {
    minHeight: touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
  },
  originLabel: { flexShrink: 1, minWidth: 0 },
  chips: { marginHorizontal: -spacing.lg },
}));
