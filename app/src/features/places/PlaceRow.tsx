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
import { useIsLargeText } from '../../components/useIsLargeText';
import { RADII } from '../../theme/tokens';
import { CategoryLabel } from './CategoryLabel';
import { OpenStateLabel } from './OpenStateLabel';
import { PlaceCover } from './PlaceCover';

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
  isFloating?: boolean;
}

export function PlaceRow(props: PlaceRowProps): ReactElement {
  const { place, onPress, detail = place.locality, trailing, children, isFloating } = props;
  const isLargeText = useIsLargeText();
  return (
    <Card isPadded={false} isFloating={isFloating} style={styles.card}>
      <Touchable onPress={() => onPress()} style={styles.content}>
        {!isLargeText && <PlaceCover place={place} style={styles.thumbnail} />}
        <View style={styles.text}>
          <CategoryLabel category={place.category} detail={detail} />
          <Text variant="bodyStrong" numberOfLines={isLargeText ? 4 : 2}>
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

const styles = StyleSheet.create(({ spacing, radii }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
  text: { flex: 1, gap: 3 },
  skeletonText: { flex: 1, gap: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  trailing: { marginStart: -spacing.sm, paddingEnd: spacing.sm },
}));
