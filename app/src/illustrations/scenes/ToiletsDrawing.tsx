import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { CREAM } from '../palettes';
import { Bush, Landscape, Stroke, type DrawingProps } from '../shapes';

function Door({ x, color, figure }: { x: number; color: string; figure: string }): ReactElement {
  return (
    <G transform={`translate(${x} 210)`}>
      <Path d="M-20 0v-48a20 20 0 0 1 40 0V0Z" fill={color} />
      <Circle cy={-50} r={4.5} fill={CREAM} />
      <Path d={figure} fill={CREAM} />
    </G>
  );
}

export function ToiletsDrawing(props: DrawingProps): ReactElement {
  const { palette } = props;
  return (
    <>
      <Landscape {...props} />
      <Rect x={132} y={126} width={136} height={84} fill={CREAM} />
      <Path d="M118 130L146 92H254L282 130Z" fill={palette.primary} />
      <Rect x={179} y={99} width={42} height={24} rx={7} fill={CREAM} />
      <Stroke d="M186 106l3 11l4-8l4 8l3-11M214 107a5.5 5.5 0 1 0 0 9" color={palette.primary} width={2.2} />
      <Door x={170} color={palette.secondary} figure="M-6-43H6v14H4v11H-4v-11h-2Z" />
      <Door x={230} color={palette.primary} figure="M-4-43H4l6 17H4v8H-4v-8h-6Z" />
      <Bush x={116} y={211} color={palette.foliage} />
      <Bush x={284} y={211} scale={0.8} color={palette.lightFoliage} />
    </>
  );
}
