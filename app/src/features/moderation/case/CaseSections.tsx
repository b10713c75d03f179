import { isSanction, type CaseDetail, type HistoryEntry, type ReportView } from '@kinroam/domain/moderation';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/SectionHeader';
import { formatRelativeTime } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { useAppNavigation } from '../../../navigation/routes';

function ReportRow({ report, caseText }: { report: ReportView; caseText: string }): ReactElement {
  const { t } = useTranslation();
  const { reason, detail, reportedText, createdAt } = report;
  const otherVersion =
    reportedText !== caseText && t('moderation.case.reportedVersion', { text: reportedText });
  return (
    <ListRow
      icon={reason === 'child_privacy' ? ShieldAlert : Flag}
      title={joinDetails([t(`safety.reasons.${reason}`), formatRelativeTime(createdAt)])}
      subtitle={joinDetails([detail, otherVersion])}
    />
  );
}

export function ReportsSection({ detail }: { detail: CaseDetail }): ReactNode {
  const { t } = useTranslation();
  if (detail.reporterCount === 0) return null;
  return (
    <Section title={t('moderation.reporterCount', { count: detail.reporterCount })}>
      <ListGroup>
        {detail.reports.map((report, index) => (
          <ReportRow key={index} report={report} caseText={detail.snapshot.text} />
        ))}
      </ListGroup>
    </Section>
  );
}

function HistoryRow({ entry, isThisCase }: { entry: HistoryEntry; isThisCase: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { action, target, reason, createdAt } = entry;
  return (
    <ListRow
      icon={isSanction(action) || action.startsWith('auto_hide') ? TriangleAlert : CircleCheck}
      title={t(`moderation.case.history.${action}`, { target: t(`moderation.targets.${target.type}`) })}
      subtitle={joinDetails([
        isThisCase && target.type !== 'user' && t('moderation.case.thisCase'),
        reason && t(`safety.reasons.${reason}`),
        formatRelativeTime(createdAt),
      ])}
      onPress={isThisCase ? undefined : () => navigation.push('ModerationCase', target)}
    />
  );
}

export function HistorySection({ detail: { author, history, target } }: { detail: CaseDetail }): ReactNode {
  const { t } = useTranslation();
  if (author === null) return null;
  return (
    <Section title={t('moderation.case.record')}>
      <ListGroup>
        {history.length === 0 && <ListRow icon={CircleCheck} title={t('moderation.case.noHistory')} />}
        {history.map((entry) => (
          <HistoryRow
            key={entry.id}
            entry={entry}
            isThisCase={entry.target.type === target.type && entry.target.id === target.id}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
