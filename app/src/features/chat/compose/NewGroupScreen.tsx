import { zodResolver } from '@hookform/resolvers/zod';
import { createGroupConversationContract, MAX_GROUP_MEMBER_COUNT } from '@kinroam/domain/chat';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { FormTextField } from '../../../components/FormTextField';
import { playHaptic } from '../../../components/haptics';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { MemberRow } from '../MemberRow';
import { CandidateSections } from './CandidateSections';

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

  function renderMember(memberId: string): ReactElement {
    const isInvited = invitedIds.includes(memberId);
    return (
      <MemberRow
        key={memberId}
        memberId={memberId}
        role="checkbox"
        aria-checked={isInvited}
        isDisabled={!isInvited && invitedIds.length === MAX_INVITED_COUNT}
        trailing={
          <Icon icon={isInvited ? CircleCheck : Circle} size={26} tone={isInvited ? 'positive' : 'outline'} />
        }
        onPress={() => {
          playHaptic('selection');
          field.onChange(isInvited ? invitedIds.filter((id) => id !== memberId) : [...invitedIds, memberId]);
        }}
      />
    );
  }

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
      <CandidateSections renderMember={renderMember} />
    </Screen>
  );
}
