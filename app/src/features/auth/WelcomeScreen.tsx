import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Scene } from '../../illustrations/Scene';
import { useAppNavigation } from '../../navigation/routes';
import { recordGuestChoice } from './sessionStore';

const BENEFITS = [
  { name: 'places', icon: MapPin },
  { name: 'trips', icon: Route },
  { name: 'community', icon: ShieldCheck },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();

  function continueAsGuest(): void {
    recordGuestChoice();
    navigation.goBack();
  }

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.scrollContent}>
      {/* The sky is pale in both themes. */}
      {isFocused && <StatusBar style="dark" />}
      <View style={styles.hero}>
        <Scene category="welcome" style={styles.scene} />
      </View>
      <View style={styles.panel}>
        <View>
          <Text role="heading" variant="display">
            {t('auth.welcome.name')}
          </Text>
          <Text variant="heading" tone="secondary">
            {t('auth.welcome.tagline')}
          </Text>
        </View>
        <View style={styles.benefits}>
          {BENEFITS.map(({ name, icon }) => (
            <View key={name} style={styles.benefit}>
              <Icon icon={icon} />
              <Text variant="label" style={styles.benefitText}>
                {t(`auth.welcome.${name}`)}
              </Text>
            </View>
          ))}
        </View>
        <View style={styles.actions}>
          <Button
            label={t('auth.signUp')}
            onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
          />
          <Button
            variant="secondary"
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
          />
          <Button variant="quiet" label={t('auth.welcome.guest')} onPress={continueAsGuest} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii }, runtime) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  scrollContent: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: runtime.insets.top + 170 },
  scene: { position: 'absolute', inset: 0 },
  panel: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.xl,
    paddingBottom: runtime.insets.bottom + spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.canvas,
  },
  benefits: { gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
