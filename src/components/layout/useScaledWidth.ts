import { useWindowDimensions } from 'react-native';

/** Returns the window's width in units of text: a larger system text size makes it smaller. */
const useScaledWidth = (): number => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
};

/** True on the smallest phones, where dense rows have to drop a column. */
export const useIsNarrow = (): boolean => useScaledWidth() < 350;

/** True if text is so large for this window that side-by-side content has to stack. */
export const useIsTextLarge = (): boolean => useScaledWidth() < 290;
