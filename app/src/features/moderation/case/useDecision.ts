import { approveMemberContract } from '@kinroam/domain/accounts';
import { isTransientError } from '@kinroam/domain/callable';
import { decideCaseContract, type CaseDetail } from '@kinroam/domain/moderation';
import type { ReportReason } from '@kinroam/domain/safety';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../../../components/Notice';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { useRefreshModeration } from '../moderationQueries';
import { getWordingKey, type CaseChoice } from './caseChoices';

export interface SanctionDetails {
  reason: ReportReason;
  note: string;
  shouldHideAllContent: boolean;
}

interface DecisionInput {
  choice: CaseChoice;
  details?: SanctionDetails;
}

export type DecisionMutation = UseMutationResult<unknown, Error, DecisionInput>;

const NO_DETAILS = { reason: null, note: '', shouldHideAllContent: false };

/** Sends a decision on the case as it is shown, and leaves the screen when it is accepted. */
export function useDecision(detail: CaseDetail): DecisionMutation {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const refreshModeration = useRefreshModeration();
  // Repeating a choice after a timeout repeats its id, and another choice has another id.
  const [idPrefix] = useState(() => randomUUID());
  const { target, revision } = detail;

  function sendDecision({ choice, details }: DecisionInput): Promise<unknown> {
    if (choice === 'approve_member') return callFunction(approveMemberContract, { userId: target.id });
    const identity = { decisionId: `${idPrefix}-${choice}`, revision };
    return callFunction(decideCaseContract, {
      ...identity,
      target,
      action: choice,
      ...(details ?? NO_DETAILS),
    });
  }

  return useMutation({
    mutationFn: sendDecision,
    onSuccess(_response, { choice }) {
      const reopenAction = {
        label: t('moderation.case.reopen'),
        onPress: () => navigation.navigate('ModerationCase', target),
      };
      showNotice({
        message: t(`moderation.actions.${getWordingKey(detail, choice)}.done`),
        action: choice === 'hide' ? reopenAction : undefined,
      });
      if (navigation.isFocused()) navigation.goBack();
      // A decision can change places, reviews and photos anywhere in the app.
      void queryClient.invalidateQueries();
      void Image.clearMemoryCache();
    },
    onError(error) {
      if (!isTransientError(error)) void refreshModeration();
    },
  });
}
