import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { AVATAR_SIZE, RADII } from '../../theme/tokens';

const TITLE_WIDTHS = ['45%', '60%', '35%', '55%', '40%'] as const;

export function SearchSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.full} />
          <View style={styles.text}>
            <Skeleton width={titleWidth} height={14} />
            <Skeleton width="70%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  text: { flex: 1, gap: spacing.sm },
}));
