import type { PlaceDetail, PlaceSnapshot } from '@kinroam/domain/places';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/SectionHeader';
import { Tag, TagList } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { INTEREST_ICONS } from '../../../components/vocabularyIcons';
import { formatAgeBands } from '../../../format/ageBands';

interface AboutSectionProps {
  place: PlaceSnapshot & Partial<Pick<PlaceDetail, 'description'>>;
}

export function AboutSection({ place: { description, ageBands, interests } }: AboutSectionProps): ReactNode {
  const { t } = useTranslation();
  if (!description && ageBands.length === 0 && interests.length === 0) return null;
  return (
    <Section title={t('places.detail.about')}>
      {description ? <Text>{description}</Text> : null}
      <TagList>
        {ageBands.length > 0 && <Tag icon={Smile} label={formatAgeBands(ageBands)} />}
        {interests.map((interest) => (
          <Tag key={interest} icon={INTEREST_ICONS[interest]} label={t(`vocabulary.interests.${interest}`)} />
        ))}
      </TagList>
    </Section>
  );
}
