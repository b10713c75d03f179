import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScenePicture } from '../../components/ScenePicture';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAccessPromptStore } from './accessPromptStore';
import { EmailVerificationBanner } from './EmailVerificationBanner';
import { OnboardingButtons } from './OnboardingButtons';
import { isOnboardingReason } from './useAccess';

function closePrompt(): void {
  useAccessPromptStore.setState({ prompt: null });
}

/** Shows the prompts of `useGatedAction`, above any screen. */
export function AccessSheet(): ReactNode {
  const { t } = useTranslation();
  const prompt = useAccessPromptStore((state) => state.prompt);
  if (prompt === null) return null;

  const { reason, purposeText, actionKey } = prompt;
  const isGuest = reason === 'sign_in_required';
  return (
    <Sheet isOpen onClose={closePrompt} title={isGuest ? purposeText : t(`auth.access.titles.${reason}`)}>
      {isOnboardingReason(reason) ? (
        <>
          <ScenePicture scene="playground" />
          <Text tone="secondary">{t(isGuest ? 'auth.access.guestMessage' : 'auth.access.setupMessage')}</Text>
          <OnboardingButtons
            onStart={() => useAccessPromptStore.setState({ prompt: null, interruptedActionKey: actionKey })}
          />
        </>
      ) : (
        <>
          <Text tone="secondary">{t(`errors.${reason}`)}</Text>
          <EmailVerificationBanner />
          <Button label={t('auth.access.understood')} onPress={closePrompt} />
        </>
      )}
    </Sheet>
  );
}
