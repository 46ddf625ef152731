import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

export const styles = StyleSheet.create({
  paletteCard: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  presets: { flexWrap: 'wrap', gap: 6 },
  sliderScale: { justifyContent: 'space-between', marginTop: -SPACING.sm },
});
