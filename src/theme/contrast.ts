import { NEAR_BLACK, WHITE } from './colors';

/** The colors of text and controls drawn on a step color. */
export interface ForegroundColors {
  isLight: boolean;
  text: string;
  placeholder: string;
  control: string;
}

const LIGHT_FOREGROUND: ForegroundColors = {
  isLight: true,
  text: WHITE,
  placeholder: `${WHITE}99`,
  control: '#00000033',
};
const DARK_FOREGROUND: ForegroundColors = {
  isLight: false,
  text: NEAR_BLACK,
  placeholder: `${NEAR_BLACK}99`,
  control: '#FFFFFF66',
};

const getLinearChannel = (hexColor: string, offset: number): number => {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
};

const getRelativeLuminance = (hexColor: string): number =>
  0.2126 * getLinearChannel(hexColor, 1) +
  0.7152 * getLinearChannel(hexColor, 3) +
  0.0722 * getLinearChannel(hexColor, 5);

/** Returns the WCAG 2 contrast ratio of two `#RRGGBB` colors. */
export const getContrastRatio = (firstColor: string, secondColor: string): number => {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

export const getForegroundColors = (backgroundColor: string): ForegroundColors =>
  getContrastRatio(backgroundColor, WHITE) >= getContrastRatio(backgroundColor, NEAR_BLACK)
    ? LIGHT_FOREGROUND
    : DARK_FOREGROUND;
