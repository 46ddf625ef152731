import { useEffect } from 'react';

import { useSettings } from '@/data/settingsQueries';
import { ignoreFailure } from '@/services/ignoreFailure';
import { useServices } from '@/services/services';

export const useScreenWakeLock = (): void => {
  const { screenWakeLock } = useServices();
  const { keepAwake } = useSettings();
  useEffect(() => {
    if (!keepAwake) return undefined;
    void ignoreFailure(screenWakeLock.acquireLock);
    return () => void ignoreFailure(screenWakeLock.releaseLock);
  }, [keepAwake, screenWakeLock]);
};
