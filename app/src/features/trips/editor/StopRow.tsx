import { replaceEqualDeep } from '@tanstack/react-query';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tag, TagList } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useScaledLineCount } from '../../../components/useIsLargeText';
import { formatLocalTime } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { PlaceThumbnail } from '../../places/PlaceThumbnail';
import type { TimelineItem } from './timeline';
import { LegLine, NapLine, StopMarker, TimelineLine } from './TimelineParts';

const NARROW_SCREEN_WIDTH = 360;
const HANDLE_STYLE = { width: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' } as const;

interface StopRowProps {
  item: TimelineItem;
  canEdit: boolean;
  onPress(stopId: string): void;
  onMove(stopId: string, index: number): void;
}

function StopCard({ item: { stop, index, warnings }, canEdit, onPress, onMove }: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const thumbnailSize = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 44 : 56;
  const noteLineCount = useScaledLineCount(2);
  const nameLineCount = useScaledLineCount(3);
  const { id, place, plannedTime, note } = stop;
  const details = joinDetails([place.name, plannedTime && formatLocalTime(plannedTime), note, ...warnings]);
  const moveActions = [
    { name: 'moveUp', label: t('trips.stop.moveUp') },
    { name: 'moveDown', label: t('trips.stop.moveDown') },
  ];
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        aria-label={t('trips.stop.label', { number: index + 1, details })}
        accessibilityActions={canEdit ? moveActions : []}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(id, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
        }
        onPress={() => onPress(id)}
        style={[styles.button, canEdit && styles.buttonBesideHandle]}
      >
        <PlaceThumbnail place={place} size={thumbnailSize} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={nameLineCount}>
            {place.name}
          </Text>
          <Text variant="label" tone="secondary" numberOfLines={noteLineCount}>
            {note || t(`vocabulary.categories.${place.category}`)}
          </Text>
          {warnings.length > 0 && (
            <TagList>
              {warnings.map((warning) => (
                <Tag key={warning} tone="caution" icon={TriangleAlert} label={warning} />
              ))}
            </TagList>
          )}
        </View>
      </Touchable>
      {canEdit && (
        <Sortable.Handle style={HANDLE_STYLE}>
          <View testID="drag-handle">
            <Icon icon={GripVertical} tone="secondary" />
          </View>
        </Sortable.Handle>
      )}
    </Card>
  );
}

function StopRowContent(props: StopRowProps): ReactElement {
  const { stop, index, nextLeg, napBefore, napAfter } = props.item;
  return (
    <View style={styles.row}>
      <NapLine napWindow={napBefore} />
      <TimelineLine gutter={<StopMarker index={index} plannedTime={stop.plannedTime} />}>
        <StopCard {...props} />
      </TimelineLine>
      {nextLeg && <LegLine leg={nextLeg} />}
      <NapLine napWindow={napAfter} />
    </View>
  );
}

/** The timeline is rebuilt on every edit, so its items are compared by value. */
export const StopRow = memo(
  StopRowContent,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

const styles = StyleSheet.create(({ spacing }) => ({
  row: { gap: spacing.sm },
  card: { flexDirection: 'row' },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  buttonBesideHandle: { paddingEnd: 0 },
  text: { flex: 1, gap: 2 },
}));
