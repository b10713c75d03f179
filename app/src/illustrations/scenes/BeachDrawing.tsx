import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { CREAM, DEEP_WATER, WATER, WOOD } from '../palettes';
import { Ball, Flag, Sky, Stroke, Waves, type DrawingProps } from '../shapes';

function Parasol({ palette }: DrawingProps): ReactElement {
  return (
    <G transform="translate(152 206) rotate(-10)">
      <Stroke d="M0 0v-112" color={WOOD} width={4} />
      <Path d="M-50-72a50 38 0 0 1 100 0Z" fill={palette.primary} />
      <Path d="M-30-72q4-32 30-38q-10 14-10 38ZM30-72q-4-32-30-38q10 14 10 38Z" fill={CREAM} />
    </G>
  );
}

export function BeachDrawing(props: DrawingProps): ReactElement {
  const { palette } = props;
  return (
    <>
      <Sky {...props} />
      <Rect y={142} width={400} height={60} fill={DEEP_WATER} />
      <Waves y={164} color={WATER} />
      <Path d="M228 140h38l-7 9h-25Z" fill={palette.primary} />
      <Path d="M248 137v-34l17 34ZM245 137v-25l-14 25Z" fill={CREAM} />
      <Path d="M-4 180Q100 166 210 184T404 180V244H-4Z" fill="#F3D9A6" stroke={CREAM} strokeWidth={4} />
      <Path d="M112 198h72l12 13h-94Z" fill={palette.secondary} />
      <Parasol {...props} />
      <Path d="M238 212l3-28h5v4h5v-4h5v10h3v-22h5v4h6v-4h5v22h3v-10h5v4h5v-4h5l3 28Z" fill="#D9A55F" />
      <Path d="M261 212v-7a6 6 0 0 1 12 0v7Z" fill="#B07B3A" />
      <Flag x={267} y={176} color={palette.primary} />
      <Ball x={214} y={204} scale={0.9} color={palette.primary} />
    </>
  );
}
