import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/layout/Stack';
import { useIsTextLarge } from '@/components/layout/useScaledWidth';
import { Circle } from '@/components/ui/Circle';
import { Typography } from '@/components/ui/Typography';
import { isCueApplicable } from '@/core/run/cueTimeline';
import type { StepRowModel } from '@/core/timer/itemRows';
import { findStepSkippedByGroup, findStepSkippedByTimer } from '@/core/timer/skipRules';
import type { Step, Timer } from '@/core/timer/timerSchema';
import { formatCueName, formatCueTime } from '@/i18n/formatCue';
import { formatStepDuration, formatStepName, joinDetails } from '@/i18n/formatTimer';
import { defineStyles } from '@/theme/defineStyles';
import { SPACING } from '@/theme/metrics';

const formatCueList = (t: TFunction, step: Step): string =>
  joinDetails([
    step.isManualAdvance && t('timer.waitsForTap'),
    ...step.cues
      .filter((cue) => isCueApplicable(cue, step))
      .map((cue) => `${formatCueName(t, cue)} ${formatCueTime(t, cue, step.durationSec)}`),
  ]) || t('timer.noCues');

export const StepSummaryRow = ({ row, timer }: { row: StepRowModel; timer: Timer }): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { step, group } = row;
  const isLastPassSkipped =
    step === findStepSkippedByTimer(timer) || step === (group && findStepSkippedByGroup(group));
  const isTextLarge = useIsTextLarge();
  const duration = (
    <Typography variant="time" style={isLastPassSkipped && !group && styles.skippedDuration}>
      {formatStepDuration(step)}
    </Typography>
  );

  return (
    <Row gap="md" accessible>
      {group && <View style={styles.groupRule} />}
      <Circle size={26} color={step.color} />
      <Column isFlexible style={styles.text}>
        <Typography variant="bodyStrong">{formatStepName(t, row)}</Typography>
        {isTextLarge && duration}
        <Typography variant="caption" tone="mutedText">
          {formatCueList(t, step)}
        </Typography>
        {isLastPassSkipped && (
          <Typography variant="captionStrong" tone="accentText">
            {t(group ? 'summary.skippedInFinalRound' : 'summary.skipped')}
          </Typography>
        )}
      </Column>
      {!isTextLarge && duration}
    </Row>
  );
};

const useStyles = defineStyles((colors) => ({
  groupRule: {
    alignSelf: 'stretch',
    width: 2,
    marginTop: -1,
    marginLeft: SPACING.md,
    backgroundColor: colors.accent,
  },
  text: { paddingVertical: 9 },
  skippedDuration: { color: colors.mutedText, textDecorationLine: 'line-through' },
}));
