import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDuration } from '@/core/duration';
import { listColorSegments } from '@/core/timer/colorSegments';
import { TIMER_LIMITS } from '@/core/timer/limits';
import { getTimerTotals } from '@/core/timer/timerTotals';
import { formatIssue } from '@/i18n/formatTimer';
import { useEditorStore } from '@/state/editorStore';
import { SPACING } from '@/theme/metrics';

import { ColorStrip } from './ColorStrip';
import { Column, Row } from '../layout/Stack';
import { CapsuleButton } from '../ui/CapsuleButton';
import { FieldError } from '../ui/FieldError';
import { Typography } from '../ui/Typography';

interface EditorTotalFooterProps {
  buttonLabel: string;
  onPress: () => void;
}

/** The live total, step count and color strip of the edited timer, beside the primary button. */
export const EditorTotalFooter = ({ buttonLabel, onPress }: EditorTotalFooterProps): ReactNode => {
  const { t } = useTranslation();
  const sequence = {
    items: useEditorStore(({ timer }) => timer.items),
    skipFinalStep: useEditorStore(({ timer }) => timer.skipFinalStep),
  };
  const { durationSec, stepCount } = getTimerTotals(sequence);
  const duration = formatDuration(durationSec);
  const hasTooManySteps = stepCount > TIMER_LIMITS.maxFlatStepCount;

  return (
    <>
      {hasTooManySteps && <FieldError message={formatIssue(t, 'tooManyFlatSteps')} />}
      <Row gap="lg">
        <Column isFlexible>
          <Row style={styles.figures}>
            <Typography displaySize={28} aria-label={`${t('summary.totalTime')}: ${duration}`}>
              {duration}
            </Typography>
            <Typography variant="caption" tone={hasTooManySteps ? 'errorText' : 'mutedText'}>
              {t('units.steps', { count: stepCount })}
            </Typography>
          </Row>
          <ColorStrip segments={listColorSegments(sequence)} />
        </Column>
        <Column isFlexible>
          <CapsuleButton label={buttonLabel} onPress={onPress} />
        </Column>
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm, paddingBottom: 2 },
});
