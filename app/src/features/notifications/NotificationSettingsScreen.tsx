import {
  DEFAULT_NOTIFICATION_SETTINGS,
  notificationSettingsSchema,
  type NotificationSettings,
} from '@kinroam/domain/notifications';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/Banner';
import { ListGroup } from '../../components/ListRow';
import { showErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../services/connectivity';
import { useStoredState, type StoredStateDefinition } from '../../services/storedState';
import { useAccess } from '../auth/useAccess';
import { useOwnDocumentSync } from '../auth/useOwnDocumentSync';
import { useWriteOwnDocument } from '../auth/useWriteOwnDocument';

const SETTINGS_PATH = 'settings/notifications';

const SETTING_ICONS = { comments: MessageCircle, messages: Send, messageRequests: Mail };

const SETTINGS_STATE: StoredStateDefinition<NotificationSettings> = {
  name: 'notificationSettings',
  schema: notificationSettingsSchema,
  defaultValue: DEFAULT_NOTIFICATION_SETTINGS,
  scope: 'user',
};

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  useOwnDocumentSync(SETTINGS_PATH, SETTINGS_STATE);
  const storedSettings = useStoredState(SETTINGS_STATE);
  const writeSettings = useWriteOwnDocument(SETTINGS_PATH);
  const isOnline = useIsOnline();
  const { isAllowed } = useAccess('writer');

  const update = useMutation({
    mutationFn: (newSettings: NotificationSettings) => writeSettings(newSettings),
    onSuccess: (_, newSettings) => storedSettings.setValue(newSettings),
    onError: showErrorNotice,
  });
  const settings = update.isPending ? update.variables : storedSettings.value;

  return (
    <Screen title={t('notifications.settings.title')}>
      <OfflineBanner />
      <ListGroup>
        {notificationSettingsSchema.keyof().options.map((name) => (
          <SwitchRow
            key={name}
            icon={SETTING_ICONS[name]}
            title={t(`notifications.settings.${name}.title`)}
            subtitle={t(`notifications.settings.${name}.description`)}
            value={settings[name]}
            isDisabled={!isOnline || !isAllowed}
            onChange={(isEnabled) => update.mutate({ ...settings, [name]: isEnabled })}
          />
        ))}
      </ListGroup>
      <Text variant="label" tone="secondary">
        {t('notifications.settings.footnote')}
      </Text>
    </Screen>
  );
}
