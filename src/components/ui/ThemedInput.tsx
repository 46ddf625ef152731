import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/theme';
import { getMaxFontScale, type SizedTextStyle } from '@/theme/typography';

export interface ThemedInputProps extends TextInputProps {
  label: string;
  textStyle: SizedTextStyle;
}

/** A bare text input in the theme's colors. Its container draws the field and its focus state. */
export const ThemedInput = ({
  label,
  textStyle,
  style,
  ...inputProps
}: ThemedInputProps): ReactNode => {
  const { colors, isDark } = useTheme();
  // A line height moves the text of a single-line input off center on iOS.
  const lineHeight = inputProps.multiline ? textStyle.lineHeight : undefined;
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={getMaxFontScale(textStyle.fontSize)}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.accentText}
      style={[styles.input, { ...textStyle, lineHeight, color: colors.text }, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
