import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { Column } from '../layout/Stack';

const useOpenSheetCount = create<number>(() => 0);

/** Counts the calling sheet as open while it is mounted. */
export const useSheetRegistration = (): void => {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
};

/** Hosts sheets above `children`. Android has no modal views, so it hides `children` from TalkBack. */
export const SheetProvider = ({ children }: { children: ReactNode }): ReactNode => {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <BottomSheetModalProvider>
      <Column
        isFlexible
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Column>
    </BottomSheetModalProvider>
  );
};
