import type { PlaceSnapshot } from '@kinroam/domain/places';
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
import { CategoryLabel } from './CategoryLabel';
import { PlaceCover } from './PlaceCover';

const COVER_HEIGHT = 160;

interface PlaceCardProps {
  place: PlaceSnapshot;
  onPress(): void;
  /** Follows the category, such as a distance. By default the locality. */
  detail?: string;
  /** A control in the corner of the cover. */
  action?: ReactNode;
  /** Tags. */
  children?: ReactNode;
}

export function PlaceCard({
  place,
  onPress,
  detail = place.locality,
  action,
  children,
}: PlaceCardProps): ReactElement {
  const nameLineCount = useScaledLineCount(2);
  return (
    <Card isPadded={false}>
      <Touchable onPress={() => onPress()}>
        <PlaceCover place={place} size="full" style={styles.cover} />
        <View style={styles.text}>
          <View style={styles.facts}>
            <CategoryLabel category={place.category} detail={detail} />
            <ScoreLabel score={place.score} reviewCount={place.reviewCount} />
          </View>
          <Text variant="heading" numberOfLines={nameLineCount}>
            {place.name}
          </Text>
          {children ? <TagList>{children}</TagList> : null}
        </View>
      </Touchable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
}

/** Goes inside a `SkeletonGroup`. */
export function PlaceCardSkeleton(): ReactElement {
  return (
    <Card isPadded={false}>
      <Skeleton height={COVER_HEIGHT} radius={0} />
      <View style={styles.text}>
        <Skeleton width="35%" height={14} />
        <Skeleton width="70%" height={24} />
        <Skeleton width="55%" height={20} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  cover: { height: COVER_HEIGHT },
  text: { gap: 6, padding: spacing.lg, paddingTop: spacing.md },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  action: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
