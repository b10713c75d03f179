import { REVIEW_SCORES } from '@kinroam/domain/reviews';
import Star from 'lucide-react-native/icons/star';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { playHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { InlineIcon } from '../../components/InlineIcon';
import { Touchable } from '../../components/Touchable';

function getStarProps(isLit: boolean): ComponentProps<typeof Icon> {
  return { icon: Star, tone: isLit ? 'star' : 'outline', isFilled: isLit };
}

export function StarRating({ score }: { score: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('reviews.starCount', { count: score })} style={styles.rating}>
      {REVIEW_SCORES.map((value) => (
        <InlineIcon key={value} {...getStarProps(value <= score)} size={16} />
      ))}
    </View>
  );
}

interface StarInputProps {
  label: string;
  /** 0 while nothing is chosen. */
  score: number;
  starSize: number;
  onChange(score: number): void;
}

export function StarInput({ label, score, starSize, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.input}>
      {REVIEW_SCORES.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={`${label}, ${t('reviews.starCount', { count: value })}`}
          aria-checked={value === score}
          onPress={() => {
            playHaptic('selection');
            onChange(value);
          }}
          style={styles.target}
        >
          <Icon {...getStarProps(value <= score)} size={starSize} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing, touchTarget }) => ({
  rating: { flexDirection: 'row', gap: 2 },
  input: { flexDirection: 'row' },
  target: {
    minWidth: touchTarget,
    minHeight: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
}));
