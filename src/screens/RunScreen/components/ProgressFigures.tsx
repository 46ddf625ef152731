import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Stack';
import { formatDuration } from '@/core/duration';
import { getTotalRemainingSec } from '@/core/run/runProgress';
import { formatProgress } from '@/i18n/formatRun';

import { useRunDisplay } from '../RunDisplayContext';
import { RunText } from './RunText';

/** The number of characters of both figures that fit on their line at full size. */
const MAX_FULL_SIZE_LENGTH = 19;

const useFigureSize = (): number => {
  const { t } = useTranslation();
  const { run, nowMs, isCompact } = useRunDisplay();
  const { length } = formatProgress(t, run) + formatDuration(getTotalRemainingSec(run, nowMs));
  return (isCompact ? 28 : 36) * (length > MAX_FULL_SIZE_LENGTH ? 0.75 : 1);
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
