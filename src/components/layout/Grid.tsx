import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface GridProps extends Omit<ViewProps, 'style'> {
  columnCount: number;
  gap: keyof typeof SPACING;
}

/** Lays its children out in equal columns. */
export const Grid = ({ columnCount, gap, children, ...viewProps }: GridProps): ReactNode => {
  const halfGap = SPACING[gap] / 2;
  // Rounded down, so that floating-point error never wraps a row's last cell.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  const cellStyle: ViewStyle = { width: `${widthPercent}%`, padding: halfGap };
  return (
    <View style={[styles.grid, { margin: -halfGap }]} {...viewProps}>
      {Children.map(children, (cell) => (
        <View style={cellStyle}>{cell}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
