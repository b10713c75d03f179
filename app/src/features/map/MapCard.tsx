import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/Card';

/** A card above the map that scrolls when large text makes it taller than the space under the header. */
export function MapCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isFloating isPadded={false} style={styles.card}>
      <ScrollView bounces={false}>{children}</ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1 } });
