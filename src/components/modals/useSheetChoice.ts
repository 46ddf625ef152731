import { useRef } from 'react';

/**
 * Returns a function that closes a sheet and runs the chosen action. Only the first choice counts,
 * because a sheet still receives touches during its closing animation.
 */
export const useSheetChoice = (onClose: () => void): ((runAction: () => unknown) => void) => {
  const hasChosenRef = useRef(false);
  return (runAction) => {
    if (hasChosenRef.current) return;
    hasChosenRef.current = true;
    onClose();
    runAction();
  };
};
