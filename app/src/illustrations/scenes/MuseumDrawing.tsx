import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { CREAM, GOLD, STONE } from '../palettes';
import { Landscape, Stroke, type DrawingProps } from '../shapes';

export function MuseumDrawing(props: DrawingProps): ReactElement {
  const { palette, isAlternateLayout } = props;
  return (
    <>
      <Landscape {...props} />
      {isAlternateLayout && <Path d="M166 110a34 36 0 0 1 68 0Z" fill={palette.primaryTint} />}
      <Rect x={124} y={124} width={152} height={74} fill={palette.primaryTint} />
      <Path d="M114 126L200 86L286 126Z" fill={palette.primary} />
      <Circle cx={200} cy={110} r={7} fill={GOLD} />
      <Path d="M188 198v-30a12 12 0 0 1 24 0v30Z" fill={palette.primary} />
      <Stroke d="M138 136v60M168 136v60M232 136v60M262 136v60" color={CREAM} width={13} />
      <Rect x={118} y={124} width={164} height={9} rx={2} fill={CREAM} />
      <Path d="M191 133h18v17l-9-5l-9 5Z" fill={palette.secondary} />
      <Rect x={114} y={195} width={172} height={9} rx={2} fill={CREAM} />
      <Rect x={104} y={203} width={192} height={8} rx={2} fill={STONE} />
    </>
  );
}
