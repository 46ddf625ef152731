import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';
import { layoutStyles } from '../layout/layoutStyles';

/** A plus sign and a label in the accent color, without a background. */
export const AddButton = ({
  label,
  style,
  ...touchableProps
}: TouchableProps & { label: string }): ReactNode => (
  <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
    <Icon name="add" size={22} tone="accentText" />
    <Typography variant="bodyStrong" tone="accentText" style={layoutStyles.shrinkable}>
      {label}
    </Typography>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
