import type { Category } from '@kinroam/domain/places';
import { memo, type ComponentType, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { BLOSSOM, DUSK, HONEY, MEADOW, MORNING, OVERCAST, type Palette } from './palettes';
import { AquariumDrawing } from './scenes/AquariumDrawing';
import { AttractionDrawing } from './scenes/AttractionDrawing';
import { BeachDrawing } from './scenes/BeachDrawing';
import { IndoorPlayDrawing } from './scenes/IndoorPlayDrawing';
import { LibraryDrawing } from './scenes/LibraryDrawing';
import { MuseumDrawing } from './scenes/MuseumDrawing';
import { ParkDrawing } from './scenes/ParkDrawing';
import { PlaygroundDrawing } from './scenes/PlaygroundDrawing';
import { RainDrawing } from './scenes/RainDrawing';
import { RestaurantDrawing } from './scenes/RestaurantDrawing';
import { SwimmingDrawing } from './scenes/SwimmingDrawing';
import { ThemeParkDrawing } from './scenes/ThemeParkDrawing';
import { ToiletsDrawing } from './scenes/ToiletsDrawing';
import { WelcomeDrawing } from './scenes/WelcomeDrawing';
import { ZooDrawing } from './scenes/ZooDrawing';
import { selectBySeed } from './selectBySeed';
import { SCENE_HEIGHT, SCENE_WIDTH, type DrawingProps } from './shapes';

export type SceneName = Category | 'welcome' | 'rain';

const SCENES: Record<SceneName, { Drawing: ComponentType<DrawingProps>; defaultPalette: Palette }> = {
  playground: { Drawing: PlaygroundDrawing, defaultPalette: HONEY },
  park: { Drawing: ParkDrawing, defaultPalette: MEADOW },
  museum: { Drawing: MuseumDrawing, defaultPalette: MORNING },
  zoo: { Drawing: ZooDrawing, defaultPalette: MEADOW },
  aquarium: { Drawing: AquariumDrawing, defaultPalette: MORNING },
  theme_park: { Drawing: ThemeParkDrawing, defaultPalette: BLOSSOM },
  swimming: { Drawing: SwimmingDrawing, defaultPalette: HONEY },
  beach: { Drawing: BeachDrawing, defaultPalette: HONEY },
  library: { Drawing: LibraryDrawing, defaultPalette: DUSK },
  indoor_play: { Drawing: IndoorPlayDrawing, defaultPalette: BLOSSOM },
  restaurant: { Drawing: RestaurantDrawing, defaultPalette: HONEY },
  attraction: { Drawing: AttractionDrawing, defaultPalette: DUSK },
  toilets: { Drawing: ToiletsDrawing, defaultPalette: MORNING },
  welcome: { Drawing: WelcomeDrawing, defaultPalette: HONEY },
  rain: { Drawing: RainDrawing, defaultPalette: OVERCAST },
};

const PALETTES = [HONEY, MEADOW, MORNING, BLOSSOM, DUSK] as const;
const LAYOUTS = [
  { isAlternateLayout: false, isMirrored: false },
  { isAlternateLayout: false, isMirrored: true },
  { isAlternateLayout: true, isMirrored: false },
  { isAlternateLayout: true, isMirrored: true },
] as const;

interface SceneProps {
  category: SceneName;
  /** Selects the palette and layout, usually by a place id. */
  seed?: string;
  /** Sets the size. The scene is cropped to fill it. */
  style?: StyleProp<ViewStyle>;
}

const SceneSvg = memo(function SceneSvg({ category, seed = '' }: Omit<SceneProps, 'style'>): ReactElement {
  const { Drawing, defaultPalette } = SCENES[category];
  const palette = seed === '' ? defaultPalette : selectBySeed(PALETTES, seed);
  const { isAlternateLayout, isMirrored } = selectBySeed<(typeof LAYOUTS)[number]>(LAYOUTS, seed);
  // The toilets have lettering, which must not be reversed.
  const transform =
    isMirrored && category !== 'toilets' ? `translate(${SCENE_WIDTH} 0) scale(-1 1)` : undefined;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={palette.sky} />
      <G transform={transform}>
        <Drawing palette={palette} isAlternateLayout={isAlternateLayout} />
      </G>
    </Svg>
  );
});

export function Scene({ category, seed, style }: SceneProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <SceneSvg category={category} seed={seed} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
