import { useFocusEffect, useRoute } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/core/duration';

/** Absorbs the second tap of a double tap that navigated here, which would hit another control. */
export const DoubleTapGuard = ({ children }: { children: ReactNode }): ReactNode => {
  // No tap precedes the launch.
  const [isBlocking, setIsBlocking] = useState(useRoute().name !== 'Home');

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timeoutId);
        setIsBlocking(true);
      };
    }, []),
  );

  return (
    <>
      {children}
      {isBlocking && (
        <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
};
