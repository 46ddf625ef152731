import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/layout/Grid';
import { useIsNarrow } from '@/components/layout/useScaledWidth';
import { ColorSwatch } from '@/components/ui/ColorSwatch';
import { STEP_COLOR_NAMES, STEP_COLORS } from '@/core/timer/stepColors';

interface StepPaletteProps {
  selectedColor: string | null;
  onChange: (color: string) => void;
}

export const StepPalette = ({ selectedColor, onChange }: StepPaletteProps): ReactNode => {
  const { t } = useTranslation();
  const swatchSize = useIsNarrow() ? 36 : 40;
  return (
    <Grid columnCount={6} gap="xs" role="radiogroup" aria-label={t('step.color')}>
      {STEP_COLOR_NAMES.map((name) => (
        <ColorSwatch
          key={name}
          color={STEP_COLORS[name]}
          label={t(`colors.${name}`)}
          size={swatchSize}
          isSelected={STEP_COLORS[name] === selectedColor}
          onPress={() => onChange(STEP_COLORS[name])}
        />
      ))}
    </Grid>
  );
};
