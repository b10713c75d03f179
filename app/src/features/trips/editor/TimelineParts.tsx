import type { TravelLeg, TripSettings } from '@kinroam/domain/trips';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { InlineIcon } from '../../../components/InlineIcon';
import { Text } from '../../../components/Text';
import { formatLocalTime } from '../../../format/dates';
import { joinDetails } from '../../../format/lists';
import { formatDistance, formatDuration } from '../../../format/numbers';

const GUTTER_WIDTH = 52;
const MARKER_SIZE = 26;
/** The height of a stop's card without warnings. Beside a taller card the marker stays at the top. */
const MARKER_COLUMN_HEIGHT = 78;
const DOT_KEYS = [0, 1, 2, 3];

/** A line of the timeline: a narrow gutter, then its content. */
export function TimelineLine({
  gutter,
  children,
}: {
  gutter?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.line}>
      <View aria-hidden style={styles.gutter}>
        {gutter}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

export function StopMarker({
  index,
  plannedTime,
}: {
  index: number;
  plannedTime: string | null;
}): ReactElement {
  return (
    <View style={styles.markerColumn}>
      <View style={styles.marker}>
        <Text variant="captionStrong" tone="inverse" maxFontSizeMultiplier={1.3}>
          {index + 1}
        </Text>
      </View>
      {plannedTime !== null && (
        <Text variant="caption" tone="secondary" isCentered maxFontSizeMultiplier={1.5}>
          {formatLocalTime(plannedTime).replace(/\s/g, ' ')}
        </Text>
      )}
    </View>
  );
}

export function LegLine({
  leg: { mode, durationMinutes, distanceMeters },
}: {
  leg: TravelLeg;
}): ReactElement {
  const { t } = useTranslation();
  const duration = t(`trips.editor.leg.${mode}`, { duration: formatDuration(durationMinutes) });
  return (
    <TimelineLine
      gutter={DOT_KEYS.map((key) => (
        <View key={key} style={styles.dot} />
      ))}
    >
      <View style={styles.leg}>
        <InlineIcon icon={mode === 'walking' ? Footprints : Car} size={15} tone="secondary" />
        <Text variant="caption" tone="secondary" style={styles.label}>
          {joinDetails([duration, formatDistance(distanceMeters)])}
        </Text>
      </View>
    </TimelineLine>
  );
}

export function NapLine({ napWindow }: { napWindow: TripSettings['napWindow'] }): ReactNode {
  const { t } = useTranslation();
  if (napWindow === null) return null;
  const range = t('common.range', {
    start: formatLocalTime(napWindow.start),
    end: formatLocalTime(napWindow.end),
  });
  return (
    <TimelineLine>
      <View style={styles.nap}>
        <InlineIcon icon={Moon} size={16} tone="secondary" />
        <Text variant="label" tone="secondary" style={styles.label}>
          {joinDetails([t('trips.editor.nap'), range])}
        </Text>
      </View>
    </TimelineLine>
  );
}

const styles = StyleSheet.create(({ colors, spacing, radii, touchTarget }) => ({
  line: { flexDirection: 'row', gap: spacing.sm },
  gutter: {
    width: GUTTER_WIDTH,
    marginStart: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  content: { flex: 1 },
  markerColumn: {
    minHeight: MARKER_COLUMN_HEIGHT,
    marginBottom: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.foreground,
  },
  dot: { width: 2, height: 2, borderRadius: 1, backgroundColor: colors.secondary },
  leg: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  nap: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  label: { flexShrink: 1 },
}));
