import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AVATAR_SIZE, RADII } from '../theme/tokens';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** The shape of a `ListRow` with an avatar. Goes inside a `SkeletonGroup`. */
export function RowSkeleton({ titleWidth = '45%' }: { titleWidth?: DimensionValue }): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.full} />
      <View style={styles.text}>
        <Skeleton width={titleWidth} height={14} />
        <Skeleton width="70%" height={12} />
      </View>
    </View>
  );
}

/** The shape of a review or a post. Goes inside a `SkeletonGroup`. */
export function CardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <RowSkeleton />
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton width="60%" height={14} />
    </Card>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1, gap: spacing.sm },
  card: { gap: spacing.md },
}));
