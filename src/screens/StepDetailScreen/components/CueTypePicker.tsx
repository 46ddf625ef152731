import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Stack';
import { useIsNarrow } from '@/components/layout/useScaledWidth';
import { getCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { CUE_TYPES, type CueType } from '@/core/timer/definitionSchema';
import { defineStyles } from '@/theme/defineStyles';
import { SPACING } from '@/theme/metrics';

import { CUE_ICONS } from './cueIcons';

interface CueTypePickerProps {
  selectedType: CueType;
  onChange: (type: CueType) => void;
}

export const CueTypePicker = ({ selectedType, onChange }: CueTypePickerProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Row gap="sm" role="radiogroup" aria-label={t('cue.title')} style={layoutStyles.wrappingRow}>
      {CUE_TYPES.map((type) => {
        const isSelected = type === selectedType;
        const tone = isSelected ? 'textOnAccent' : 'text';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={t(`cue.types.${type}`)}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.option, !isNarrow && styles.equalWidth, isSelected && styles.selected]}
          >
            <Icon name={CUE_ICONS[type]} size={22} tone={tone} />
            <Typography variant="captionStrong" tone={tone}>
              {t(`cue.types.${type}`)}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
};

const useStyles = defineStyles((colors) => ({
  option: {
    ...getCardStyle(colors),
    ...layoutStyles.centered,
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 11,
  },
  equalWidth: { flexBasis: 0 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
