import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { CREAM, DEEP_WATER, GOLD, INK, LIGHT_WOOD, SAND, WATER } from '../palettes';
import { Stroke, toTransform, Waves, type DrawingProps, type ShapeProps } from '../shapes';

function Fish({ x, y, scale, color }: Required<ShapeProps>): ReactElement {
  return (
    <G transform={toTransform({ x, y, scale })}>
      <Path d="M-16 0l-14-11q4 11 0 22ZM-8-10q6-12 16-2Z" fill={color} />
      <Ellipse rx={21} ry={13} fill={color} />
      <Stroke d="M3-10.5q-4 10.5 0 21M-9-9q-3 9 0 18" color={CREAM} width={4} />
      <Circle cx={12} cy={-3} r={2} fill={INK} />
    </G>
  );
}

function Jellyfish({ color }: { color: string }): ReactElement {
  return (
    <>
      <Stroke
        d="M264 108q-5 8 0 15t0 14M275 108q-5 10 0 18t0 17M286 108q-5 8 0 15t0 14"
        color={CREAM}
        width={2.5}
      />
      <Path d="M254 106a21 22 0 0 1 42 0q0 4-4 4h-34q-4 0-4-4Z" fill={color} />
      <Stroke d="M269 100v.1M281 100v.1" color={INK} width={3} />
    </>
  );
}

export function AquariumDrawing({ palette, isAlternateLayout }: DrawingProps): ReactElement {
  return (
    <>
      <Waves y={34} color={WATER} />
      <Waves y={74} color="#7CBFD1" />
      <Waves y={152} color={DEEP_WATER} />
      <Path d="M0 204Q100 190 200 204T400 198V240H0Z" fill={SAND} />
      <Stroke
        d="M98 206q-12-18 0-34t0-34M114 206q10-12 0-24t2-22M40 204q-12-20 0-40t0-40M362 206q-12-18 0-34t0-34"
        color="#2F7A66"
        width={7}
      />
      <Stroke d="M292 210v-42M292 196q-16-2-16-18M292 188q15-2 15-16" color="#E8806A" width={7} />
      <Fish x={184} y={132} scale={1.75} color={isAlternateLayout ? GOLD : '#E8743F'} />
      <Fish x={226} y={182} scale={0.7} color={isAlternateLayout ? '#E8743F' : GOLD} />
      <Fish x={122} y={94} scale={0.6} color={palette.primary} />
      <Jellyfish color={palette.sun} />
      <Stroke
        d="M232 112v.1M226 96v.1M234 82v.1M66 120v.1M60 104v.1M334 140v.1M340 122v.1"
        color={CREAM}
        width={6}
      />
      <Stroke d="M160 208h10M184 212h3" color={LIGHT_WOOD} width={7} />
    </>
  );
}
