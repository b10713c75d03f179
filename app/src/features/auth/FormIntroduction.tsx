import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../components/Text';

export function FormIntroduction({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  introduction: { gap: spacing.sm, marginBottom: spacing.xs },
}));
