import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { CREAM, GOLD, LIGHT_WOOD, WOOD } from '../palettes';
import { Landscape, Stroke, type DrawingProps } from '../shapes';

function Awning({ color }: { color: string }): ReactElement {
  return (
    <>
      {Array.from({ length: 7 }, (_, index) => (
        <Path
          key={index}
          d={`M${103 + index * 20} 122h20v18a10 10 0 0 1-20 0Z`}
          fill={index % 2 ? CREAM : color}
        />
      ))}
    </>
  );
}

export function RestaurantDrawing(props: DrawingProps): ReactElement {
  const { palette } = props;
  return (
    <>
      <Landscape {...props} />
      <Rect x={110} y={102} width={126} height={108} rx={4} fill={palette.primaryTint} />
      <Rect x={122} y={146} width={62} height={44} rx={3} fill={CREAM} />
      <Path d="M196 210v-64h28v64Z" fill={palette.secondary} />
      <Circle cx={218} cy={182} r={2} fill={GOLD} />
      <Path d="M130 174h18v4a9 9 0 0 1-18 0Z" fill={palette.secondary} />
      <Path d="M158 176h18l-3 11h-12Z" fill={LIGHT_WOOD} />
      <Path d="M157 176a10 10 0 0 1 20 0Z" fill={palette.primary} />
      <Stroke d="M120 190h66" color={WOOD} width={4} />
      <Awning color={palette.primary} />
      <Circle cx={173} cy={96} r={21} fill={CREAM} />
      <Stroke
        d="M162 85v7a4.5 4.5 0 0 0 9 0v-7M166.5 85v23M182 108v-23q-6 6-5 14h5"
        color={palette.primary}
        width={2.2}
      />
      <Stroke
        d="M278 209v-72M262 186h32M250 209v-30M250 196h11v13M306 209v-30M306 196h-11v13"
        color={WOOD}
        width={3.5}
      />
      <Path d="M247 152a31 22 0 0 1 62 0Z" fill={palette.secondary} />
    </>
  );
}
