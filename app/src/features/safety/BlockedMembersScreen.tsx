import { blockSchema, type Block } from '@kinroam/domain/safety';
import { collection, orderBy, query } from 'firebase/firestore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Divider, ListRow } from '../../components/ListRow';
import { RowSkeleton } from '../../components/ListSkeletons';
import { LiveListView } from '../../components/LiveListView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/dates';
import { useLiveList } from '../../services/useLiveList';
import { useAccess } from '../auth/useAccess';
import { useDisplayName } from './useDisplayName';
import { useSetBlock } from './useSetBlock';

function BlockedMemberRow({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const displayName = useDisplayName(block.blockedId) ?? '';
  const setBlock = useSetBlock();
  return (
    <ListRow
      title={displayName}
      subtitle={t('safety.blockedMembers.blockedOn', { date: formatDate(block.createdAt) })}
      leading={<Avatar name={displayName} />}
      action={
        <Button
          label={t('safety.unblock.confirm')}
          aria-label={t('safety.unblock.action', { displayName })}
          variant="secondary"
          isPill
          onPress={() => void setBlock({ id: block.blockedId, displayName }, false)}
        />
      }
    />
  );
}

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useLiveList({
    name: 'blocks',
    createQuery: (firestore, userId) =>
      query(collection(firestore, 'users', userId, 'blocks'), orderBy('createdAt', 'desc')),
    schema: blockSchema,
    pageSize: 30,
    isEnabled: useAccess('account').isAllowed,
  });

  return (
    <Screen title={t('safety.blockedMembers.title')} isScrollable={false}>
      <LiveListView
        list={list}
        keyExtractor={(block) => block.blockedId}
        renderItem={({ item }) => <BlockedMemberRow block={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text tone="secondary" style={styles.introduction}>
            {t('safety.blockedMembers.introduction')}
          </Text>
        }
        skeleton={<RowSkeleton />}
        emptyState={
          <EmptyState
            title={t('safety.blockedMembers.emptyTitle')}
            message={t('safety.blockedMembers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  introduction: { paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
