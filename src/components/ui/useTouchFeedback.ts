import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getCachedSettings } from '@/data/settingsQueries';
import { ignoreFailure } from '@/services/ignoreFailure';
import { useServices } from '@/services/services';

/** Returns a function that plays a light haptic, if vibration is on. */
export const useTouchFeedback = (): (() => void) => {
  const { vibrator } = useServices();
  const queryClient = useQueryClient();
  return useCallback(() => {
    if (getCachedSettings(queryClient).vibrationOn) {
      void ignoreFailure(() => vibrator.playVibration('touch'));
    }
  }, [queryClient, vibrator]);
};
