import {
  listFamilyAgeBands,
  listFamilyInterests,
  listFamilyNeeds,
  listSuitedChildren,
  type FamilyProfile,
} from '@kinroam/domain/family';
import type { AgeBand, Amenity, PlaceDetail } from '@kinroam/domain/places';
import { t } from 'i18next';
import Heart from 'lucide-react-native/icons/heart';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement, ReactNode } from 'react';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';
import { formatAgeBands } from '../../format/ageBands';
import { joinDetails } from '../../format/lists';
import { useAccess } from '../auth/useAccess';
import { useGatedAction } from '../auth/useGatedAction';
import { AmenityRow, AmenityStateIcon } from '../places/AmenityRow';
import { useFamily } from './useFamily';

function formatSuitedCount(suitedCount: number, childCount: number): string {
  if (suitedCount < childCount) return t('family.fit.suitsSome', { suitedCount, childCount });
  return childCount === 2 ? t('family.fit.suitsBoth') : t('family.fit.suitsAll', { count: childCount });
}

function AgeFitRow({ family, ageBands }: { family: FamilyProfile; ageBands: AgeBand[] }): ReactElement {
  const suitedChildren = listSuitedChildren(family, ageBands);
  if (suitedChildren.length === 0) {
    const title = t('family.fit.suitsNone', { ages: formatAgeBands(ageBands).toLowerCase() });
    return <ListRow icon={Smile} title={title} subtitle={t('family.fit.suitsNoneDetail')} />;
  }
  const ages = formatAgeBands(listFamilyAgeBands({ children: suitedChildren })).toLowerCase();
  return (
    <ListRow
      icon={Smile}
      title={t('family.fit.suits', { ages })}
      subtitle={formatSuitedCount(suitedChildren.length, family.children.length)}
      trailing={<AmenityStateIcon state="yes" />}
    />
  );
}

interface FamilyFitSectionProps {
  place: PlaceDetail;
  renderAmenityAction?(amenity: Amenity): ReactNode;
}

function FamilyFitList({
  family,
  place,
  renderAmenityAction,
}: FamilyFitSectionProps & { family: FamilyProfile }): ReactElement {
  const needs: Amenity[] = listFamilyNeeds(family);
  const sharedInterests = listFamilyInterests(family).filter((interest) =>
    place.interests.includes(interest),
  );
  return (
    <ListGroup>
      {place.ageBands.length > 0 && <AgeFitRow family={family} ageBands={place.ageBands} />}
      {sharedInterests.length > 0 && (
        <ListRow
          icon={Heart}
          title={joinDetails(sharedInterests.map((interest) => t(`vocabulary.interests.${interest}`)))}
          subtitle={t('family.fit.interestsDetail')}
          trailing={<AmenityStateIcon state="yes" />}
        />
      )}
      {place.amenityEvidence
        .filter(({ amenity }) => needs.includes(amenity))
        .map((evidence) => (
          <AmenityRow
            key={evidence.amenity}
            evidence={evidence}
            action={renderAmenityAction?.(evidence.amenity)}
          />
        ))}
    </ListGroup>
  );
}

function FamilyFitInvitation(): ReactElement {
  // Finishing onboarding replaces this row with the answer, so there is no action to resume.
  const startOnboarding = useGatedAction('reader', t('family.fit.purpose'), () => undefined);
  return (
    <ListGroup>
      <ListRow
        icon={Smile}
        title={t('family.fit.invitationTitle')}
        subtitle={t('family.fit.invitationDetail')}
        onPress={startOnboarding}
      />
    </ListGroup>
  );
}

export function FamilyFitSection(props: FamilyFitSectionProps): ReactNode {
  const { family } = useFamily();
  const { needsOnboarding } = useAccess('reader');
  const content = needsOnboarding ? (
    <FamilyFitInvitation />
  ) : (
    family && <FamilyFitList {...props} family={family} />
  );
  return content && <Section title={t('family.fit.title')}>{content}</Section>;
}
