import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/routes';
import { useUserId } from '../../services/currentUser';

/** Leads a guest to sign-in, and a signed-in user to the rest of Family setup. */
export function OnboardingButtons({ onStart }: { onStart?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isGuest = useUserId() === null;

  function openSignIn(mode: 'signIn' | 'signUp'): void {
    onStart?.();
    navigation.navigate('SignIn', { mode });
  }

  function openSetup(): void {
    onStart?.();
    navigation.navigate('FamilySetup');
  }

  return (
    <View style={styles.buttons}>
      {isGuest ? (
        <>
          <Button label={t('auth.signUp')} onPress={() => openSignIn('signUp')} />
          <Button variant="secondary" label={t('auth.signIn')} onPress={() => openSignIn('signIn')} />
        </>
      ) : (
        <Button label={t('auth.access.finishSetup')} onPress={openSetup} />
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  buttons: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
}));
