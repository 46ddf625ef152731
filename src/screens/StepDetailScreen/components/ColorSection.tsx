import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { setStepFields } from '@/state/editorActions';

import { styles } from '../styles';
import { StepPalette } from './StepPalette';

interface ColorSectionProps {
  stepId: string;
  stepColor: string;
}

export const ColorSection = memo(function ColorSection({
  stepId,
  stepColor,
}: ColorSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('step.color')}>
      <Card style={styles.paletteCard}>
        <StepPalette
          selectedColor={stepColor}
          onChange={(color) => setStepFields(stepId, { color })}
        />
      </Card>
    </Section>
  );
});
