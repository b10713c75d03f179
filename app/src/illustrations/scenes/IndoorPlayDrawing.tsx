import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { CREAM, GOLD, WOOD } from '../palettes';
import { Bunting, Room, Stroke, type DrawingProps, type ShapeProps } from '../shapes';

function BallRow({ x, y, color }: ShapeProps): ReactElement {
  return <Stroke d={`M${x} ${y}v.1${'m36 0v.1'.repeat(2)}`} color={color} width={13} />;
}

export function IndoorPlayDrawing({ palette, isAlternateLayout }: DrawingProps): ReactElement {
  return (
    <>
      <Room palette={palette} />
      <Bunting palette={palette} y={isAlternateLayout ? 44 : 30} />
      <Rect x={96} y={132} width={56} height={78} rx={5} fill={palette.primary} />
      <Path d="M90 134L124 94L158 134Z" fill={GOLD} />
      <Path d="M110 210v-20a14 14 0 0 1 28 0v20Z" fill={palette.primaryTint} />
      <Circle cx={124} cy={153} r={10} fill={CREAM} />
      <Stroke d="M154 146C184 146 178 184 212 186" color={palette.secondary} width={10} />
      <BallRow x={216} y={170} color={palette.primary} />
      <BallRow x={206} y={179} color={GOLD} />
      <BallRow x={218} y={181} color={CREAM} />
      <BallRow x={230} y={178} color={palette.secondary} />
      <Rect x={192} y={182} width={120} height={29} rx={9} fill={palette.primaryTint} />
      <Stroke d="M210 197v.1m21 0v.1m21 0v.1m21 0v.1m21 0v.1" color={CREAM} width={8} />
      <Stroke d="M264 128q-6 16 2 40" color={WOOD} width={1.2} />
      <Ellipse cx={264} cy={113} rx={14} ry={17} fill={palette.secondary} />
    </>
  );
}
