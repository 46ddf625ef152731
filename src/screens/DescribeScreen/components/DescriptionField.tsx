import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Column, Row } from '@/components/layout/Stack';
import { Badge } from '@/components/ui/Badge';
import { getCardStyle } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { ThemedInput } from '@/components/ui/ThemedInput';
import { Typography } from '@/components/ui/Typography';
import { MAX_DESCRIPTION_LENGTH } from '@/core/draft/draftRequest';
import { defineStyles } from '@/theme/defineStyles';
import { SPACING } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';

/** Five lines of text. */
const INPUT_HEIGHT = 115;

interface DescriptionFieldProps {
  description: string;
  isEditable: boolean;
  onChange: (description: string) => void;
}

/** Has no `maxLength`, which would silently drop the end of pasted text. */
export const DescriptionField = ({
  description,
  isEditable,
  onChange,
}: DescriptionFieldProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const { length } = Array.from(description);
  const isTooLong = length > MAX_DESCRIPTION_LENGTH;

  return (
    <>
      <Row gap="sm" style={layoutStyles.wrappingRow}>
        <Typography variant="title" role="heading" style={layoutStyles.shrinkable}>
          {t('describe.question')}
        </Typography>
        <Badge label={t('create.preview')} />
      </Row>
      <Column
        gap="sm"
        style={[styles.field, isFocused && styles.focused, isTooLong && styles.invalid]}
      >
        <ThemedInput
          label={t('describe.question')}
          placeholder={t('describe.placeholder')}
          textStyle={TEXT_STYLES.bodyLarge}
          multiline
          readOnly={!isEditable}
          value={description}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { height: INPUT_HEIGHT * Math.min(fontScale, 2) }]}
        />
        <Row gap="sm" style={layoutStyles.wrappingRow}>
          {isTooLong && <FieldError message={t('describe.overLimit')} />}
          {length === MAX_DESCRIPTION_LENGTH && (
            <Typography variant="caption" tone="accentText" style={layoutStyles.shrinkable}>
              {t('describe.atLimit')}
            </Typography>
          )}
          <Typography
            variant="caption"
            tone={isTooLong ? 'errorText' : 'mutedText'}
            style={styles.counter}
          >
            {t('describe.counter', { length, maxLength: MAX_DESCRIPTION_LENGTH })}
          </Typography>
        </Row>
      </Column>
    </>
  );
};

const useStyles = defineStyles((colors) => ({
  field: { ...getCardStyle(colors), padding: SPACING.lg },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.errorText },
  input: { textAlignVertical: 'top' },
  counter: { marginLeft: 'auto' },
}));
