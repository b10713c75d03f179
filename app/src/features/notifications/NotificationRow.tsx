import type { Notification, NotificationEvent } from '@kinroam/domain/notifications';
import { t } from 'i18next';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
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
  const systemIcon = (
    <View style={styles.systemIcon}>
      <Icon icon={event.type === 'approval' ? PartyPopper : Shield} />
    </View>
  );

  return (
    <ListRow
      title={getTitle(event, displayName)}
      subtitle={joinDetails([getExplanation(event), formatRelativeTime(createdAt)])}
      leading={'actorId' in event ? <Avatar name={displayName} /> : systemIcon}
      trailing={isUnread ? <Tag label={t('notifications.unread')} tone="positive" /> : undefined}
      onPress={() => openSubject(navigation, event)}
    />
  );
}

const styles = StyleSheet.create(({ colors, radii }) => ({
  systemIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
}));
