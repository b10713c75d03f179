import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { CREAM, INK, WOOD } from '../palettes';
import { Bush, Landscape, Stroke, type DrawingProps } from '../shapes';

const ELEPHANT_SKIN = '#8E9BAB';

function Giraffe(): ReactElement {
  return (
    <>
      <Stroke d="M108 166v42M119 168v40M143 168v40M153 164v44" color="#E9A43B" width={6.5} />
      <Stroke d="M105 154q-9 6-8 20M159 84l-2-11M166 84v-11" color={WOOD} width={2.5} />
      <Path
        d="M104 162q0-19 28-20l21-54q4-9 15-6l17 10q5 8-4 10l-14-1l-9 58q-1 15-16 15h-26q-12 0-12-12Z"
        fill="#E9A43B"
      />
      <Path d="M156 88q-10 0-12-8q9-2 14 4Z" fill="#E9A43B" />
      <Stroke
        d="M116 158h2M132 153v1M130 166h1M146 160v2M149 141v2M154 125v1M158 109v1"
        color="#B96A24"
        width={7}
      />
      <Circle cx={167} cy={90} r={1.8} fill={INK} />
    </>
  );
}

function Elephant(): ReactElement {
  return (
    <>
      <Stroke d="M300 168q8 6 6 18" color={ELEPHANT_SKIN} width={3} />
      <Path d="M232 210v-42q0-26 34-26t36 30v38h-18v-16h-32v16Z" fill={ELEPHANT_SKIN} />
      <Circle cx={229} cy={160} r={23} fill={ELEPHANT_SKIN} />
      <Stroke d="M214 166q-4 20-16 17t-8-19" color={ELEPHANT_SKIN} width={11} />
      <Path d="M234 146q24-10 24 14q0 22-16 20q-12-4-8-34Z" fill="#B0BAC6" />
      <Stroke d="M223 175q-2 7-8 9" color={CREAM} width={3.5} />
      <Circle cx={220} cy={157} r={2} fill={INK} />
    </>
  );
}

export function ZooDrawing(props: DrawingProps): ReactElement {
  const { palette } = props;
  return (
    <>
      <Landscape {...props} />
      <Stroke d={`M0 184h400M0 194h400M4 202v-24${'m28 24v-24'.repeat(14)}`} color={CREAM} width={3} />
      <Giraffe />
      <Elephant />
      <Bush x={78} y={214} scale={0.8} color={palette.foliage} />
    </>
  );
}
