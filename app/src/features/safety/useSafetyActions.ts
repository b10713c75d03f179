import type { ReportTarget } from '@kinroam/domain/safety';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { useAppNavigation } from '../../navigation/routes';
import { useGatedAction } from '../auth/useGatedAction';
import { useSetBlock, type MemberIdentity } from './useSetBlock';

/** Returns the handler that opens the report form for `target`, after sign-in if needed. */
export function useReportAction(target: ReportTarget): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return useGatedAction(
    'writer',
    t('safety.signInToReport'),
    () => navigation.navigate('Report', target),
    target.id,
  );
}

/** Report and Block, for the menu of somebody else's content. Block is offered when `author` is known. */
export function useSafetyActions(target: ReportTarget, author: MemberIdentity | null): SheetAction[] {
  const { t } = useTranslation();
  const openReport = useReportAction(target);
  const setBlock = useSetBlock();

  const reportAction = { label: t(`safety.report.titles.${target.type}`), icon: Flag, onPress: openReport };
  if (author === null) return [reportAction];
  return [
    reportAction,
    {
      label: t('safety.block.action', { displayName: author.displayName }),
      icon: Ban,
      isDestructive: true,
      onPress: () => void setBlock(author, true),
    },
  ];
}
