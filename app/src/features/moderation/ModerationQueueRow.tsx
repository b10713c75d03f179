import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';
import { useAccess } from '../auth/useAccess';
import { useOpenCaseCount } from './useOpenCaseCount';

/** A group of one row, for moderators only. */
export function ModerationQueueRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useOpenCaseCount();
  if (!useAccess('moderator').isAllowed) return null;

  return (
    <ListGroup>
      <ListRow
        icon={ShieldCheck}
        title={t('moderation.title')}
        subtitle={count > 0 ? t('moderation.waitingCount', { count }) : t('moderation.subtitle')}
        trailing={count > 0 ? <Badge count={count} /> : undefined}
        onPress={() => navigation.navigate('ModerationQueue')}
      />
    </ListGroup>
  );
}
