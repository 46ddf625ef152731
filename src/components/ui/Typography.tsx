import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the one wrapper of Text.
import { Text, type TextProps } from 'react-native';

import { useTheme } from '@/theme/theme';
import {
  createDisplayStyle,
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from '@/theme/typography';

export type TextTone = 'text' | 'mutedText' | 'errorText' | 'accentText' | 'textOnAccent';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  /** Selects the condensed display font at this size, instead of `variant`. */
  displaySize?: number;
  tone?: TextTone;
  /** Overrides `tone`, for text on a step color. */
  color?: string;
  isCentered?: boolean;
}

export const Typography = ({
  variant = 'body',
  displaySize,
  tone = 'text',
  color,
  isCentered = false,
  style,
  ...textProps
}: TypographyProps): ReactNode => {
  const { colors } = useTheme();
  const textStyle = displaySize ? createDisplayStyle(displaySize) : TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(textStyle.fontSize)}
      style={[
        textStyle,
        { color: color ?? colors[tone] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
};
