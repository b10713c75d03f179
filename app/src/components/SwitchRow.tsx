import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors, categoryColors } = useUnistyles().theme;
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.border, true: categoryColors.park }}
          thumbColor={colors.onColor}
        />
      }
    />
  );
}
