import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Divider } from '../../components/ListRow';
import { RowSkeleton } from '../../components/ListSkeletons';
import { LiveListView } from '../../components/LiveListView';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/routes';
import { GuestInvitation } from '../auth/GuestInvitation';
import { useAccess } from '../auth/useAccess';
import { NotificationRow } from './NotificationRow';
import { useInbox } from './useInbox';

function InboxList(): ReactElement {
  const { t } = useTranslation();
  const inbox = useInbox();
  // Rows keep their "New" tag while the screen is open, though the badge clears at once.
  const [initialReadAt] = useState(inbox.readAt);

  // Offline, the marker is kept on this phone only.
  const markAllRead = useEffectEvent(() => inbox.markAllRead().catch(console.warn));
  useEffect(() => {
    if (inbox.unreadCount > 0) void markAllRead();
  }, [inbox.unreadCount]);

  return (
    <LiveListView
      list={inbox}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <NotificationRow notification={item} isUnread={item.createdAt > initialReadAt} />
      )}
      ItemSeparatorComponent={Divider}
      skeleton={<RowSkeleton />}
      emptyState={
        <EmptyState
          scene="beach"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
        />
      }
    />
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (useAccess('reader').needsOnboarding) {
    return (
      <Screen title={t('notifications.title')}>
        <GuestInvitation title={t('notifications.guestTitle')} message={t('notifications.emptyMessage')} />
      </Screen>
    );
  }

  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t('notifications.settings.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <Screen title={t('notifications.title')} actions={settingsButton} isScrollable={false}>
      <InboxList />
    </Screen>
  );
}
