import type { TextStyle } from 'react-native';

import { clampNumber } from '@/core/math';

// Android registers a font loaded at run time as weight 400 only, so each weight is its own
// family and no style sets `fontWeight`.
export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  display: 'BarlowCondensed_600SemiBold',
} as const;

export type SizedTextStyle = TextStyle & { fontSize: number };

const createTextStyle = (fontFamily: string, fontSize: number): SizedTextStyle => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * 1.3),
});

/** The condensed style of times and headlines, at any size. */
export const createDisplayStyle = (fontSize: number): SizedTextStyle => ({
  fontFamily: FONT_FAMILIES.display,
  fontSize,
  // The font's own line height. A smaller one clips the tops of glyphs on iOS.
  lineHeight: Math.ceil(fontSize * 1.2),
  fontVariant: ['tabular-nums'],
  includeFontPadding: false,
});

export const TEXT_STYLES = {
  title: createTextStyle(FONT_FAMILIES.bold, 24),
  heading: createTextStyle(FONT_FAMILIES.bold, 18),
  bodyLarge: createTextStyle(FONT_FAMILIES.regular, 18),
  body: createTextStyle(FONT_FAMILIES.regular, 16),
  bodyStrong: createTextStyle(FONT_FAMILIES.semibold, 16),
  button: createTextStyle(FONT_FAMILIES.bold, 16),
  detail: createTextStyle(FONT_FAMILIES.regular, 14),
  label: createTextStyle(FONT_FAMILIES.semibold, 14),
  caption: createTextStyle(FONT_FAMILIES.regular, 13),
  captionStrong: createTextStyle(FONT_FAMILIES.bold, 13),
  time: createDisplayStyle(26),
  statistic: createDisplayStyle(30),
};

export type TextVariant = keyof typeof TEXT_STYLES;

const MAX_SCALED_FONT_SIZE = 36;

/** Body text follows the system text size up to 200%. Text that is already large grows less. */
export const getMaxFontScale = (fontSize: number): number =>
  clampNumber(MAX_SCALED_FONT_SIZE / fontSize, 1, 2);

const DIGIT_WIDTH_EM = 0.5;
const COLON_WIDTH_EM = 0.26;

/** Returns the largest display size, up to `maxFontSize`, at which `timeText` fits `width`. */
export const fitTimeFontSize = (timeText: string, width: number, maxFontSize: number): number => {
  const digitCount = timeText.replaceAll(':', '').length;
  const widthEm = digitCount * DIGIT_WIDTH_EM + (timeText.length - digitCount) * COLON_WIDTH_EM;
  return Math.floor(clampNumber(width / widthEm, 1, maxFontSize));
};
