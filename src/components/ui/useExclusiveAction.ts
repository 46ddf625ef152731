import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a stable handler that ignores calls while `runAction` is in flight, so that a double tap
 * acts once. `runAction` must handle its own failures.
 */
export const useExclusiveAction = <Parameters extends unknown[]>(
  runAction: (...parameters: Parameters) => Promise<void>,
): ((...parameters: Parameters) => void) => {
  const isInFlightRef = useRef(false);
  const latestActionRef = useRef(runAction);
  useLayoutEffect(() => {
    latestActionRef.current = runAction;
  });

  return useCallback((...parameters) => {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    void latestActionRef.current(...parameters).finally(() => {
      isInFlightRef.current = false;
    });
  }, []);
};
