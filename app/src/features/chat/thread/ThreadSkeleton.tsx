import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { RADII } from '../../../theme/tokens';

export function ThreadSkeleton(): ReactElement {
  return (
    <View style={styles.container}>
      <SkeletonGroup>
        <Skeleton width="70%" height={66} radius={RADII.card} />
        <View style={styles.ownBubble}>
          <Skeleton width="55%" height={44} radius={RADII.card} />
        </View>
        <Skeleton width="45%" height={44} radius={RADII.card} />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  container: { flex: 1, justifyContent: 'flex-end', padding: spacing.lg },
  ownBubble: { alignItems: 'flex-end' },
}));
