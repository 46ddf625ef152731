import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Stack';
import { Circle } from '@/components/ui/Circle';
import { Icon } from '@/components/ui/Icon';
import { findNextStep, getCurrentStep } from '@/core/run/runPosition';
import { formatStepDuration, formatStepName } from '@/i18n/formatTimer';
import { RADII, SPACING } from '@/theme/metrics';

import { useRunDisplay } from '../RunDisplayContext';
import { ContinueButton } from './ContinueButton';
import { RunText } from './RunText';

/** Previews what follows. During an untimed step it is the button that starts what follows. */
export const NextStepPanel = ({ isNarrow = false }: { isNarrow?: boolean }): ReactNode => {
  const { t } = useTranslation();
  const { run, foreground, isCompact } = useRunDisplay();
  const nextStep = findNextStep(run);
  const name = nextStep ? formatStepName(t, nextStep) : t('run.finish');
  const description = t('speech.nextStep', { name });

  if (getCurrentStep(run).step.isManualAdvance) return <ContinueButton detail={description} />;
  if (!run.timer.runControls.showNext) return null;
  return (
    <Row
      gap="sm"
      accessible
      aria-label={description}
      style={[styles.panel, { height: isCompact ? 44 : 58, backgroundColor: foreground.control }]}
    >
      <RunText>{t('run.next')}</RunText>
      {nextStep ? (
        <Circle size={20} color={foreground.text}>
          <Circle size={16} color={nextStep.step.color} />
        </Circle>
      ) : (
        <Icon name="flag" color={foreground.text} />
      )}
      <RunText variant="heading" style={layoutStyles.flexible}>
        {name}
      </RunText>
      {nextStep && !isNarrow && (
        <RunText displaySize={26}>{formatStepDuration(nextStep.step)}</RunText>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.lg, borderRadius: RADII.card },
});
