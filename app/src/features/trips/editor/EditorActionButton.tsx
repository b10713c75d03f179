import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';

type EditorActionButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant' | 'onPress'>;

/** An action on a day or a stop, for a wrapping row. Two share a line where their labels fit. */
export function EditorActionButton(props: EditorActionButtonProps): ReactElement {
  return <Button isPill variant="secondary" {...props} style={styles.button} />;
}

const styles = StyleSheet.create(({ spacing }) => ({
  button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%', paddingHorizontal: spacing.sm },
}));
