import {
  CATEGORY_COLORS,
  DARK_CATEGORY_TEXT_COLORS,
  DARK_COLORS,
  LIGHT_CATEGORY_TEXT_COLORS,
  LIGHT_COLORS,
  STATUS_COLOR_NAMES,
} from './tokens';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listFailingPairs(foregrounds, backgrounds, minRatio = 4.5) {
  const pairs = foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
  return pairs.filter((pair) => !(getContrastRatio(pair) >= minRatio));
}

test('black on white has a contrast ratio of 21', () => {
  expect(getContrastRatio(['#000000', '#FFFFFF'])).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_COLORS, LIGHT_CATEGORY_TEXT_COLORS],
  ['dark', DARK_COLORS, DARK_CATEGORY_TEXT_COLORS],
])('the %s theme', (_name, colors, categoryTextColors) => {
  const surfaces = [colors.canvas, colors.card, colors.sheet];

  test('text tones reach 4.5:1 on every surface', () => {
    const tones = [colors.foreground, colors.secondary, colors.positive, colors.caution, colors.danger];
    expect(listFailingPairs(tones, [...surfaces, colors.fill])).toEqual([]);
  });

  test('category text reaches 4.5:1 on every surface', () => {
    expect(listFailingPairs(Object.values(categoryTextColors), surfaces)).toEqual([]);
  });

  test.each(Object.values(STATUS_COLOR_NAMES))(
    '$background carries its text at 4.5:1',
    ({ tone, background }) => {
      expect(listFailingPairs([colors[tone], colors.foreground], [colors[background]])).toEqual([]);
    },
  );

  test('button labels reach 4.5:1', () => {
    expect(listFailingPairs([colors.inverse], [colors.foreground, colors.danger])).toEqual([]);
  });

  test('text on category fills reaches 4.5:1', () => {
    expect(listFailingPairs([colors.onColor], Object.values(CATEGORY_COLORS))).toEqual([]);
  });

  test('stars and checkbox outlines reach 3:1', () => {
    expect(listFailingPairs([colors.star, colors.outline], surfaces, 3)).toEqual([]);
  });
});
