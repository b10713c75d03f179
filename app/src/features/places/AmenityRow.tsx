import type { AmenityEvidence } from '@kinroam/domain/places';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineIcon } from '../../components/InlineIcon';
import { ListRow } from '../../components/ListRow';
import { AMENITY_ICONS } from '../../components/vocabularyIcons';
import { formatAmenityEvidence } from './formatAmenityEvidence';

const STATE_ICONS = {
  yes: { icon: CircleCheck, tone: 'positive' },
  no: { icon: CircleX, tone: 'danger' },
  disputed: { icon: TriangleAlert, tone: 'caution' },
} as const;

export function AmenityStateIcon({ state }: Pick<AmenityEvidence, 'state'>): ReactNode {
  const { t } = useTranslation();
  if (state === 'unknown') return null;
  return (
    <View accessible role="img" aria-label={t(`places.evidence.states.${state}`)}>
      <InlineIcon {...STATE_ICONS[state]} size={22} />
    </View>
  );
}

/** An amenity with its evidence, for a `ListGroup`. */
export function AmenityRow({
  evidence,
  action,
}: {
  evidence: AmenityEvidence;
  action?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={AMENITY_ICONS[evidence.amenity]}
      title={t(`vocabulary.amenities.${evidence.amenity}`)}
      subtitle={formatAmenityEvidence(evidence)}
      action={action}
      trailing={<AmenityStateIcon state={evidence.state} />}
    />
  );
}
