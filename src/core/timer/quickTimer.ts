import { defineGroup } from './definitionFactories';
import type { StepDefinition, TimerDefinition } from './definitionSchema';
import { definePresetStep, type StepPresetLabels } from './stepPresets';
import type { QuickTimerValues } from '../settings/settingsSchema';

/** The reserved `timerId` of a run that was started from `Settings.quickTimer`. */
export const QUICK_TIMER_ID = 'quickTimer';

const hasDuration = (step: StepDefinition): boolean => step.durationSec > 0;

export const defineQuickTimer = (
  { prepareSec, workSec, restSec, roundCount }: QuickTimerValues,
  name: string,
  labels: StepPresetLabels,
): TimerDefinition => {
  const prepareSteps = [definePresetStep('prepare', labels, prepareSec)].filter(hasDuration);
  const roundSteps = [
    definePresetStep('work', labels, workSec),
    definePresetStep('rest', labels, restSec),
  ].filter(hasDuration);
  return {
    name,
    items: [...prepareSteps, defineGroup(roundCount, roundSteps)],
    skipFinalStep: restSec > 0,
    progressMode: 'rounds',
  };
};
