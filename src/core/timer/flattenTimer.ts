import { createSetRestStep } from './setRestStep';
import { findStepSkippedByGroup, findStepSkippedByTimer } from './skipRules';
import type { RepeatGroup, Step, TimerSequence } from './timerSchema';

/** One repetition of a group. Numbers are 1-based, and counts include only what really runs. */
export interface Round {
  roundNumber: number;
  roundCount: number;
  setNumber: number;
  setCount: number;
  /** Seconds from the start of the run. */
  startSec: number;
  endSec: number;
}

/** A step with the data that the UI needs to name it. */
export interface NumberedStep {
  step: Step;
  /** The 1-based position in the Editor, or `null` for a generated rest between sets. */
  stepNumber: number | null;
}

export interface FlatStep extends NumberedStep {
  /** Seconds from the start of the run. */
  startSec: number;
  /** `null` outside groups. A rest between sets has the round that precedes it. */
  round: Round | null;
}

export const getSequenceDurationSec = (flatSteps: readonly FlatStep[]): number => {
  const lastStep = flatSteps.at(-1);
  return lastStep ? lastStep.startSec + lastStep.step.durationSec : 0;
};

const appendStep = (
  flatSteps: FlatStep[],
  step: Step,
  stepNumber: number | null,
  round: Round | null,
): void => {
  flatSteps.push({ step, stepNumber, startSec: getSequenceDurationSec(flatSteps), round });
};

const appendGroup = (flatSteps: FlatStep[], group: RepeatGroup, firstStepNumber: number): void => {
  const { repeat: roundCount, numberOfSets: setCount } = group;
  const lastRoundSteps = findStepSkippedByGroup(group) ? group.steps.slice(0, -1) : group.steps;
  const setRestStep = createSetRestStep(group);

  for (let setNumber = 1; setNumber <= setCount; setNumber++) {
    for (let roundNumber = 1; roundNumber <= roundCount; roundNumber++) {
      const startSec = getSequenceDurationSec(flatSteps);
      const round = { roundNumber, roundCount, setNumber, setCount, startSec, endSec: startSec };
      const isLastRound = roundNumber === roundCount;

      (isLastRound ? lastRoundSteps : group.steps).forEach((step, stepIndex) => {
        appendStep(flatSteps, step, firstStepNumber + stepIndex, round);
      });
      round.endSec = getSequenceDurationSec(flatSteps);

      if (setRestStep && isLastRound && setNumber < setCount) {
        appendStep(flatSteps, setRestStep, null, round);
      }
    }
  }
};

/** Drops the last step. If that empties its round or set, the earlier rounds count one fewer. */
const dropLastStep = (flatSteps: FlatStep[], lastItemStartIndex: number): void => {
  const lastRound = flatSteps.pop()?.round;
  if (!lastRound) return;

  lastRound.endSec = getSequenceDurationSec(flatSteps);
  if (flatSteps.at(-1)?.round === lastRound) return;

  for (const { round } of flatSteps.slice(lastItemStartIndex)) {
    if (!round) continue;
    if (lastRound.roundCount === 1) round.setCount = lastRound.setCount - 1;
    if (round.setNumber === lastRound.setNumber) round.roundCount = lastRound.roundCount - 1;
  }
};

/** Expands `timer` into its run sequence: rounds, the group's skip, sets, then the timer's skip. */
export const flattenTimer = (timer: TimerSequence): FlatStep[] => {
  const flatSteps: FlatStep[] = [];
  let stepNumber = 1;
  let itemStartIndex = 0;

  for (const item of timer.items) {
    itemStartIndex = flatSteps.length;
    if (item.kind === 'group') {
      appendGroup(flatSteps, item, stepNumber);
      stepNumber += item.steps.length;
    } else {
      appendStep(flatSteps, item, stepNumber, null);
      stepNumber += 1;
    }
  }

  if (findStepSkippedByTimer(timer)) dropLastStep(flatSteps, itemStartIndex);
  return flatSteps;
};
