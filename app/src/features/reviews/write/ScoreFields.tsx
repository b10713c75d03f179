import { REVIEW_SCORES, SUB_SCORE_NAMES } from '@kinroam/domain/reviews';
import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListGroup } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { StarInput } from '../Stars';
import type { ReviewFormControl } from './useReviewDraft';

function ScoreError({ error }: { error: FieldError | undefined }): ReactNode {
  const { t } = useTranslation();
  if (error === undefined) return null;
  return (
    <Text role="alert" variant="caption" tone="danger">
      {t('reviews.form.scoreMissing')}
    </Text>
  );
}

function OverallScoreField({ control }: { control: ReviewFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'score' });
  const score = REVIEW_SCORES.find((value) => value === field.value);
  return (
    <View style={styles.overall}>
      <Text role="heading" variant="heading" isCentered>
        {t('reviews.form.overall')}
      </Text>
      <StarInput
        label={t('reviews.form.overallLabel')}
        score={field.value}
        starSize={40}
        onChange={field.onChange}
      />
      <Text variant="label" tone="secondary">
        {t(score === undefined ? 'reviews.form.scorePrompt' : `reviews.form.scoreWords.stars${score}`)}
      </Text>
      <ScoreError error={fieldState.error} />
    </View>
  );
}

function SubScoreField({
  control,
  name,
}: {
  control: ReviewFormControl;
  name: (typeof SUB_SCORE_NAMES)[number];
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { fontScale } = useWindowDimensions();
  const label = t(`places.score.${name}`);
  return (
    <View style={styles.subScore}>
      <View style={styles.row}>
        <Text variant="labelStrong" style={styles.label(fontScale)}>
          {label}
        </Text>
        <StarInput label={label} score={field.value} starSize={26} onChange={field.onChange} />
      </View>
      <ScoreError error={fieldState.error} />
    </View>
  );
}

export function ScoreFields({ control }: { control: ReviewFormControl }): ReactElement {
  return (
    <ListGroup>
      <OverallScoreField control={control} />
      {SUB_SCORE_NAMES.map((name) => (
        <SubScoreField key={name} control={control} name={name} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  overall: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  subScore: { paddingVertical: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginEnd: -spacing.sm },
  // One width for all three labels, so that their rows wrap together.
  label: (fontScale: number) => ({ flexGrow: 1, minWidth: 90 * fontScale }),
}));
