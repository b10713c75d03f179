import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { GOLD, SAND, WOOD } from '../palettes';
import { Ball, Flag, Kite, Landscape, Stroke, type DrawingProps } from '../shapes';

function Slide({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Stroke d="M104 208V124M138 208V124M104 152h34M104 171h34M104 190h34" color={WOOD} width={5} />
      <Path d="M93 126L121 94L149 126Z" fill={palette.primary} />
      <Flag x={121} y={96} color={GOLD} />
      <Stroke d="M139 151C170 151 168 205 204 205" color={palette.secondary} width={9} />
    </>
  );
}

function Seesaw({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Kite x={172} y={104} color={palette.secondary} />
      <Stroke d="M114 194l-4-14M182 174l-4-14" color={WOOD} width={4} />
      <Path d="M133 209L149 182L165 209Z" fill={palette.secondary} />
      <Stroke d="M96 199L202 168" color={palette.primary} width={8} />
      <Circle cx={149} cy={184} r={5.5} fill={GOLD} />
      <Ball x={192} y={203} scale={0.8} color={palette.primary} />
    </>
  );
}

export function PlaygroundDrawing(props: DrawingProps): ReactElement {
  const { palette, isAlternateLayout } = props;
  return (
    <>
      <Landscape {...props} />
      <Path d="M0 214Q200 180 400 214V240H0Z" fill={SAND} />
      {isAlternateLayout ? <Seesaw {...props} /> : <Slide {...props} />}
      <Stroke d="M218 208L232 126L246 208M280 208L294 126L308 208M230 126h66" color={WOOD} width={5} />
      <Stroke d="M254 128v54M272 128v54" color={WOOD} width={1.6} />
      <Stroke d="M252 184h22" color={palette.primary} width={6} />
    </>
  );
}
