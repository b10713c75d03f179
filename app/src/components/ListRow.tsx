import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** Decorative, so omitted with large text. */
  icon?: IconComponent;
  /** Shown before the text, for an avatar or a picture. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. Put a control here only without `onPress`. */
  trailing?: ReactNode;
  /** A button, a tag or a score after the text, or below it with large text. */
  action?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    icon,
    leading,
    trailing,
    action,
    onPress,
    isDestructive,
    isDisabled,
    ...ariaProps
  } = props;
  const isLargeText = useIsLargeText();
  const tone = isDestructive ? 'danger' : 'foreground';
  const content = (
    <>
      {leading}
      {icon && !isLargeText && <Icon icon={icon} size={22} tone={tone} />}
      <View style={[styles.body, !isLargeText && styles.inlineBody]}>
        <View style={!isLargeText && styles.inlineText}>
          <Text tone={tone} style={styles.title}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} size={18} tone="secondary" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...ariaProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** Rows on one card, with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isPadded={false} style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
  },
  body: { flex: 1, rowGap: theme.spacing.xs, columnGap: theme.spacing.md },
  inlineBody: { flexDirection: 'row', alignItems: 'center' },
  inlineText: { flex: 1 },
  action: { alignItems: 'flex-start' },
  title: { fontWeight: '500', textAlign: 'left' },
  disabled: { opacity: 0.4 },
  divider: { height: 1, backgroundColor: theme.colors.divider },
  group: { paddingHorizontal: theme.spacing.lg },
}));
