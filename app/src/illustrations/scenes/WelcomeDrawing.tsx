import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { CREAM, GOLD, INK, SAND, WOOD } from '../palettes';
import { Kite, Landscape, Stroke, toTransform, Tree, type DrawingProps, type ShapeProps } from '../shapes';

function Person({
  x,
  y,
  scale,
  color,
  skinColor,
}: Required<ShapeProps> & { skinColor: string }): ReactElement {
  return (
    <G transform={toTransform({ x, y, scale })}>
      <Stroke d="M-5-28l-2 26M5-28l3 26" color={INK} width={6} />
      <Path d="M-13-26l2-24a11 11 0 0 1 22 0l2 24Z" fill={color} />
      <Circle cy={-71} r={10} fill={skinColor} />
      <Path d="M-10.5-69a10.5 11.5 0 1 1 21-3q-10 1-14-5q-1 6-7 8Z" fill={INK} />
    </G>
  );
}

export function WelcomeDrawing(props: DrawingProps): ReactElement {
  const { palette } = props;
  return (
    <>
      <Landscape {...props} />
      <Path d="M96 240Q150 196 230 190T330 180Q300 196 286 206T300 240Z" fill={SAND} />
      <Tree x={96} y={190} scale={1.3} color={palette.lightFoliage} />
      <Stroke d="M284 164Q282 138 255 98" color={WOOD} width={1} />
      <Kite x={252} y={84} color={palette.primary} />
      <Stroke
        d="M159 158l13 22l8-2M220 160l-14 20l-9-2M240 160l12 21l7-4M275 176l9-12"
        color="#B97A50"
        width={4.5}
      />
      <Person x={150} y={212} scale={1.08} color={palette.secondary} skinColor="#9A6240" />
      <Person x={189} y={212} scale={0.62} color={GOLD} skinColor="#C68A5E" />
      <Person x={230} y={212} scale={1.02} color={palette.primary} skinColor="#E5AE85" />
      <Person x={267} y={212} scale={0.7} color={CREAM} skinColor="#C68A5E" />
    </>
  );
}
