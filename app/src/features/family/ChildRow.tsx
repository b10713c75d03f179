import type { Child } from '@kinroam/domain/family';
import Baby from 'lucide-react-native/icons/baby';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../format/lists';

export function ChildRow({ child, onPress }: { child: Child; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const details = joinDetails([
    ...child.interests.map((interest) => t(`vocabulary.interests.${interest}`)),
    ...child.needs.map((need) => t(`vocabulary.amenities.${need}`)),
  ]);
  return (
    <ListRow
      icon={child.ageBand === '0-2' ? Baby : Smile}
      title={t('family.children.age', { ageBand: t(`vocabulary.ageBands.${child.ageBand}`) })}
      subtitle={details || t('family.children.noDetails')}
      onPress={onPress}
    />
  );
}
