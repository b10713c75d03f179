import type { PlaceSnapshot } from '@kinroam/domain/places';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../../components/Icon';
import { ScoreLabel } from '../../../components/ScoreLabel';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useScaledLineCount } from '../../../components/useIsLargeText';
import { useAppNavigation } from '../../../navigation/routes';
import { CategoryLabel } from '../../places/CategoryLabel';
import { PlaceThumbnail } from '../../places/PlaceThumbnail';

const THUMBNAIL_SIZE = 52;

export function LinkedPlace({ place }: { place: PlaceSnapshot }): ReactElement {
  const navigation = useAppNavigation();
  const nameLineCount = useScaledLineCount(2);
  return (
    <Touchable onPress={() => navigation.push('PlaceDetail', { placeId: place.id })} style={styles.place}>
      <PlaceThumbnail place={place} size={THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <Text variant="labelStrong" numberOfLines={nameLineCount}>
          {place.name}
        </Text>
        {place.score === null ? (
          <CategoryLabel category={place.category} detail={place.locality} />
        ) : (
          <ScoreLabel score={place.score} reviewCount={place.reviewCount} />
        )}
      </View>
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii }) => ({
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
}));
