import { StyleSheet } from 'react-native';

import type { ThemeColors } from './colors';
import { useTheme } from './theme';

/** Returns a hook for theme-dependent styles. They are built once a theme, not once a component. */
export const defineStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): (() => Styles) => {
  const stylesByColors = new WeakMap<ThemeColors, Styles>();

  const getStyles = (colors: ThemeColors): Styles => {
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };

  const useStyles = (): Styles => getStyles(useTheme().colors);
  return useStyles;
};
