import type { SuggestionReasons } from '@kinroam/domain/suggestions';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/Tag';
import { formatAgeBands } from '../../../format/ageBands';

/** Why a place is suggested, then what it lacks or may lack. */
export function ReasonTags({ reasons }: { reasons: SuggestionReasons }): ReactElement {
  const { t } = useTranslation();
  const { suitedAgeBands, unsuitedAgeBands, metNeeds, unmetNeeds, unknownNeeds, matchedInterests } = reasons;
  return (
    <>
      {suitedAgeBands.length > 0 && (
        <Tag tone="positive" icon={Check} label={formatAgeBands(suitedAgeBands)} />
      )}
      {metNeeds.map((need) => (
        <Tag key={need} tone="positive" icon={Check} label={t(`vocabulary.amenities.${need}`)} />
      ))}
      {matchedInterests.map((interest) => (
        <Tag
          key={interest}
          tone="positive"
          icon={Heart}
          label={t('suggestions.reasons.interest', {
            interest: t(`vocabulary.interests.${interest}`).toLowerCase(),
          })}
        />
      ))}
      {unsuitedAgeBands.length > 0 && (
        <Tag
          tone="caution"
          icon={X}
          label={t('suggestions.reasons.unsuitedAges', {
            ages: formatAgeBands(unsuitedAgeBands).toLowerCase(),
          })}
        />
      )}
      {unmetNeeds.map((need) => (
        <Tag
          key={need}
          tone="caution"
          icon={X}
          label={t('suggestions.reasons.unmetNeed', { need: t(`vocabulary.amenities.${need}`) })}
        />
      ))}
      {unknownNeeds.map((need) => (
        <Tag
          key={need}
          icon={CircleQuestionMark}
          label={t('suggestions.reasons.unknownNeed', { need: t(`vocabulary.amenities.${need}`) })}
        />
      ))}
    </>
  );
}
