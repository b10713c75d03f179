import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../components/Icon';

export function GroupAvatar({ size = 40 }: { size?: number }): ReactElement {
  return (
    <View style={styles.avatar(size)}>
      <Icon icon={Users} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  avatar: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size / 2,
    backgroundColor: colors.fill,
  }),
}));
