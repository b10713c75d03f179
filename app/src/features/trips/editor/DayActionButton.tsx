import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';

type DayActionButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant' | 'onPress'>;

/** One of the actions below a day's stops. Two share a row where their labels fit. */
export function DayActionButton(props: DayActionButtonProps): ReactElement {
  return <Button isPill variant="secondary" {...props} style={styles.button} />;
}

const styles = StyleSheet.create(({ spacing }) => ({
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: spacing.sm },
}));
