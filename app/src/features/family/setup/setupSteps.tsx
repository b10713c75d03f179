import { acceptRulesContract } from '@kinroam/domain/accounts';
import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { showNotice } from '../../../components/Notice';
import { PublicPageLinks } from '../../../components/PublicPageLinks';
import { useServices } from '../../../services/services';
import { storeUser } from '../../auth/sessionStore';
import { ChildrenEditor } from '../ChildrenEditor';
import { CommunityRuleList } from '../CommunityRuleList';
import { DisplayNameForm } from '../DisplayNameForm';
import { HomeAreaEditor } from '../HomeAreaEditor';
import { PrivacyNote } from '../PrivacyNote';
import { useFamily, useUpdateFamily } from '../useFamily';
import { SetupStepScreen, type SetupStepProps } from './SetupStepScreen';

export function NameStep({ onBack, onContinue }: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SetupStepScreen step="name" scene="zoo" onBack={onBack}>
      <DisplayNameForm submitLabel={t('auth.continue')} onSaved={onContinue} />
    </SetupStepScreen>
  );
}

export function HomeStep({ onBack, onContinue }: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const { family } = useFamily();
  const updateFamily = useUpdateFamily();
  // An empty change creates the profile, which records that the step was skipped.
  const skip = useMutation({ mutationFn: () => updateFamily({}) });
  const footer = family?.home ? (
    <Button label={t('auth.continue')} onPress={onContinue} />
  ) : (
    <>
      <ErrorBanner error={skip.error} />
      <Button
        variant="secondary"
        label={t('family.setup.skip')}
        isLoading={skip.isPending}
        onPress={() => skip.mutate(undefined, { onSuccess: onContinue })}
      />
    </>
  );
  return (
    <SetupStepScreen step="home" scene="park" onBack={onBack} footer={footer}>
      <HomeAreaEditor />
      <PrivacyNote message={t('family.home.privacy')} />
    </SetupStepScreen>
  );
}

export function ChildrenStep({ onBack, onContinue }: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const hasChildren = Boolean(useFamily().family?.children.length);
  const footer = <Button label={t('auth.continue')} isDisabled={!hasChildren} onPress={onContinue} />;
  return (
    <SetupStepScreen step="children" scene="playground" onBack={onBack} footer={footer}>
      <ChildrenEditor />
      <PrivacyNote message={t('family.privacy')} />
    </SetupStepScreen>
  );
}

/** The last step. Setup closes when the user document shows the acceptance. */
export function RulesStep({ onBack }: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const acceptance = useMutation({
    mutationFn: () => callFunction(acceptRulesContract, {}).then(storeUser),
    onSuccess: () => showNotice({ message: t('family.rules.joined') }),
  });
  const footer = (
    <>
      <ErrorBanner error={acceptance.error} />
      <Button
        label={t('family.rules.accept')}
        isLoading={acceptance.isPending}
        onPress={() => acceptance.mutate()}
      />
    </>
  );
  return (
    <SetupStepScreen step="rules" onBack={onBack} footer={footer}>
      <CommunityRuleList />
      <Banner tone="neutral" icon={Clock} message={t('family.rules.approval')} />
      <PublicPageLinks isCompact pageNames={['child-safety', 'privacy']} />
    </SetupStepScreen>
  );
}
