import type { Amenity, PlaceDetail } from '@kinroam/domain/places';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListRow';
import { Section } from '../../../components/SectionHeader';
import { AmenityRow } from '../AmenityRow';

const MIN_COLLAPSED_ROW_COUNT = 3;
const STATE_ORDER = ['yes', 'disputed', 'no', 'unknown'] as const;

interface AmenitiesSectionProps {
  place: PlaceDetail;
  renderAmenityAction(amenity: Amenity): ReactNode;
}

/** Lists the amenities with evidence first, and most of the unknown ones only on request. */
export function AmenitiesSection({ place, renderAmenityAction }: AmenitiesSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const allEvidence = STATE_ORDER.flatMap((state) =>
    place.amenityEvidence.filter((evidence) => evidence.state === state),
  );
  const collapsedEvidence = allEvidence.filter(
    ({ state }, index) => state !== 'unknown' || index < MIN_COLLAPSED_ROW_COUNT,
  );
  const toggleLabel = isExpanded
    ? t('places.detail.showFewerAmenities')
    : t('places.detail.showAllAmenities', { count: allEvidence.length });

  return (
    <Section
      title={t('places.detail.amenities')}
      action={
        collapsedEvidence.length < allEvidence.length && (
          <Button variant="quiet" label={toggleLabel} onPress={() => setIsExpanded(!isExpanded)} />
        )
      }
    >
      <ListGroup>
        {(isExpanded ? allEvidence : collapsedEvidence).map((evidence) => (
          <AmenityRow
            key={evidence.amenity}
            evidence={evidence}
            action={renderAmenityAction(evidence.amenity)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
