import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { CREAM, GOLD, SAND, STONE, WOOD } from '../palettes';
import { Bush, Flag, Landscape, type DrawingProps, type ShapeProps } from '../shapes';

function Tower({ x, y, color }: ShapeProps): ReactElement {
  return (
    <>
      <Rect x={x - 17} y={y} width={34} height={210 - y} fill={CREAM} />
      <Path d={`M${x - 22} ${y + 1}l22-36l22 36Z`} fill={color} />
      <Path d={`M${x - 5} ${y + 28}v-10a5 5 0 0 1 10 0v10Z`} fill={color} />
      <Flag x={x} y={y - 33} scale={0.8} color={GOLD} />
    </>
  );
}

export function AttractionDrawing(props: DrawingProps): ReactElement {
  const { palette } = props;
  return (
    <>
      <Landscape {...props} />
      <Tower x={200} y={114} color={palette.secondary} />
      <Path d={`M146 210v-56${'h12v8h12v-8'.repeat(4)}h12v56Z`} fill={STONE} />
      <Tower x={132} y={140} color={palette.primary} />
      <Tower x={268} y={140} color={palette.primary} />
      <Path d="M184 210v-20a16 16 0 0 1 32 0v20Z" fill={WOOD} />
      <Path d="M184 210h32q4 16 34 30h-76q14-14 10-30Z" fill={SAND} />
      <Bush x={110} y={212} scale={0.8} color={palette.foliage} />
      <Bush x={290} y={212} scale={0.7} color={palette.foliage} />
    </>
  );
}
