import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/routes';
import { useUnreadConversationCount } from './useUnreadConversationCount';

export function MessagesButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Send}
      label={t('chat.title')}
      badgeCount={useUnreadConversationCount()}
      onPress={() => navigation.navigate('Conversations')}
    />
  );
}
