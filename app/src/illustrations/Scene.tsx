import type { Category } from '@kinroam/domain/places';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { selectBySeed } from './selectBySeed';

export type SceneName = Category | 'welcome' | 'rain';

interface SceneProps {
  category: SceneName;
  /** Selects the palette and layout, usually by a place id. */
  seed?: string;
  /** Sets the size. The scene is cropped to fill it. */
  style?: StyleProp<ViewStyle>;
}

export function Scene({ seed = '', style }: SceneProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 400 240" preserveAspectRatio="xMidYMax slice">
        <Rect width={400} height={240} fill={selectBySeed(['#E3EDCB', '#FAE3B8', '#CFE6EC'], seed)} />
        <Circle cx={260} cy={70} r={26} fill="#F9D47E" />
        <Path d="M0 170Q100 130 200 165T400 155V240H0Z" fill="#B5C88A" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
