import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useDisplayName } from '../safety/useDisplayName';

interface MemberRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  memberId: string;
}

export function MemberRow({ memberId, ...rowProps }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const displayName = useDisplayName(memberId);
  return (
    <ListRow
      {...rowProps}
      title={displayName ?? t('common.loading')}
      leading={<Avatar name={displayName ?? ''} />}
    />
  );
}
