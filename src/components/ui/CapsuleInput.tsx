import { type ReactNode, useState } from 'react';
import { type TextInputProps, View } from 'react-native';

import { defineStyles } from '@/theme/defineStyles';
import { RADII, SIZES, SPACING } from '@/theme/metrics';
import { FONT_FAMILIES, TEXT_STYLES } from '@/theme/typography';

import { getCardStyle } from './Card';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { ThemedInput } from './ThemedInput';
import { Column, Row } from '../layout/Stack';

const INPUT_TEXT_STYLE = { ...TEXT_STYLES.bodyLarge, fontFamily: FONT_FAMILIES.semibold };

interface CapsuleInputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  error?: string;
}

export const CapsuleInput = ({
  label,
  icon,
  error,
  ...inputProps
}: CapsuleInputProps): ReactNode => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  return (
    <Column gap="xs">
      <Row gap="sm" style={[styles.field, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && <Icon name={icon} tone="mutedText" />}
        <ThemedInput
          label={label}
          placeholder={label}
          textStyle={INPUT_TEXT_STYLE}
          enterKeyHint="done"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
      </Row>
      {hasError && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </Column>
  );
};

const useStyles = defineStyles((colors) => ({
  field: { ...getCardStyle(colors), borderRadius: RADII.capsule, paddingHorizontal: SPACING.xl },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.errorText },
  input: { flex: 1, minHeight: SIZES.control - 2 },
  error: { paddingHorizontal: SPACING.xl },
}));
