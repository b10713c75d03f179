import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { create } from 'zustand';
import { Button } from './Button';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({ pending: null }));

function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Asks the user, and resolves to whether they confirmed. An earlier open question resolves to false. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useConfirmationStore.setState({ pending: { ...confirmation, resolve } }));
}

export function ConfirmDialogHost(): ReactNode {
  const { t } = useTranslation();
  const pending = useConfirmationStore((state) => state.pending);
  if (pending === null) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = pending;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => settleConfirmation(false)}
    >
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView bounces={false} contentContainerStyle={styles.text}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text tone="secondary">{message}</Text> : null}
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => settleConfirmation(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => settleConfirmation(false)} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
}));
