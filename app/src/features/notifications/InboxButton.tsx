import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/routes';
import { useInbox } from './useInbox';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Bell}
      label={t('notifications.title')}
      badgeCount={useInbox().unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
