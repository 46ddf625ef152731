import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { layoutStyles } from './layoutStyles';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the parent's free space. */
  isFlexible?: boolean;
}

export const Column = ({ gap, isFlexible, style, ...viewProps }: StackProps): ReactNode => (
  <View
    style={[gap && { gap: SPACING[gap] }, isFlexible && layoutStyles.flexible, style]}
    {...viewProps}
  />
);

export const Row = ({ style, ...stackProps }: StackProps): ReactNode => (
  <Column style={[styles.row, style]} {...stackProps} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
