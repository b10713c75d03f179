import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from './Button';
import { Text } from './Text';

const COLLAPSED_LINE_COUNT = 6;
/** A text beyond this length does not fit in the collapsed lines on any phone. */
const MAX_UNCOLLAPSED_LENGTH = 400;

/** In a recycled list row, give it the item's id as its `key`. */
export function ExpandableText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  if (!isLong || isExpanded) return <Text>{text}</Text>;
  return (
    <View style={styles.collapsedText}>
      <Text numberOfLines={COLLAPSED_LINE_COUNT}>{text}</Text>
      <Button variant="quiet" label={t('common.readMore')} onPress={() => setIsExpanded(true)} />
    </View>
  );
}

const styles = StyleSheet.create({ collapsedText: { alignItems: 'flex-start' } });
