import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Stack';
import { formatDuration } from '@/core/duration';
import { getDisplayedRound, getTotalRemainingSec } from '@/core/run/runProgress';
import { formatProgress } from '@/i18n/formatRun';

import { useRunDisplay } from '../RunDisplayContext';
import { RunText } from './RunText';

/** "Set 1/4 · Round 2/5" is twice as long as other progress texts, so both figures shrink. */
const useFigureSize = (): number => {
  const { run, isCompact } = useRunDisplay();
  const hasSets = (getDisplayedRound(run)?.setCount ?? 1) > 1;
  return (isCompact ? 28 : 36) * (hasSets ? 0.75 : 1);
};

export const ProgressText = (): ReactNode => {
  const { t } = useTranslation();
  const { run } = useRunDisplay();
  return (
    <RunText displaySize={useFigureSize()} style={layoutStyles.shrinkable}>
      {formatProgress(t, run)}
    </RunText>
  );
};

export const TotalRemaining = (): ReactNode => {
  const { t } = useTranslation();
  const { run, nowMs } = useRunDisplay();
  const figureSize = useFigureSize();
  if (!run.timer.runControls.showTotalRemaining) return null;

  const time = formatDuration(getTotalRemainingSec(run, nowMs));
  return (
    <Row gap="xs" accessible aria-label={t('run.totalRemaining', { time })} style={styles.total}>
      <RunText displaySize={figureSize}>{time}</RunText>
      <RunText variant="button" style={layoutStyles.shrinkable}>
        {t('run.left')}
      </RunText>
    </Row>
  );
};

const styles = StyleSheet.create({
  total: { alignItems: 'baseline' },
});
