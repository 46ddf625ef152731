import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

export const styles = StyleSheet.create({
  dayTitle: { paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  sessionRow: { paddingVertical: 3 },
  footer: { paddingTop: SPACING.xl },
});
