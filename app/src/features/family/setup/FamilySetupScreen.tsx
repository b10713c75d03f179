import { ensureUserContract } from '@kinroam/domain/accounts';
import { getNextSetupStep, SETUP_STEPS, type SetupStep } from '@kinroam/domain/family';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { storeUser } from '../../auth/sessionStore';
import { useAccess } from '../../auth/useAccess';
import { useSession } from '../../auth/useSession';
import { FamilySkeleton } from '../FamilySkeleton';
import { useFamily } from '../useFamily';
import { ChildrenStep, HomeStep, NameStep, RulesStep } from './setupSteps';

const STEP_COMPONENTS = { name: NameStep, home: HomeStep, children: ChildrenStep, rules: RulesStep };

function SetupSequence({ initialStep }: { initialStep: SetupStep }): ReactElement {
  const navigation = useAppNavigation();
  const [step, setStep] = useState(initialStep);
  const stepIndex = SETUP_STEPS.indexOf(step);
  const previousStep = SETUP_STEPS[stepIndex - 1];
  const Step = STEP_COMPONENTS[step];
  return (
    <Step
      onBack={() => (previousStep ? setStep(previousStep) : navigation.goBack())}
      onContinue={() => setStep(SETUP_STEPS[stepIndex + 1] ?? step)}
    />
  );
}

/** Shown until the user and the family have loaded. Its request tells why they have not. */
function SetupLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { mutate: loadUser, error } = useMutation({
    mutationFn: () => callFunction(ensureUserContract, {}).then(storeUser),
  });
  useEffect(() => loadUser(), [loadUser]);
  return (
    <Screen title={t('family.setup.title')}>
      {error ? <ErrorState error={error} onRetry={() => loadUser()} /> : <FamilySkeleton />}
    </Screen>
  );
}

export function FamilySetupScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { user } = useSession();
  const { family, isLoading } = useFamily();
  const { isAllowed: isComplete } = useAccess('reader');

  useEffect(() => {
    if (isComplete && isFocused) navigation.goBack();
  }, [isComplete, isFocused, navigation]);

  if (user === null || isLoading) return <SetupLoadingScreen />;
  return <SetupSequence initialStep={getNextSetupStep(user, family) ?? 'rules'} />;
}
