import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { CREAM, DEEP_WATER, GOLD, WATER, WOOD } from '../palettes';
import { Cloud, Duck, Stroke, Tree, type DrawingProps } from '../shapes';

export function RainDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M0 160Q90 130 190 160T400 156V240H0Z" fill={palette.farHill} />
      <Path d="M0 190Q110 168 220 182T400 176V240H0Z" fill={palette.nearHill} />
      <Tree x={86} y={196} color={palette.foliage} />
      <Tree x={318} y={194} scale={0.8} color={palette.lightFoliage} />
      <Cloud x={150} y={70} scale={1.3} color={CREAM} />
      <Cloud x={256} y={80} color={CREAM} />
      <Stroke
        d="M128 84l-3 9M156 82l-3 9M136 112l-3 9M244 92l-3 9M272 94l-3 9M280 126l-3 9M128 150l-3 9M266 160l-3 9"
        color={DEEP_WATER}
        width={3}
      />
      <Ellipse cx={200} cy={210} rx={72} ry={13} fill={WATER} />
      <G transform="translate(208 196) rotate(-8)">
        <Stroke d="M0-88V-8a7 7 0 0 0 14 0" color={WOOD} width={3.5} />
        <Path d="M-50-46a50 38 0 0 1 100 0q-17-10-33 0q-17-10-34 0q-16-10-33 0Z" fill={palette.secondary} />
      </G>
      <Duck x={182} y={212} scale={1.6} color={GOLD} />
    </>
  );
}
