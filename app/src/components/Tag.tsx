import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { STATUS_COLOR_NAMES, type StatusTone } from '../theme/tokens';
import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: StatusTone;
  icon?: IconComponent;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const textTone = STATUS_COLOR_NAMES[tone].tone;
  return (
    <View style={styles.tag(tone)}>
      {icon && <InlineIcon icon={icon} size={14} tone={textTone} />}
      <Text variant="captionStrong" tone={textTone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function TagList({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  tag: (tone: StatusTone) => ({
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.thumbnail,
    backgroundColor: theme.colors[STATUS_COLOR_NAMES[tone].background],
  }),
  label: { flexShrink: 1 },
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.xs },
}));
