import type { Child } from '@kinroam/domain/family';
import type { PlannedStop, StopRole } from '@kinroam/domain/planner';
import { evaluatePlace, SUGGESTION_RADIUS_METERS } from '@kinroam/domain/suggestions';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Tag, TagList } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useScaledLineCount } from '../../../components/useIsLargeText';
import { formatLocalTime } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { useAppNavigation } from '../../../navigation/routes';
import { CategoryLabel } from '../../places/CategoryLabel';
import { PlaceThumbnail } from '../../places/PlaceThumbnail';
import { ReasonTags } from '../../suggestions/for-you/ReasonTags';

const THUMBNAIL_SIZE = 48;

interface PlannedStopCardProps {
  stop: PlannedStop;
  stopRole: StopRole;
  familyChildren: Child[];
  onSwap(): void;
}

export function PlannedStopCard({
  stop,
  stopRole,
  familyChildren,
  onSwap,
}: PlannedStopCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nameLineCount = useScaledLineCount(3);
  const { place, schedule, plannedTime } = stop;
  // Reasons do not depend on the distance.
  const { reasons } = evaluatePlace(place, {
    children: familyChildren,
    distanceMeters: 0,
    radiusMeters: SUGGESTION_RADIUS_METERS.weekend,
  });
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={joinDetails([
            formatLocalTime(plannedTime),
            place.name,
            t(`vocabulary.categories.${place.category}`),
          ])}
          onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
          style={styles.button}
        >
          <PlaceThumbnail place={place} size={THUMBNAIL_SIZE} />
          <View style={styles.text}>
            <CategoryLabel category={place.category} />
            <Text variant="bodyStrong" numberOfLines={nameLineCount}>
              {place.name}
            </Text>
          </View>
        </Touchable>
        <IconButton
          variant="plain"
          icon={ArrowLeftRight}
          label={t('planner.swap.action', { name: place.name })}
          onPress={onSwap}
        />
      </View>
      <Text variant="label" tone="secondary">
        {t(`planner.plan.roles.${stopRole}`)}
      </Text>
      <TagList>
        <ReasonTags reasons={reasons} />
        {schedule === null && <Tag icon={Clock} label={t('planner.plan.hoursUnknown')} />}
      </TagList>
    </Card>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
}));
