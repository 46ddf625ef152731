import { sumValues } from '../math';
import type { NumberedStep } from './flattenTimer';
import { createSetRestStep } from './setRestStep';
import { findStepSkippedByGroup, findStepSkippedByTimer } from './skipRules';
import { listGroups } from './timerItems';
import type { Step, TimerSequence } from './timerSchema';

// Totals multiply instead of flattening: an unsaved timer can expand to 394,020 steps.

export interface StepTotal extends NumberedStep {
  /** How many times the step runs. */
  passCount: number;
}

export interface TimerTotals {
  durationSec: number;
  stepCount: number;
  roundCount: number;
}

export interface ColorTotal {
  color: string;
  durationSec: number;
  steps: NumberedStep[];
}

const listStepTotals = (timer: TimerSequence): StepTotal[] => {
  const stepTotals: StepTotal[] = [];
  const stepSkippedByTimer = findStepSkippedByTimer(timer);
  let stepNumber = 0;

  const addStep = (step: Step, unskippedPassCount: number): void => {
    stepNumber += 1;
    const passCount = unskippedPassCount - (step === stepSkippedByTimer ? 1 : 0);
    stepTotals.push({ step, stepNumber, passCount });
  };

  for (const item of timer.items) {
    if (item.kind === 'step') {
      addStep(item, 1);
      continue;
    }
    for (const step of item.steps) {
      const passCountPerSet = item.repeat - (step === findStepSkippedByGroup(item) ? 1 : 0);
      addStep(step, passCountPerSet * item.numberOfSets);
    }
    const setRestStep = createSetRestStep(item);
    if (setRestStep) {
      stepTotals.push({ step: setRestStep, stepNumber: null, passCount: item.numberOfSets - 1 });
    }
  }
  return stepTotals.filter(({ passCount }) => passCount > 0);
};

export const getTimerTotals = (timer: TimerSequence): TimerTotals => {
  const stepTotals = listStepTotals(timer);
  const firstGroupSteps = new Set(listGroups(timer.items).map((group) => group.steps[0]));
  return {
    durationSec: sumValues(stepTotals, ({ step, passCount }) => step.durationSec * passCount),
    stepCount: sumValues(stepTotals, ({ passCount }) => passCount),
    roundCount: sumValues(stepTotals, ({ step, passCount }) =>
      firstGroupSteps.has(step) ? passCount : 0,
    ),
  };
};

/** Sums the run sequence by step color, in order of first appearance. */
export const listColorTotals = (timer: TimerSequence): ColorTotal[] => {
  const totalsByColor = new Map<string, ColorTotal>();
  for (const { step, stepNumber, passCount } of listStepTotals(timer)) {
    const total = totalsByColor.get(step.color) ?? { color: step.color, durationSec: 0, steps: [] };
    total.durationSec += step.durationSec * passCount;
    total.steps.push({ step, stepNumber });
    totalsByColor.set(step.color, total);
  }
  return [...totalsByColor.values()];
};
