import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { CREAM, GOLD, INK, WOOD, type Palette } from './palettes';

// A scene is 400 by 240. Its subject stays within x 85 to 315 and y 65 to 212, which every crop shows.
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 240;

export interface DrawingProps {
  palette: Palette;
  isAlternateLayout: boolean;
}

export interface ShapeProps {
  x: number;
  y: number;
  scale?: number;
  color: string;
}

export function toTransform({ x, y, scale = 1 }: Omit<ShapeProps, 'color'>): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

export function Stroke({ d, color, width }: { d: string; color: string; width: number }): ReactElement {
  return (
    <Path d={d} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />
  );
}

/** `x` and `y` are the foot of the trunk. */
export function Tree(props: ShapeProps): ReactElement {
  return (
    <G transform={toTransform(props)}>
      <Rect x={-3} y={-24} width={6} height={24} rx={2} fill={WOOD} />
      <Path d="M0-20a16 16 0 1 1-20-23a20 20 0 1 1 40 0A16 16 0 1 1 0-20Z" fill={props.color} />
    </G>
  );
}

export function Bush(props: ShapeProps): ReactElement {
  const outline = 'M-20 0a10 10 0 0 1 7-16a13 13 0 0 1 25-1a10 10 0 0 1 8 17Z';
  return <Path transform={toTransform(props)} d={outline} fill={props.color} />;
}

export function Cloud(props: ShapeProps): ReactElement {
  const outline = 'M-24 0a8 8 0 0 1 0-16h3a14 14 0 0 1 26-3a10 10 0 0 1 15 3h4a8 8 0 0 1 0 16Z';
  return <Path transform={toTransform(props)} d={outline} fill={props.color} />;
}

/** `x` and `y` are the foot of the pole. */
export function Flag(props: ShapeProps): ReactElement {
  return (
    <G transform={toTransform(props)}>
      <Path d="M0-18l15 5l-15 5Z" fill={props.color} />
      <Stroke d="M0 0v-18" color={WOOD} width={2} />
    </G>
  );
}

export function Kite(props: ShapeProps): ReactElement {
  return (
    <G transform={toTransform(props)}>
      <Stroke d="M-6 18q-10 4-8 12t-10 12" color={props.color} width={1.5} />
      <Path d="M6-18L13 0L-6 18L-11-8Z" fill={props.color} />
      <Path d="M6-18L1-4L13 0ZM1-4L-6 18L-11-8Z" fill={GOLD} />
    </G>
  );
}

export function Duck(props: ShapeProps): ReactElement {
  return (
    <G transform={toTransform(props)}>
      <Path d="M10-16l7 2.5l-7 2.5Z" fill="#E2744A" />
      <Path d="M-13-10q6 3 14 1a6 6 0 1 1 8 0q4 9-5 9h-9q-7-1-8-10Z" fill={props.color} />
      <Circle cx={6.5} cy={-14.5} r={1} fill={INK} />
    </G>
  );
}

export function Ball(props: ShapeProps): ReactElement {
  return (
    <G transform={toTransform(props)}>
      <Circle r={10} fill={CREAM} />
      <Path d="M0-10a10 10 0 0 0 0 20q-8-10 0-20ZM0-10a10 10 0 0 1 0 20q8-10 0-20Z" fill={props.color} />
    </G>
  );
}

/** Fills the scene from a wavy line at `y` down. */
export function Waves({ y, color }: { y: number; color: string }): ReactElement {
  return <Path d={`M0 ${y}q12.5-7 25 0${'t25 0'.repeat(15)}V240H0Z`} fill={color} />;
}

export function Sky({ palette, isAlternateLayout }: DrawingProps): ReactElement {
  return (
    <>
      <Circle cx={isAlternateLayout ? 112 : 288} cy={88} r={23} fill={palette.sun} />
      <Cloud x={isAlternateLayout ? 322 : 76} y={100} color={CREAM} />
      <Cloud x={isAlternateLayout ? 225 : 170} y={48} scale={0.7} color={CREAM} />
    </>
  );
}

/** Sky, hills and a tree at each side. */
export function Landscape(props: DrawingProps): ReactElement {
  const { palette, isAlternateLayout } = props;
  const farHill = isAlternateLayout ? 'M0 168Q90 176 180 150T400 146' : 'M0 150Q70 120 170 154T400 152';
  return (
    <>
      <Sky {...props} />
      <Path d={`${farHill}V240H0Z`} fill={palette.farHill} />
      <Path d="M0 190Q110 168 220 182T400 176V240H0Z" fill={palette.nearHill} />
      <Tree x={48} y={196} color={palette.foliage} />
      <Tree x={354} y={194} scale={0.85} color={palette.lightFoliage} />
    </>
  );
}

/** A wall in the sky colour, a floor, and a window at each side. */
export function Room({ palette }: Pick<DrawingProps, 'palette'>): ReactElement {
  return (
    <>
      <Rect y={194} width={SCENE_WIDTH} height={46} fill="#E0B47E" />
      <Rect y={188} width={SCENE_WIDTH} height={6} fill={CREAM} />
      {[22, 330].map((x) => (
        <G key={x} transform={`translate(${x} 84)`}>
          <Path d="M0 70V24a24 24 0 0 1 48 0V70Z" fill="#B5DBE5" stroke={CREAM} strokeWidth={5} />
          <Bush x={22} y={67.5} scale={0.85} color={palette.nearHill} />
          <Stroke d="M24 0v70M0 32h48" color={CREAM} width={3} />
        </G>
      ))}
    </>
  );
}

export function Bunting({ palette, y }: Pick<DrawingProps, 'palette'> & { y: number }): ReactElement {
  const colors = [palette.primary, GOLD, palette.secondary];
  return (
    <G transform={`translate(0 ${y})`}>
      <Stroke d="M0 0Q200 44 400 0" color={WOOD} width={1.2} />
      {Array.from({ length: 13 }, (_, index) => {
        const offset = (index - 6) * 30;
        const transform = `translate(${200 + offset} ${22 - offset ** 2 / 1818}) rotate(${-offset / 16})`;
        return (
          <Path key={index} transform={transform} d="M-9 0h18L0 17Z" fill={colors[index % colors.length]} />
        );
      })}
    </G>
  );
}
