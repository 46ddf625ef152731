import type { AccentId } from '@/core/settings/settingsSchema';
import { createRequiredContext } from '@/createRequiredContext';

import { ACCENTS, DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const createTheme = (isDark: boolean, accentId: AccentId): Theme => {
  const { fill, lightThemeText } = ACCENTS[accentId];
  return {
    isDark,
    colors: isDark
      ? { ...DARK_COLORS, accent: fill, accentText: fill }
      : { ...LIGHT_COLORS, accent: fill, accentText: lightThemeText },
  };
};

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
