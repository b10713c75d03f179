import type { Trip } from '@kinroam/domain/trips';
import { useId, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../components/Text';
import { Scene, type SceneName } from '../../illustrations/Scene';
import { selectBySeed } from '../../illustrations/selectBySeed';
import { LIGHT_COLORS } from '../../theme/tokens';
import { formatTripSummary } from './formatTrip';

const COVER_SCENES = ['park', 'beach', 'attraction', 'zoo', 'theme_park'] as const satisfies SceneName[];

/** Dark in both themes, behind white text. */
const SHADE_COLOR = LIGHT_COLORS.foreground;
/** In points, so that the first line is shaded however tall the caption grows. */
const GRADIENT_HEIGHT = 125;

function CaptionShade(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={GRADIENT_HEIGHT}
          >
            <Stop offset={0} stopColor={SHADE_COLOR} stopOpacity={0} />
            <Stop offset={0.45} stopColor={SHADE_COLOR} stopOpacity={0.55} />
            <Stop offset={1} stopColor={SHADE_COLOR} stopOpacity={0.7} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface TripCoverProps {
  trip: Trip;
  titleVariant: 'title' | 'largeTitle';
  /** Fills the space above the title. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The trip's title and summary on an illustration. It grows with its text. */
export function TripCover({ trip, titleVariant, children, style }: TripCoverProps): ReactElement {
  return (
    <View style={[styles.cover, style]}>
      <Scene category={selectBySeed(COVER_SCENES, trip.id)} seed={trip.id} style={styles.fill} />
      <View>{children}</View>
      <View style={styles.caption}>
        <CaptionShade />
        <Text role="heading" variant={titleVariant} tone="onColor">
          {trip.title}
        </Text>
        <Text variant="label" tone="onColor">
          {formatTripSummary(trip)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  cover: { justifyContent: 'space-between' },
  fill: { position: 'absolute', inset: 0 },
  caption: { paddingHorizontal: spacing.lg, paddingTop: 56, paddingBottom: spacing.md },
}));
