import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from './Badge';
import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'plain' | 'floating' | 'primary';
  badgeCount?: number;
  /** Fills the icon. The `label` must tell the state too. */
  isFilled?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const {
    icon,
    label,
    onPress,
    variant = 'outlined',
    badgeCount = 0,
    isFilled,
    isLoading,
    isDisabled,
  } = props;
  const { t } = useTranslation();
  const tone = variant === 'primary' ? 'inverse' : 'foreground';
  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('common.labelWithCount', { label, count: badgeCount }) : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled]}
    >
      {isLoading ? <Spinner tone={tone} /> : <Icon icon={icon} tone={tone} isFilled={isFilled} />}
      {badgeCount > 0 && <Badge count={badgeCount} style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors, radii, touchTarget, floatingShadow }) => ({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  floating: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: floatingShadow,
  },
  primary: { backgroundColor: colors.foreground },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
