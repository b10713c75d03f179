import { AMENITIES, NEEDS, type Amenity } from '@kinroam/domain/places';
import { AMENITY_ANSWERS, type AmenityAnswer, type AmenityAnswers } from '@kinroam/domain/reviews';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListRow';
import { Section } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { AMENITY_ICONS } from '../../../components/vocabularyIcons';
import type { ReviewFormControl } from './useReviewDraft';

interface AmenityQuestionProps {
  amenity: Amenity;
  answer: AmenityAnswer;
  onChange(answer: AmenityAnswer): void;
}

function AmenityQuestion({ amenity, answer, onChange }: AmenityQuestionProps): ReactElement {
  const { t } = useTranslation();
  const question = t(`reviews.vote.questions.${amenity}`);
  return (
    <View style={styles.question}>
      <View style={styles.heading}>
        <Icon icon={AMENITY_ICONS[amenity]} />
        <Text variant="labelStrong" style={styles.text}>
          {question}
        </Text>
      </View>
      <SegmentedControl
        label={question}
        options={AMENITY_ANSWERS}
        value={answer}
        onChange={onChange}
        getLabel={(value) => t(`reviews.vote.answers.${value}`)}
      />
    </View>
  );
}

interface AmenityFieldsProps {
  control: ReviewFormControl;
  /** What the member has told us about this place before. */
  earlierAnswers: AmenityAnswers;
}

export function AmenityFields({ control, earlierAnswers }: AmenityFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'amenityAnswers' });
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section title={t('reviews.form.amenities')}>
      <Text variant="label" tone="secondary">
        {t('reviews.form.amenitiesHint')}
      </Text>
      <ListGroup>
        {(isExpanded ? AMENITIES : NEEDS).map((amenity) => (
          <AmenityQuestion
            key={amenity}
            amenity={amenity}
            answer={field.value[amenity] ?? earlierAnswers[amenity] ?? 'unsure'}
            onChange={(answer) => field.onChange({ ...field.value, [amenity]: answer })}
          />
        ))}
        {!isExpanded && (
          <Button
            variant="quiet"
            label={t('reviews.form.moreAmenities')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  question: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
}));
