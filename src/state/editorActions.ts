import { moveRow } from '@/core/editor/moveItems';
import { findGroup, findStep } from '@/core/timer/timerItems';
import type { Cue, RepeatGroup, Step, Timer } from '@/core/timer/timerSchema';

import { editTimer, getEditorState } from './editorStore';

/** Assigns `changes` to one part of the timer. Repeated changes to the same fields undo together. */
const setFields = <Target extends object>(
  targetId: string,
  findTarget: (timer: Timer) => Target | undefined,
  changes: Partial<Target>,
): void => {
  const mergeKey = [targetId, ...Object.keys(changes)].join();
  editTimer((timer) => {
    const target = findTarget(timer);
    if (target) Object.assign(target, changes);
  }, mergeKey);
};

export const setTimerFields = (changes: Partial<Timer>): void =>
  setFields('timer', (timer) => timer, changes);

export const setGroupFields = (groupId: string, changes: Partial<RepeatGroup>): void =>
  setFields(groupId, ({ items }) => findGroup(items, groupId), changes);

export const setStepFields = (stepId: string, changes: Partial<Step>): void =>
  setFields(stepId, ({ items }) => findStep(items, stepId), changes);

export const setCueFields = (stepId: string, cueId: string, changes: Partial<Cue>): void =>
  setFields(
    cueId,
    ({ items }) => findStep(items, stepId)?.cues.find(({ id }) => id === cueId),
    changes,
  );

export const editStep = (stepId: string, mutateStep: (step: Step) => void): void => {
  editTimer(({ items }) => {
    const step = findStep(items, stepId);
    if (step) mutateStep(step);
  });
};

export const moveEditorRow = (fromIndex: number, toIndex: number): void => {
  const items = moveRow(getEditorState().timer.items, fromIndex, toIndex);
  editTimer((timer) => {
    timer.items = items;
  });
};
