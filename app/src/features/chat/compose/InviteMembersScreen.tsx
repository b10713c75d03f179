import { inviteGroupMembersContract, MAX_GROUP_MEMBER_COUNT } from '@kinroam/domain/chat';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { showNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { InviteePicker } from './InviteePicker';

export function InviteMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const navigation = useAppNavigation();
  const { conversationId, memberIds } = useRouteParams<'InviteMembers'>();
  const [invitedIds, setInvitedIds] = useState<string[]>([]);
  const maxCount = MAX_GROUP_MEMBER_COUNT - memberIds.length;
  const invitation = useMutation({
    mutationFn: () => callFunction(inviteGroupMembersContract, { conversationId, invitedIds }),
    onSuccess() {
      showNotice({ message: t('chat.invite.done', { count: invitedIds.length }), type: 'success' });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const footer = (
    <>
      <ErrorBanner error={invitation.error} />
      <Text variant="label" tone="secondary" aria-live="polite" isCentered>
        {t('chat.compose.invitedCount', { count: invitedIds.length, maxCount })}
      </Text>
      <Button
        label={t('chat.invite.submit')}
        isDisabled={invitedIds.length === 0}
        isLoading={invitation.isPending}
        onPress={() => invitation.mutate()}
      />
    </>
  );
  return (
    <Screen title={t('chat.invite.title')} footer={footer}>
      <Text tone="secondary">{t('chat.invite.introduction')}</Text>
      <InviteePicker
        invitedIds={invitedIds}
        maxCount={maxCount}
        excludedIds={memberIds}
        onChange={setInvitedIds}
      />
    </Screen>
  );
}
