import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { getCurrentStep } from '@/core/run/runPosition';
import { ADJUSTMENT_SEC, extendStep, shortenStep } from '@/core/run/runTransitions';
import { useRunController } from '@/state/run/runRuntime';
import { RADII } from '@/theme/metrics';

import { useRunDisplay } from '../RunDisplayContext';
import { RunText } from './RunText';

const ADJUSTMENTS = [
  { sign: '−', labelKey: 'run.removeSeconds', transition: shortenStep },
  { sign: '+', labelKey: 'run.addSeconds', transition: extendStep },
] as const;

export const AdjustmentButtons = (): ReactNode => {
  const { t } = useTranslation();
  const { run, foreground, isCompact, isLocked } = useRunDisplay();
  const { applyTransition } = useRunController();
  const isAdjustable = run.timer.runControls.allowSkip && !getCurrentStep(run).step.isManualAdvance;
  if (isLocked || !isAdjustable) return null;

  return (
    <Row gap={isCompact ? 'sm' : 'md'}>
      {ADJUSTMENTS.map(({ sign, labelKey, transition }) => (
        <Touchable
          key={sign}
          aria-label={t(labelKey, { seconds: ADJUSTMENT_SEC })}
          onPress={() => applyTransition(transition)}
          style={[
            styles.button,
            { width: isCompact ? 56 : 74, backgroundColor: foreground.control },
          ]}
        >
          <RunText variant={isCompact ? 'captionStrong' : 'button'}>
            {t('units.seconds', { value: `${sign}${ADJUSTMENT_SEC}` })}
          </RunText>
        </Touchable>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  button: { ...layoutStyles.centered, borderRadius: RADII.capsule },
});
