import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout/Stack';
import { useIsNarrow } from '@/components/layout/useScaledWidth';
import { type DurationFieldProps, useDurationFields } from '@/components/timers/useDurationFields';
import { FieldError } from '@/components/ui/FieldError';
import { NumberInput } from '@/components/ui/NumberInput';
import { StepperButton } from '@/components/ui/StepperButton';
import { Typography } from '@/components/ui/Typography';
import { stepDefinitionSchema } from '@/core/timer/definitionSchema';
import { TIMER_LIMITS } from '@/core/timer/limits';
import type { Step } from '@/core/timer/timerSchema';
import { formatFieldIssue } from '@/i18n/formatTimer';
import { setStepFields } from '@/state/editorActions';
import { useEditorStore } from '@/state/editorStore';
import { getForegroundColors } from '@/theme/contrast';
import { RADII, SPACING } from '@/theme/metrics';
import { createDisplayStyle, fitTimeFontSize } from '@/theme/typography';

const MAX_FONT_SIZE = 64;

export const DurationPicker = ({ step }: { step: Step }): ReactNode => {
  const { t } = useTranslation();
  const hasAttemptedSave = useEditorStore((state) => state.hasAttemptedSave);
  const fieldWidth = useIsNarrow() ? 64 : 82;
  const foreground = getForegroundColors(step.color);
  const label = t('step.duration');
  const { minutesField, secondsField, stepDuration } = useDurationFields({
    label,
    durationSec: step.durationSec,
    maxDurationSec: TIMER_LIMITS.maxDurationSec,
    onChange: (durationSec) => setStepFields(step.id, { durationSec }),
  });
  const buttonProps = { valueName: label, foreground, onStep: stepDuration };

  const renderField = (field: DurationFieldProps, unit: string): ReactNode => (
    <Column gap="xs">
      <NumberInput
        {...field}
        textStyle={createDisplayStyle(
          fitTimeFontSize(field.displayText, fieldWidth - SPACING.md, MAX_FONT_SIZE),
        )}
        maxFontSizeMultiplier={1}
        cursorColor={foreground.text}
        placeholderTextColor={foreground.placeholder}
        style={[
          styles.field,
          { width: fieldWidth, color: foreground.text, backgroundColor: foreground.control },
        ]}
      />
      <Typography variant="captionStrong" color={foreground.text} isCentered aria-hidden>
        {unit}
      </Typography>
    </Column>
  );

  return (
    <Column gap="xs">
      <Row style={[styles.picker, { backgroundColor: step.color }]}>
        <StepperButton direction={-1} {...buttonProps} />
        <Row gap="xs" style={styles.fields}>
          {renderField(minutesField, t('units.minutesShort'))}
          <Typography displaySize={MAX_FONT_SIZE} color={foreground.text} aria-hidden>
            :
          </Typography>
          {renderField(secondsField, t('units.secondsShort'))}
        </Row>
        <StepperButton direction={1} {...buttonProps} />
      </Row>
      {(hasAttemptedSave || step.durationSec > 0) && (
        <FieldError
          message={formatFieldIssue(t, stepDefinitionSchema.shape.durationSec, step.durationSec)}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  picker: {
    justifyContent: 'space-between',
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: RADII.card,
  },
  fields: { alignItems: 'flex-start' },
  field: { height: 78, borderRadius: 14, textAlign: 'center' },
});
