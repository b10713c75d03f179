import type { Notification, NotificationEvent } from '@kinroam/domain/notifications';
import { t } from 'i18next';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { IconAvatar } from '../../components/IconAvatar';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { formatRelativeTime } from '../../format/dates';
import { joinDetails } from '../../format/lists';
import { useAppNavigation, type AppNavigation } from '../../navigation/routes';
import { useDisplayName } from '../safety/useDisplayName';

function getTitle(event: NotificationEvent, displayName: string): string {
  if (event.type !== 'moderation') return t(`notifications.events.${event.type}`, { displayName });
  return t(`notifications.outcomes.${event.outcome}`, {
    content: t(`notifications.content.${event.targetType}`),
  });
}

function getExplanation(event: NotificationEvent): string {
  if (event.type !== 'moderation') return '';
  return joinDetails([event.reason && t(`safety.reasons.${event.reason}`), event.note]);
}

function openSubject(navigation: AppNavigation, event: NotificationEvent): void {
  if ('conversationId' in event) navigation.navigate('ChatThread', { conversationId: event.conversationId });
  else if ('postId' in event && event.postId !== null) navigation.navigate('Post', { postId: event.postId });
  else if ('placeId' in event && event.placeId !== null)
    navigation.navigate('PlaceDetail', { placeId: event.placeId });
  else navigation.popTo('Tabs', { screen: event.type === 'approval' ? 'Community' : 'Profile' });
}

interface NotificationRowProps {
  notification: Notification;
  isUnread: boolean;
}

export function NotificationRow({
  notification: { event, createdAt },
  isUnread,
}: NotificationRowProps): ReactElement {
  const navigation = useAppNavigation();
  const displayName = useDisplayName('actorId' in event ? event.actorId : null) ?? t('safety.unknownMember');
  const systemIcon = <IconAvatar icon={event.type === 'approval' ? PartyPopper : Shield} />;

  return (
    <ListRow
      title={getTitle(event, displayName)}
      subtitle={joinDetails([getExplanation(event), formatRelativeTime(createdAt)])}
      leading={'actorId' in event ? <Avatar name={displayName} /> : systemIcon}
      action={isUnread && <Tag label={t('notifications.unread')} tone="positive" />}
      trailing={null}
      onPress={() => openSubject(navigation, event)}
    />
  );
}
