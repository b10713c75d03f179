import { zodResolver } from '@hookform/resolvers/zod';
import { createGroupConversationContract, MAX_GROUP_MEMBER_COUNT } from '@kinroam/domain/chat';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { InviteePicker } from './InviteePicker';

const MAX_INVITED_COUNT = MAX_GROUP_MEMBER_COUNT - 1;
const groupFormSchema = createGroupConversationContract.request.omit({ conversationId: true });
type GroupFormValues = z.infer<typeof groupFormSchema>;

export function NewGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const navigation = useAppNavigation();
  const [conversationId] = useState(randomUUID);
  const { control, handleSubmit, formState } = useForm<GroupFormValues>({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { title: '', invitedIds: [] },
  });
  const { field, fieldState } = useController({ control, name: 'invitedIds' });
  const invitedIds = field.value;
  const creation = useMutation({
    mutationFn: (values: GroupFormValues) =>
      callFunction(createGroupConversationContract, { ...values, conversationId }),
  });
  useDiscardConfirmation(formState.isDirty && !creation.isSuccess, {
    title: t('chat.compose.discardTitle'),
    confirmLabel: t('chat.compose.discard'),
    cancelLabel: t('chat.compose.keepEditing'),
  });
  // An effect, so that the discard confirmation is off before the screen is left.
  useEffect(() => {
    if (creation.isSuccess) navigation.replace('ChatThread', { conversationId });
  }, [creation.isSuccess, navigation, conversationId]);

  const footer = (
    <>
      <ErrorBanner error={creation.error} />
      <Text variant="label" tone={fieldState.invalid ? 'danger' : 'secondary'} aria-live="polite" isCentered>
        {fieldState.invalid
          ? t('chat.compose.invitedInvalid')
          : t('chat.compose.invitedCount', { count: invitedIds.length, maxCount: MAX_INVITED_COUNT })}
      </Text>
      <Button
        label={t('chat.compose.createGroup')}
        isLoading={creation.isPending}
        onPress={handleSubmit((values) => creation.mutate(values))}
      />
    </>
  );
  return (
    <Screen title={t('chat.compose.newGroup')} footer={footer}>
      <FormTextField
        control={control}
        name="title"
        label={t('chat.compose.groupName')}
        placeholder={t('chat.compose.groupNamePlaceholder')}
        invalidMessage={t('chat.compose.groupNameInvalid')}
        returnKeyType="done"
      />
      <InviteePicker invitedIds={invitedIds} maxCount={MAX_INVITED_COUNT} onChange={field.onChange} />
    </Screen>
  );
}
