import { createTheme, getTintColor } from '../domain/theme';
import { CATEGORIES } from './categories';
import { PALETTES } from './colors';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

const TEXT_COLORS = ['text', 'textMuted', 'accent', 'success', 'warning', 'danger', ...CATEGORIES];

function getLuminance(color: string) {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the reference ratios', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  const theme = createTheme(scheme, 1, 1);
  const { colors } = theme;

  function findUnreadableColors(colorNames: string[], getBackground: (name: string) => string) {
    return colorNames.filter(
      (name) => getContrastRatio(colors[name], getBackground(name)) < MIN_TEXT_CONTRAST,
    );
  }

  test.each(['background', 'surface', 'fieldFill'])('all text is readable on %s', (surfaceName) => {
    expect(findUnreadableColors(TEXT_COLORS, () => colors[surfaceName])).toEqual([]);
  });

  test('every text colour is readable on its own tint', () => {
    expect(findUnreadableColors(TEXT_COLORS, (name) => getTintColor(theme, name))).toEqual([]);
  });

  test('labels are readable on filled buttons and swipe actions', () => {
    const fillNames = ['accent', 'danger', 'success'];

    expect(findUnreadableColors(fillNames, () => colors.onAccent)).toEqual([]);
  });

  test('the filled part of a slider or progress bar stands out from its track', () => {
    const ratio = getContrastRatio(colors.accent, colors.track);

    expect(ratio).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

test.each([...CATEGORIES, 'visitedPin'])('the white icon of a %s pin stands out', (colorName) => {
  const ratio = getContrastRatio(PALETTES.light.white, PALETTES.light[colorName]);

  expect(ratio).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
});

test('white text on the scrim is readable over a white photo', () => {
  const { scrim, white } = PALETTES.light;
  const blendedChannel = (255 - parseInt(scrim.slice(-2), 16)).toString(16);

  const ratio = getContrastRatio(white, `#${blendedChannel.repeat(3)}`);

  expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
