import type { Category } from '@kinroam/domain/places';

// This file imports nothing from React Native, so that the map page can use it too.

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { thumbnail: 12, control: 14, card: 20, sheet: 26, full: 999 } as const;
export const MIN_TOUCH_TARGET = 44;
export const AVATAR_SIZE = 40;
export const ICON_STROKE_WIDTH = 1.75;
export const ANIMATION_DURATION_MS = 220;
export const HEADING_FONT_FAMILY = 'Fraunces_600SemiBold';

export const TYPOGRAPHY = {
  display: { fontFamily: HEADING_FONT_FAMILY, fontSize: 44, lineHeight: 52 },
  largeTitle: { fontFamily: HEADING_FONT_FAMILY, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: HEADING_FONT_FAMILY, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: HEADING_FONT_FAMILY, fontSize: 20, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  labelStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const LIGHT_COLORS = {
  canvas: '#F1F0EB',
  card: '#FBFAF7',
  sheet: '#F1F0EB',
  fill: '#E7E5DE',
  divider: '#DEDCD4',
  border: '#C9C7BE',
  /** The outline of an unchecked control. */
  outline: '#87857D',
  foreground: '#141412',
  secondary: '#5E5D58',
  /** Text on `foreground` or `danger`. */
  inverse: '#FBFAF7',
  /** Text on a category colour or a shaded picture, in both themes. */
  onColor: '#FFFFFF',
  positive: '#17603A',
  positiveTint: '#E2F1E6',
  caution: '#7C4A0B',
  cautionTint: '#FCEFD2',
  danger: '#A8271B',
  dangerTint: '#FBE4E0',
  star: '#C07204',
  scrim: 'rgba(20, 20, 18, 0.45)',
  mapLand: '#ECE9E0',
  mapPark: '#D3E0B8',
  mapWater: '#BFDCE5',
  mapRoad: '#FBFAF7',
};
export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  canvas: '#0B0B0A',
  card: '#191917',
  sheet: '#131311',
  fill: '#262522',
  divider: '#2D2C29',
  border: '#45443F',
  outline: '#73716B',
  foreground: '#F4F3EF',
  secondary: '#A8A69F',
  inverse: '#141412',
  onColor: '#FFFFFF',
  positive: '#8BE0AC',
  positiveTint: '#16321F',
  caution: '#F7D88A',
  cautionTint: '#3A2E12',
  danger: '#FF9E92',
  dangerTint: '#3D1814',
  star: '#F2A93B',
  scrim: 'rgba(0, 0, 0, 0.65)',
  mapLand: '#171816',
  mapPark: '#1D2916',
  mapWater: '#12262E',
  mapRoad: '#2A2A27',
};

/** Fills behind `onColor`, in both themes. */
export const CATEGORY_COLORS: Record<Category, string> = {
  playground: '#B45309',
  park: '#4D6B2F',
  museum: '#1F6F86',
  zoo: '#8A5A2B',
  aquarium: '#0F6E68',
  theme_park: '#A3306F',
  swimming: '#2563A8',
  beach: '#85620A',
  library: '#5B4BA8',
  indoor_play: '#85409E',
  restaurant: '#B8432B',
  attraction: '#A62F48',
  toilets: '#52606D',
};

/** The playground fill is just under 4.5:1 as text on the canvas. */
export const LIGHT_CATEGORY_TEXT_COLORS: Record<Category, string> = {
  ...CATEGORY_COLORS,
  playground: '#A64B06',
};

export const DARK_CATEGORY_TEXT_COLORS: Record<Category, string> = {
  playground: '#F5AE5B',
  park: '#AFCF85',
  museum: '#7FCBE0',
  zoo: '#DDB184',
  aquarium: '#72D5CB',
  theme_park: '#F29BC8',
  swimming: '#8FBEF5',
  beach: '#E8CB6F',
  library: '#B9AEF5',
  indoor_play: '#D9A5EC',
  restaurant: '#F7A08C',
  attraction: '#F59CAD',
  toilets: '#B1BECA',
};

/** A colour for text and icons. */
export type Tone = 'foreground' | 'secondary' | 'inverse' | 'onColor' | 'positive' | 'caution' | 'danger';

/** The colour pairs of tags, banners and notices. */
export const STATUS_COLOR_NAMES = {
  neutral: { tone: 'secondary', background: 'fill' },
  positive: { tone: 'positive', background: 'positiveTint' },
  caution: { tone: 'caution', background: 'cautionTint' },
  danger: { tone: 'danger', background: 'dangerTint' },
} as const;
export type StatusTone = keyof typeof STATUS_COLOR_NAMES;
