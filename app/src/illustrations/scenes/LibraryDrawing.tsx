import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { CREAM, GOLD, INK, LIGHT_WOOD, WOOD } from '../palettes';
import { Bunting, Room, Stroke, type DrawingProps } from '../shapes';

const BOOK_HEIGHTS = [26, 22, 28, 24, 20, 27, 23];

function BookRow({ y, colors }: { y: number; colors: string[] }): ReactElement {
  return (
    <>
      {BOOK_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={108 + index * 12.5}
          y={y - height}
          width={10.5}
          height={height}
          rx={1.5}
          fill={colors[index % colors.length]}
        />
      ))}
    </>
  );
}

export function LibraryDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Room palette={palette} />
      <Bunting palette={palette} y={22} />
      <Ellipse cx={246} cy={210} rx={72} ry={11} fill={palette.primaryTint} />
      <Rect x={101} y={84} width={100} height={118} rx={5} fill={WOOD} stroke={LIGHT_WOOD} strokeWidth={6} />
      <Stroke d="M101 123h100M101 162h100" color={LIGHT_WOOD} width={5} />
      <BookRow y={120} colors={[palette.primaryTint, GOLD, CREAM, palette.secondary]} />
      <BookRow y={159} colors={[CREAM, palette.secondary, palette.primaryTint]} />
      <BookRow y={199} colors={[GOLD, palette.primaryTint, palette.secondary, CREAM, palette.nearHill]} />
      <Stroke d="M236 200v10M282 200v10" color={WOOD} width={5} />
      <Rect x={230} y={132} width={58} height={64} rx={20} fill={palette.primary} />
      <Stroke d="M227 174v20h64v-20" color={palette.primary} width={15} />
      <Stroke d="M241 142v.1M259 142v.1" color={LIGHT_WOOD} width={10} />
      <Circle cx={250} cy={152} r={12.5} fill={LIGHT_WOOD} />
      <Ellipse cx={250} cy={176} rx={14} ry={15} fill={LIGHT_WOOD} />
      <Stroke d="M245.5 150v.1M254.5 150v.1M249.5 155h1" color={INK} width={2.6} />
      <Stroke d="M240 190v2M260 190v2" color={LIGHT_WOOD} width={11} />
      <Path d="M233 162q10-1 17 4q7-5 17-4v19q-10-1-17 4q-7-5-17-4Z" fill={CREAM} />
      <Stroke d="M250 167v17" color={palette.secondary} width={1.5} />
    </>
  );
}
