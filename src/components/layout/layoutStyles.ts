import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

export const layoutStyles = StyleSheet.create({
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** For a row whose two ends move onto separate lines when text is large. */
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  pageContent: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
});

/** The props of a virtualized list that fills a screen. */
export const PAGE_LIST_PROPS = {
  contentContainerStyle: layoutStyles.pageContent,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  windowSize: 5,
} as const;
