import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useSettingsQuery } from '@/data/settingsQueries';
import { useTimersQuery } from '@/data/timerQueries';
import { FONT_ASSETS } from '@/theme/fontAssets';

/** Keeps the splash until fonts and settings are loaded, so that the first frame is final. */
export const LaunchGate = ({ children }: { children: ReactNode }): ReactNode => {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const settingsQuery = useSettingsQuery();
  // Starts the Library's read in parallel. The Library has its own loading state.
  useTimersQuery();
  const isReady = settingsQuery.isFetched && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
};
