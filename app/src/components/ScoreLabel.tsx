import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatNumber, formatScore } from '../format/numbers';
import { InlineIcon } from './InlineIcon';
import { Tag } from './Tag';
import { Text } from './Text';

interface ScoreLabelProps {
  /** Null is shown as "New". */
  score: number | null;
  reviewCount?: number;
}

export function ScoreLabel({ score, reviewCount }: ScoreLabelProps): ReactElement {
  const { t } = useTranslation();
  if (score === null) return <Tag label={t('common.score.new')} />;

  const scoreText = t('common.score.outOfFive', {
    label: t('common.score.familyScore'),
    score: formatScore(score),
  });
  const label = reviewCount
    ? `${scoreText}, ${t('common.score.reviewCount', { count: reviewCount })}`
    : scoreText;
  return (
    <View accessible role="img" aria-label={label} style={styles.label}>
      <InlineIcon icon={Star} size={14} tone="star" isFilled />
      <Text variant="labelStrong">{formatScore(score)}</Text>
      {reviewCount ? <Text variant="label" tone="secondary">{`(${formatNumber(reviewCount)})`}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  label: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs },
}));
