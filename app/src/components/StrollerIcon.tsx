import type { LucideProps } from 'lucide-react-native';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

/** Lucide has no stroller, so this one is drawn on its 24-unit grid. */
export function StrollerIcon({ size, color, strokeWidth }: LucideProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M2 6h2l2 4h15v1a5 5 0 0 1-5 5h-5a5 5 0 0 1-5-5v-1M13 10V2a8 8 0 0 1 8 8" />
        <Circle cx={9} cy={20.5} r={1.5} />
        <Circle cx={18} cy={20.5} r={1.5} />
      </G>
    </Svg>
  );
}
