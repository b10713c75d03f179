import { SETUP_STEPS, type SetupStep } from '@kinroam/domain/family';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ScenePicture } from '../../../components/ScenePicture';
import { Screen } from '../../../components/Screen';
import { useAndroidBack } from '../../../components/useAndroidBack';
import type { SceneName } from '../../../illustrations/Scene';
import { FormIntroduction } from '../../auth/FormIntroduction';

export interface SetupStepProps {
  onBack(): void;
  onContinue(): void;
}

interface SetupStepScreenProps {
  step: SetupStep;
  scene?: SceneName;
  onBack(): void;
  footer?: ReactNode;
  children: ReactNode;
}

function AndroidBackHandler({ onBack }: { onBack(): void }): null {
  useAndroidBack(onBack);
  return null;
}

function SetupProgress({ step }: { step: SetupStep }): ReactElement {
  const { t } = useTranslation();
  const stepIndex = SETUP_STEPS.indexOf(step);
  const label = t('family.setup.progress', { step: stepIndex + 1, stepCount: SETUP_STEPS.length });
  return (
    <View accessible role="img" aria-label={label} style={styles.progress}>
      {SETUP_STEPS.map((name, index) => (
        <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

export function SetupStepScreen({
  step,
  scene,
  onBack,
  footer,
  children,
}: SetupStepScreenProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  return (
    <Screen onBack={onBack} actions={<SetupProgress step={step} />} footer={footer}>
      {isFocused && <AndroidBackHandler onBack={onBack} />}
      {scene && <ScenePicture scene={scene} />}
      <FormIntroduction title={t(`family.setup.${step}.title`)} message={t(`family.setup.${step}.message`)} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii }) => ({
  progress: { flexDirection: 'row', gap: spacing.xs },
  segment: { width: 32, height: 6, borderRadius: radii.full, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.foreground },
}));
