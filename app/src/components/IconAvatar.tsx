import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AVATAR_SIZE } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';

interface IconAvatarProps {
  icon: IconComponent;
  size?: number;
  /** One of `CATEGORY_COLORS`. By default the circle is neutral. */
  color?: string;
}

/** An icon on a circle, for a row that has no member's `Avatar`. */
export function IconAvatar({ icon, size = AVATAR_SIZE, color }: IconAvatarProps): ReactElement {
  return (
    <View style={styles.circle(size, color)}>
      <Icon icon={icon} size={size / 2} tone={color ? 'onColor' : 'foreground'} />
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  circle: (size: number, color: string | undefined) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
    backgroundColor: color ?? colors.fill,
  }),
}));
