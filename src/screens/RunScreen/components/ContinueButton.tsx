import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { continueRun } from '@/core/run/runTransitions';
import { useRunController } from '@/state/run/runRuntime';
import { RADII, SPACING } from '@/theme/metrics';

import { useRunDisplay } from '../RunDisplayContext';
import { RunText } from './RunText';

export const ContinueButton = ({ detail }: { detail: string }): ReactNode => {
  const { t } = useTranslation();
  const { backgroundColor, foreground, isCompact, isLocked } = useRunDisplay();
  const { applyTransition } = useRunController();
  return (
    <Touchable
      aria-label={t('common.continue')}
      accessibilityHint={detail}
      disabled={isLocked}
      onPress={() => applyTransition(continueRun)}
      style={[styles.button, { height: isCompact ? 62 : 84, backgroundColor: foreground.text }]}
    >
      <RunText displaySize={isCompact ? 26 : 34} color={backgroundColor} isCentered>
        {t('common.continue')}
      </RunText>
      <RunText variant="label" color={backgroundColor} isCentered>
        {detail}
      </RunText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACING.xxl, borderRadius: RADII.capsule },
});
