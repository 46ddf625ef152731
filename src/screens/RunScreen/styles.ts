import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/theme/metrics';

export const styles = StyleSheet.create({
  portraitHeader: { minHeight: SIZES.header, marginHorizontal: -6 },
  baselineRow: { alignItems: 'baseline', justifyContent: 'space-between' },
  transportRow: { justifyContent: 'space-evenly', marginHorizontal: -SPACING.md },
  landscape: { flex: 1, flexDirection: 'row', gap: SPACING.xxl },
  landscapeFooter: { minHeight: SIZES.touchTarget },
  sidePanel: { width: 232, justifyContent: 'space-between', paddingTop: SPACING.md },
  compactSidePanel: { width: 204, paddingTop: 0 },
});
