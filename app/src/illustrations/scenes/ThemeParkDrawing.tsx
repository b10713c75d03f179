import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { CREAM, GOLD, WOOD } from '../palettes';
import { Flag, Landscape, Stroke, type DrawingProps } from '../shapes';

const WHEEL_RADIUS = 54;
const CABIN_COUNT = 8;
const CABIN_POSITIONS = Array.from({ length: CABIN_COUNT }, (_, index) => {
  const angle = ((index + 0.5) * 2 * Math.PI) / CABIN_COUNT;
  return { x: WHEEL_RADIUS * Math.cos(angle), y: WHEEL_RADIUS * Math.sin(angle) };
});

function FerrisWheel({ palette }: DrawingProps): ReactElement {
  return (
    <G transform="translate(160 128)">
      <Circle r={WHEEL_RADIUS} fill="none" stroke={palette.primaryTint} strokeWidth={4} />
      <Stroke
        d={CABIN_POSITIONS.map(({ x, y }) => `M0 0L${x} ${y}`).join('')}
        color={palette.primaryTint}
        width={2.5}
      />
      {CABIN_POSITIONS.map(({ x, y }, index) => (
        <Path
          key={index}
          d={`M${x - 10} ${y - 2}h20v5a10 10 0 0 1-20 0Z`}
          fill={index % 2 ? palette.secondary : palette.primary}
        />
      ))}
      <Stroke d="M-26 81L0 0L26 81" color={WOOD} width={5} />
      <Circle r={8} fill={GOLD} />
    </G>
  );
}

export function ThemeParkDrawing(props: DrawingProps): ReactElement {
  const { palette } = props;
  return (
    <>
      <Landscape {...props} />
      <FerrisWheel {...props} />
      <Rect x={232} y={172} width={72} height={38} fill={CREAM} />
      <Path d="M256 210q10-12 12-30q2 18 12 30ZM232 172h9v38h-9ZM295 172h9v38h-9Z" fill={palette.primary} />
      <Path d="M225 174q30-14 43-40q13 26 43 40Z" fill={palette.primary} />
      <Path d="M244 174q18-16 24-40l-7 40ZM292 174q-18-16-24-40l7 40Z" fill={CREAM} />
      <Flag x={268} y={136} color={palette.secondary} />
    </>
  );
}
