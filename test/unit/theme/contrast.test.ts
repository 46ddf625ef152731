import { ACCENT_IDS } from '@/core/settings/settingsSchema';
import { STEP_COLORS } from '@/core/timer/stepColors';
import { getContrastRatio, getForegroundColors } from '@/theme/contrast';
import { createTheme } from '@/theme/theme';

const MIN_CONTRAST_RATIO = 4.5;

const TOKEN_PAIRS = [
  ...['text', 'mutedText', 'errorText', 'accentText'].flatMap((text) =>
    ['page', 'sheet', 'card', 'control'].map((background) => [text, background]),
  ),
  ['textOnAccent', 'accent'],
  ['textOnDanger', 'danger'],
];

/** Composites `#RRGGBBAA` over `#RRGGBB`. */
const blendColors = (overlay, background) => {
  const parseChannels = (color) => color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  const overlayChannels = parseChannels(overlay);
  const alpha = overlayChannels[3] / 255;
  const channels = parseChannels(background).map((channel, index) =>
    Math.round(channel * (1 - alpha) + overlayChannels[index] * alpha),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
};

it.each([
  ['#000000', '#FFFFFF', 21],
  ['#767676', '#FFFFFF', 4.54],
])('computes the ratio of %s on %s as %d', (text, background, expectedRatio) => {
  expect(getContrastRatio(text, background)).toBeCloseTo(expectedRatio);
});

describe.each(['dark', 'light'])('the %s theme', (colorScheme) => {
  it.each(ACCENT_IDS)('has no text below 4.5:1 with the %s accent', (accentId) => {
    const { colors } = createTheme(colorScheme === 'dark', accentId);

    const failingPairs = TOKEN_PAIRS.filter(
      ([text, background]) =>
        getContrastRatio(colors[text], colors[background]) < MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  });
});

describe.each(Object.entries(STEP_COLORS))('on the step color %s', (_name, color) => {
  const { text, control } = getForegroundColors(color);

  it('text has 4.5:1', () => {
    expect(getContrastRatio(text, color)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it('text on a control has 4.5:1', () => {
    expect(getContrastRatio(text, blendColors(control, color))).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
