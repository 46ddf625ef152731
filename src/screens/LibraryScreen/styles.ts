import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

export const styles = StyleSheet.create({
  listItem: { marginBottom: SPACING.md },
  searchButton: { alignItems: 'flex-end' },
  templates: { marginTop: SPACING.sm },
});
