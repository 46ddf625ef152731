import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';
import { layoutStyles } from '../layout/layoutStyles';

const COLOR_TOKENS = {
  primary: { background: 'accent', text: 'textOnAccent' },
  secondary: { background: 'control', text: 'text' },
  danger: { background: 'danger', text: 'textOnDanger' },
  secondaryDanger: { background: 'control', text: 'errorText' },
  disabled: { background: 'switchTrack', text: 'text' },
} as const;

interface CapsuleButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: Exclude<keyof typeof COLOR_TOKENS, 'disabled'>;
}

export const CapsuleButton = ({
  label,
  icon,
  variant = 'primary',
  ...touchableProps
}: CapsuleButtonProps): ReactNode => {
  const { colors } = useTheme();
  const { background, text } = COLOR_TOKENS[touchableProps.disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={colors[text]} />}
      <Typography variant="button" color={colors[text]} isCentered style={layoutStyles.shrinkable}>
        {label}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...layoutStyles.centered,
    flexDirection: 'row',
    gap: 6,
    minHeight: SIZES.control,
    padding: SPACING.xs,
    borderRadius: RADII.capsule,
  },
});
