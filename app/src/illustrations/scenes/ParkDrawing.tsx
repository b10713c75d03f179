import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';
import { CREAM, GOLD, WATER, WOOD } from '../palettes';
import { Ball, Bush, Duck, Kite, Landscape, Stroke, Tree, type DrawingProps } from '../shapes';

function Pond(): ReactElement {
  return (
    <>
      <Ellipse cx={216} cy={203} rx={68} ry={15} fill={WATER} />
      <Duck x={228} y={205} color={CREAM} />
      <Duck x={202} y={207} scale={0.55} color={GOLD} />
      <Duck x={184} y={205} scale={0.55} color={GOLD} />
    </>
  );
}

function Bench({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Stroke d="M194 208v-32M240 208v-32" color={WOOD} width={4} />
      <Stroke d="M188 176h58M188 185h58M185 196h64" color={palette.primary} width={5.5} />
      <Ball x={166} y={204} scale={0.7} color={palette.secondary} />
    </>
  );
}

export function ParkDrawing(props: DrawingProps): ReactElement {
  const { palette, isAlternateLayout } = props;
  return (
    <>
      <Landscape {...props} />
      <Tree x={isAlternateLayout ? 146 : 132} y={190} scale={1.6} color={palette.foliage} />
      <Tree x={284} y={188} scale={1.15} color={palette.lightFoliage} />
      <Bush x={102} y={210} scale={0.8} color={palette.lightFoliage} />
      <Kite x={230} y={98} color={palette.primary} />
      {isAlternateLayout ? <Bench {...props} /> : <Pond />}
    </>
  );
}
