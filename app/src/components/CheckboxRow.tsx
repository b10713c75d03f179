import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'isDisabled'> {
  value: boolean;
  onChange(value: boolean): void;
  role?: 'checkbox' | 'radio';
}

export function CheckboxRow({
  value,
  onChange,
  role = 'checkbox',
  ...rowProps
}: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={value}
      onPress={() => {
        playHaptic('selection');
        onChange(role === 'radio' || !value);
      }}
      leading={
        <View style={[styles.box, role === 'radio' && styles.round, value && styles.checked]}>
          {value && <Icon icon={Check} size={16} tone="inverse" />}
        </View>
      }
      trailing={null}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: theme.colors.outline,
  },
  round: { borderRadius: theme.radii.full },
  checked: { borderColor: theme.colors.foreground, backgroundColor: theme.colors.foreground },
}));
