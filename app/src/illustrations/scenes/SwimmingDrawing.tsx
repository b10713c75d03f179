import type { ReactElement } from 'react';
import { Ellipse, Rect } from 'react-native-svg';
import { CREAM, DEEP_WATER, GOLD, WATER, WOOD } from '../palettes';
import { Ball, Duck, Landscape, Stroke, Waves, type DrawingProps } from '../shapes';

export function SwimmingDrawing(props: DrawingProps): ReactElement {
  const { palette } = props;
  return (
    <>
      <Landscape {...props} />
      <Rect y={168} width={400} height={72} fill={CREAM} />
      <Waves y={180} color={WATER} />
      <Stroke d="M100 168v-60M122 168v-56M100 126h22M100 141h22M100 156h22" color={WOOD} width={4} />
      <Stroke d="M98 110h24c34 0 20 34 38 44s14 28 34 30" color={palette.secondary} width={10} />
      <Stroke
        d="M280 196v-40a8 8 0 0 1 16 0v10M298 196v-40a8 8 0 0 1 16 0v10M280 174h18M280 186h18"
        color="#6F8791"
        width={3.5}
      />
      <Ellipse cx={234} cy={192} rx={22} ry={9} fill="none" stroke={palette.primary} strokeWidth={10} />
      <Stroke d="M220 183l3 4M248 183l-3 4M221 197l-3 4M247 197l3 4" color={CREAM} width={5} />
      <Ball x={206} y={124} scale={1.3} color={palette.primary} />
      <Waves y={210} color={DEEP_WATER} />
      <Duck x={132} y={208} scale={1.2} color={GOLD} />
    </>
  );
}
