import type { Category } from '@kinroam/domain/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../components/Text';
import { useScaledLineCount } from '../../components/useIsLargeText';
import { joinDetails } from '../../format/lists';

/** "Playground · 8 min walk", in the category's colour. */
export function CategoryLabel({ category, detail }: { category: Category; detail?: string }): ReactElement {
  const { t } = useTranslation();
  const lineCount = useScaledLineCount(2);
  return (
    <Text variant="captionStrong" numberOfLines={lineCount} style={styles.label(category)}>
      {joinDetails([t(`vocabulary.categories.${category}`), detail])}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  label: (category: Category) => ({ flexShrink: 1, color: theme.categoryTextColors[category] }),
}));
