import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { useSettings } from '@/data/settingsQueries';
import { ignoreFailure } from '@/services/ignoreFailure';
import { createTheme, ThemeContext } from '@/theme/theme';

export const AppearanceProvider = ({ children }: { children: ReactNode }): ReactNode => {
  const { colorScheme, accentId } = useSettings();
  const systemColorScheme = useColorScheme();
  const isDark = (colorScheme === 'system' ? systemColorScheme : colorScheme) === 'dark';
  const theme = useMemo(() => createTheme(isDark, accentId), [isDark, accentId]);

  // Makes system surfaces, such as the share sheet, follow the app's choice.
  useEffect(() => {
    void ignoreFailure(() =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
    );
  }, [colorScheme]);

  // The root view shows during rotation.
  useEffect(() => {
    void ignoreFailure(() => SystemUI.setBackgroundColorAsync(theme.colors.page));
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
};
