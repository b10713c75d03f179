import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatScore } from '../format/numbers';
import { Text } from './Text';

const MAX_SCORE = 5;

export function ScoreBar({ label, score }: { label: string; score: number }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const scoreText = formatScore(score);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.score.outOfFive', { label, score: scoreText })}
      style={styles.row}
    >
      <Text variant="label" style={styles.label(fontScale)}>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={styles.bar(score / MAX_SCORE)} />
      </View>
      <Text variant="labelStrong">{scoreText}</Text>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: (fontScale: number) => ({ width: 80 * fontScale }),
  track: { flex: 1, height: 6, flexDirection: 'row', borderRadius: radii.full, backgroundColor: colors.fill },
  bar: (fraction: number) => ({
    width: `${fraction * 100}%`,
    borderRadius: radii.full,
    backgroundColor: colors.foreground,
  }),
}));
