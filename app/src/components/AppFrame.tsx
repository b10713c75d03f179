import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { useAppearanceSync } from '../theme/appearance';
import { HEADING_FONT_FAMILY } from '../theme/tokens';
import { ConfirmDialogHost } from './ConfirmDialog';
import { EmptyState } from './EmptyState';
import { NoticeHost } from './Notice';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      scene="rain"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.crash.restart'), onPress: resetErrorBoundary }}
    />
  );
}

/** The providers and overlays that every screen relies on. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { colorScheme } = useUnistyles().theme;
  const appearance = useAppearanceSync();
  const [isFontLoaded, fontError] = useFonts({ [HEADING_FONT_FAMILY]: Fraunces_600SemiBold });
  // The splash screen is still showing. If the font fails to load, headings use the system font.
  if (!appearance.isLoaded || !(isFontLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
          <View style={styles.frame}>
            <ErrorBoundary FallbackComponent={CrashFallback} onError={() => hideSplashScreen()}>
              {children}
            </ErrorBoundary>
          </View>
          <ConfirmDialogHost />
          <NoticeHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.canvas },
}));
