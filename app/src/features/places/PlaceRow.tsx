import type { PlacePin, PlaceSummary } from '@kinroam/domain/places';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/Card';
import { ScoreLabel } from '../../components/ScoreLabel';
import { Skeleton } from '../../components/Skeleton';
import { TagList } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useScaledLineCount } from '../../components/useIsLargeText';
import { RADII } from '../../theme/tokens';
import { CategoryLabel } from './CategoryLabel';
import { OpenStateLabel } from './OpenStateLabel';
import { PlaceThumbnail } from './PlaceThumbnail';

const THUMBNAIL_SIZE = 76;

interface PlaceRowProps {
  /** A pin is enough; the row shows whatever else it is given. */
  place: Pick<PlacePin, 'id' | 'name' | 'category' | 'score'> & Partial<PlaceSummary>;
  onPress(): void;
  /** Follows the category, such as a distance. By default the locality. */
  detail?: string;
  /** A control beside the row's own button. */
  trailing?: ReactNode;
  /** Tags. */
  children?: ReactNode;
  /** For a row inside another card. */
  isBorderless?: boolean;
}

export function PlaceRow(props: PlaceRowProps): ReactElement {
  const { place, onPress, detail = place.locality, trailing, children, isBorderless } = props;
  const nameLineCount = useScaledLineCount(2);
  return (
    <Card isPadded={false} style={[styles.card, isBorderless && styles.borderless]}>
      <Touchable onPress={() => onPress()} style={styles.content}>
        <PlaceThumbnail place={place} size={THUMBNAIL_SIZE} />
        <View style={styles.text}>
          <CategoryLabel category={place.category} detail={detail} />
          <Text variant="bodyStrong" numberOfLines={nameLineCount}>
            {place.name}
          </Text>
          <View style={styles.facts}>
            <ScoreLabel score={place.score} reviewCount={place.reviewCount} />
            {place.openState && <OpenStateLabel openState={place.openState} />}
          </View>
          {children ? <TagList>{children}</TagList> : null}
        </View>
      </Touchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Card>
  );
}

/** Goes inside a `SkeletonGroup`. */
export function PlaceRowSkeleton(): ReactElement {
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.content}>
        <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={RADII.thumbnail} />
        <View style={styles.skeletonText}>
          <Skeleton width="40%" height={12} />
          <Skeleton width="80%" />
          <Skeleton width="55%" height={12} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  borderless: { borderWidth: 0 },
  text: { flex: 1, gap: 3 },
  skeletonText: { flex: 1, gap: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  trailing: { marginStart: -spacing.sm, paddingEnd: spacing.sm },
}));
