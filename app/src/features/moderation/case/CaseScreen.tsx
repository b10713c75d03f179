import type { CaseDetail } from '@kinroam/domain/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useRouteParams } from '../../../navigation/routes';
import { RADII } from '../../../theme/tokens';
import { useCase } from '../moderationQueries';
import { listChoices } from './caseChoices';
import { HistorySection, ReportsSection } from './CaseSections';
import { CaseStateBanner } from './CaseStateBanner';
import { DecisionBar } from './DecisionBar';
import { EvidenceCard } from './EvidenceCard';
import { PlaceEvidence } from './PlaceEvidence';

function CaseContent({ detail }: { detail: CaseDetail }): ReactElement {
  return (
    <>
      <CaseStateBanner detail={detail} />
      {detail.target.type === 'place' ? <PlaceEvidence detail={detail} /> : <EvidenceCard detail={detail} />}
      <ReportsSection detail={detail} />
      <HistorySection detail={detail} />
    </>
  );
}

function CaseSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={48} radius={RADII.control} />
      <Skeleton height={190} radius={RADII.card} />
      <Skeleton width="55%" height={24} />
      <Skeleton height={130} radius={RADII.card} />
    </SkeletonGroup>
  );
}

export function CaseScreen(): ReactElement {
  const { t } = useTranslation();
  const target = useRouteParams<'ModerationCase'>();
  const { data: detail, error, refetch } = useCase(target);

  return (
    <Screen
      title={t(`moderation.targets.${target.type}`)}
      footer={detail && listChoices(detail).length > 0 && <DecisionBar detail={detail} />}
    >
      {detail && <CaseContent detail={detail} />}
      {!detail && (error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <CaseSkeleton />)}
    </Screen>
  );
}
