import type { Timer, TimerItem } from '../timer/timerSchema';
import { listTimerIssues, type TimerIssueCode } from '../timer/validateTimer';

/** Resolves a path such as `['items', 1, 'steps', 0, 'label']` to its innermost item. */
const findItemAtPath = (timer: Timer, path: readonly PropertyKey[]): TimerItem | undefined => {
  const [, itemIndex, field, stepIndex] = path;
  const item = typeof itemIndex === 'number' ? timer.items[itemIndex] : undefined;
  const isInsideStep = item?.kind === 'group' && field === 'steps' && typeof stepIndex === 'number';
  return isInsideStep ? item.steps[stepIndex] : item;
};

/** Maps the id of each invalid step or group to its first issue. */
export const locateIssues = (timer: Timer): Map<string, TimerIssueCode> => {
  const codesByItemId = new Map<string, TimerIssueCode>();
  for (const { code, path } of listTimerIssues(timer)) {
    const item = findItemAtPath(timer, path);
    if (item && !codesByItemId.has(item.id)) codesByItemId.set(item.id, code);
  }
  return codesByItemId;
};
