export interface Palette {
  sky: string;
  sun: string;
  farHill: string;
  nearHill: string;
  foliage: string;
  lightFoliage: string;
  primary: string;
  primaryTint: string;
  secondary: string;
}

export const WOOD = '#7A431B';
export const LIGHT_WOOD = '#C98F55';
export const CREAM = '#FCF8EE';
export const GOLD = '#F7B53C';
export const INK = '#35312C';
export const SAND = '#EBC68D';
export const STONE = '#E9DFC8';
export const WATER = '#9BD0DC';
export const DEEP_WATER = '#57AAC2';

export const HONEY: Palette = {
  sky: '#FAE3B8',
  sun: '#F7B53C',
  farHill: '#D8D59C',
  nearHill: '#B5C384',
  foliage: '#62803D',
  lightFoliage: '#86A257',
  primary: '#D9603B',
  primaryTint: '#EFAC86',
  secondary: '#2F8CA3',
};

export const MEADOW: Palette = {
  sky: '#E3EDCB',
  sun: '#F9D47E',
  farHill: '#BCCE90',
  nearHill: '#94AE61',
  foliage: '#4A682D',
  lightFoliage: '#6C8A42',
  primary: '#C8502F',
  primaryTint: '#E8B492',
  secondary: '#2C7A94',
};

export const MORNING: Palette = {
  sky: '#CFE6EC',
  sun: '#FCE5B0',
  farHill: '#AFD1C8',
  nearHill: '#8DBBA6',
  foliage: '#3C7A69',
  lightFoliage: '#5C9A82',
  primary: '#1F6F86',
  primaryTint: '#7FB3C1',
  secondary: '#E2744A',
};

export const BLOSSOM: Palette = {
  sky: '#F9DAD0',
  sun: '#FFF1D2',
  farHill: '#E2CBAE',
  nearHill: '#B0BE8E',
  foliage: '#5E7F55',
  lightFoliage: '#DE8F94',
  primary: '#B2466B',
  primaryTint: '#E2A0AE',
  secondary: '#35857F',
};

export const DUSK: Palette = {
  sky: '#E0DCF2',
  sun: '#FBDD9A',
  farHill: '#BFC6DA',
  nearHill: '#9FBBA4',
  foliage: '#4A7468',
  lightFoliage: '#D79A4A',
  primary: '#5A58A6',
  primaryTint: '#A5A2D6',
  secondary: '#E07358',
};

export const OVERCAST: Palette = { ...MORNING, sky: '#D5DFE6', farHill: '#B7C9C6', nearHill: '#97B5A3' };
