import type { TFunction } from 'i18next';
import type { ZodType } from 'zod';

import { formatDuration } from '@/core/duration';
import type { ColorTime } from '@/core/history/sessionSchema';
import type { QuickTimerValues } from '@/core/settings/settingsSchema';
import type { NumberedStep } from '@/core/timer/flattenTimer';
import { TIMER_LIMITS } from '@/core/timer/limits';
import { findStepColorName } from '@/core/timer/stepColors';
import type { StepPresetLabels } from '@/core/timer/stepPresets';
import { getStepNumber } from '@/core/timer/timerItems';
import type { RepeatGroup, Step, TimerItem, TimerSequence } from '@/core/timer/timerSchema';
import { listColorTotals, type TimerTotals } from '@/core/timer/timerTotals';
import { findFieldIssueCode, type TimerIssueCode } from '@/core/timer/validateTimer';

const MAX_LISTED_NAME_COUNT = 2;

/** Joins the non-empty `details` with a middle dot. */
export const joinDetails = (details: readonly (string | false | undefined)[]): string =>
  details.filter(Boolean).join(' · ');

export const getPresetLabels = (t: TFunction): StepPresetLabels =>
  t('presets', { returnObjects: true });

export const formatStepName = (t: TFunction, { step, stepNumber }: NumberedStep): string => {
  if (stepNumber === null) return t('timer.setRest');
  return step.label.trim() || t('timer.numberedStep', { number: stepNumber });
};

/** Names the steps that share a color, such as "Squats, Lunges +3". */
export const formatStepNames = (t: TFunction, steps: readonly NumberedStep[]): string => {
  const names = [...new Set(steps.map((step) => formatStepName(t, step)))];
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return omittedCount > 0 ? `${listedNames} +${omittedCount}` : listedNames;
};

/** Marks an untimed step's duration as an estimate. */
export const formatStepDuration = ({ durationSec, isManualAdvance }: Step): string =>
  `${isManualAdvance ? '~' : ''}${formatDuration(durationSec)}`;

export const formatGroupName = (t: TFunction, group: RepeatGroup): string =>
  group.label.trim() || t('timer.unnamedGroup');

export const formatColorName = (t: TFunction, color: string | null): string =>
  t(`colors.${findStepColorName(color) ?? 'custom'}`);

/** Returns "8 rounds", or "4 steps" for a timer without rounds. */
export const formatTimerSize = (t: TFunction, { roundCount, stepCount }: TimerTotals): string =>
  roundCount > 0
    ? t('units.rounds', { count: roundCount })
    : t('units.steps', { count: stepCount });

export const formatIssue = (t: TFunction, code: TimerIssueCode): string =>
  t(`issues.${code}`, TIMER_LIMITS);

/** Returns the message for `value` if it breaks a rule of `fieldSchema`. */
export const formatFieldIssue = (
  t: TFunction,
  fieldSchema: ZodType,
  value: unknown,
): string | undefined => {
  const code = findFieldIssueCode(fieldSchema, value);
  return code && formatIssue(t, code);
};

export const formatQuickTimer = (t: TFunction, values: QuickTimerValues): string =>
  t(values.restSec > 0 ? 'quickTimer.workAndRest' : 'quickTimer.workOnly', {
    rounds: values.roundCount,
    work: formatDuration(values.workSec),
    rest: formatDuration(values.restSec),
  });

/** Returns "4 sets · 3:00 rest between sets", or `undefined` for a group with one set. */
export const formatGroupSets = (t: TFunction, group: RepeatGroup): string | undefined => {
  if (group.numberOfSets < 2) return undefined;
  const duration = formatDuration(group.restBetweenSetsSec);
  return joinDetails([
    t('units.sets', { count: group.numberOfSets }),
    group.restBetweenSetsSec > 0 && t('summary.setRest', { duration }),
  ]);
};

/** Names the step that a skip option leaves out. */
export const formatSkippedStep = (t: TFunction, items: readonly TimerItem[], step: Step): string =>
  t('editor.skipsStep', {
    name: formatStepName(t, { step, stepNumber: getStepNumber(items, step.id) }),
  });

export const listLabelledColorTimes = (t: TFunction, sequence: TimerSequence): ColorTime[] =>
  listColorTotals(sequence).map(({ color, durationSec, steps }) => ({
    color,
    durationSec,
    label: formatStepNames(t, steps),
  }));
