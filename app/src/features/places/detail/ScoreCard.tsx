import { MIN_REVIEW_COUNT_FOR_SCORE, type PlaceDetail } from '@kinroam/domain/places';
import { SUB_SCORE_NAMES } from '@kinroam/domain/reviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../../components/Card';
import { ScoreBar } from '../../../components/ScoreBar';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { formatScore } from '../../../format/numbers';

export function ScoreCard({
  place: { score, subScores, reviewCount },
}: {
  place: PlaceDetail;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View role="group" aria-label={t('common.score.familyScore')}>
      <Card style={!isLargeText && styles.row}>
        <View style={styles.score}>
          <Text variant={score === null ? 'title' : 'display'}>
            {score === null ? t('common.score.new') : formatScore(score)}
          </Text>
          <Text variant="caption" tone="secondary">
            {reviewCount === 0
              ? t('places.score.noReviews')
              : t('common.score.reviewCount', { count: reviewCount })}
          </Text>
        </View>
        <View style={[styles.details, !isLargeText && styles.inlineDetails]}>
          {subScores === null ? (
            <Text variant="label" tone="secondary">
              {t('places.score.threshold', { count: MIN_REVIEW_COUNT_FOR_SCORE })}
            </Text>
          ) : (
            SUB_SCORE_NAMES.map((name) => (
              <ScoreBar key={name} label={t(`places.score.${name}`)} score={subScores[name]} />
            ))
          )}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  score: { alignItems: 'center' },
  details: { gap: 6 },
  inlineDetails: { flex: 1 },
}));
