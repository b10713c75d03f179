import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { selectBySeed } from '../illustrations/selectBySeed';
import { AVATAR_SIZE, CATEGORY_COLORS } from '../theme/tokens';
import { Text } from './Text';

const { toilets, ...BRIGHT_COLORS } = CATEGORY_COLORS;
const AVATAR_COLORS = [toilets, ...Object.values(BRIGHT_COLORS)] as const;

/** The first character of the first and the last word. */
function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter = '']) => firstCharacter.toUpperCase());
  return initials.filter((_, index) => index === 0 || index === initials.length - 1).join('');
}

export function Avatar({ name, size = AVATAR_SIZE }: { name: string; size?: number }): ReactElement {
  return (
    <View aria-hidden style={styles.avatar(size, selectBySeed(AVATAR_COLORS, name))}>
      <Text variant="labelStrong" tone="onColor" allowFontScaling={false} style={styles.initials(size)}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: (size: number, backgroundColor: string) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
    backgroundColor,
  }),
  initials: (size: number) => ({ fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.5) }),
});
