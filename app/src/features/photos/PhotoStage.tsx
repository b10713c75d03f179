import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';

/** Black in both themes, as in the system's own camera and viewer. */
const STAGE_COLOR = '#000000';

interface PhotoStageProps {
  title: string;
  action?: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

/** The full-screen frame of the camera and the viewer. */
export function PhotoStage({ title, action, controls, children }: PhotoStageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  return (
    <View style={styles.stage}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
        <Text role="heading" aria-live="polite" variant="bodyStrong" tone="onColor" style={styles.fill}>
          {title}
        </Text>
        {action}
      </View>
      <View style={styles.fill}>{children}</View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }, { insets }) => ({
  stage: { flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom, backgroundColor: STAGE_COLOR },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  controls: {
    minHeight: 76,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
}));
