import type { Category } from '@kinroam/domain/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../components/Text';
import { joinDetails } from '../../format/lists';

/** "Playground · 8 min walk", in the category's colour. */
export function CategoryLabel({ category, detail }: { category: Category; detail?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="captionStrong" style={styles.label(category)}>
      {joinDetails([t(`vocabulary.categories.${category}`), detail])}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  label: (category: Category) => ({ flexShrink: 1, color: theme.categoryTextColors[category] }),
}));
