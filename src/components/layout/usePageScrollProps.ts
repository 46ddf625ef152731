import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';

type PageScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps'
>;

/** The number of window heights that a virtualized list keeps rendered. */
const LIST_WINDOW_SIZE = 5;

/** The props of a scroll view that fills a screen. Its content ends above the home bar. */
export const usePageScrollProps = (): PageScrollProps => ({
  contentContainerStyle: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg + useSafeAreaInsets().bottom,
  },
  keyboardShouldPersistTaps: 'handled',
});

/** A list does not shrink for the keyboard, so scrolling dismisses it. */
export const usePageListProps = (): PageScrollProps & { windowSize: number } => ({
  ...usePageScrollProps(),
  keyboardDismissMode: 'on-drag',
  windowSize: LIST_WINDOW_SIZE,
});
