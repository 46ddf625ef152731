import type { ZodType } from 'zod';

import { createFailure, createSuccess, type Result } from '../result';
import type { CueDefinition } from './definitionSchema';
import { TIMER_LIMITS } from './limits';
import { hasGroup, isWithinItemLimit, listGroups, listSteps } from './timerItems';
import { type RepeatGroup, type Step, type Timer, timerSchema } from './timerSchema';
import { getTimerTotals } from './timerTotals';

const TIMER_ISSUE_CODES = [
  'nameRequired',
  'nameTooLong',
  'labelTooLong',
  'durationTooShort',
  'durationTooLong',
  'repeatOutOfRange',
  'setCountOutOfRange',
  'setRestTooLong',
  'emptyGroup',
  'noSteps',
  'tooManyItems',
  'tooManyFlatSteps',
  'tooManyCues',
  'cueOutsideStep',
  'countdownOutOfRange',
  'countdownLongerThanStep',
  'roundsWithoutGroup',
  'malformed',
] as const;

export type TimerIssueCode = (typeof TIMER_ISSUE_CODES)[number];

export interface TimerIssue {
  code: TimerIssueCode;
  /** The location of the invalid value, such as `['items', 1, 'steps', 0, 'durationSec']`. */
  path: PropertyKey[];
}

export const findCueIssueCode = (
  cue: CueDefinition,
  stepDurationSec: number,
): TimerIssueCode | undefined => {
  if (cue.type === 'vibration' && cue.vibrationPattern === null) return 'malformed';
  if (cue.type === 'colorTransition' && cue.targetColor === null) return 'malformed';
  if (cue.type === 'countdown') {
    if (cue.countdownSec === null) return 'countdownOutOfRange';
    if (cue.countdownSec > stepDurationSec) return 'countdownLongerThanStep';
  }
  return cue.offsetSec > stepDurationSec ? 'cueOutsideStep' : undefined;
};

const listCueIssues = (step: Step, stepPath: PropertyKey[]): TimerIssue[] =>
  step.cues.flatMap((cue, cueIndex) => {
    const code = findCueIssueCode(cue, step.durationSec);
    return code ? { code, path: [...stepPath, 'cues', cueIndex] } : [];
  });

const listGroupIssues = ({ steps }: RepeatGroup, groupPath: PropertyKey[]): TimerIssue[] =>
  steps.length === 0
    ? [{ code: 'emptyGroup', path: [...groupPath, 'steps'] }]
    : steps.flatMap((step, stepIndex) => listCueIssues(step, [...groupPath, 'steps', stepIndex]));

const hasDuplicateId = (entries: readonly { id: string }[]): boolean =>
  entries.length > 1 && new Set(entries.map(({ id }) => id)).size < entries.length;

/** Checks the rules that span several fields. `timer` may have fields that are out of range. */
export const listCrossFieldIssues = (timer: Timer): TimerIssue[] => {
  const issues = timer.items.flatMap((item, itemIndex) =>
    item.kind === 'step'
      ? listCueIssues(item, ['items', itemIndex])
      : listGroupIssues(item, ['items', itemIndex]),
  );
  if (timer.items.length === 0) issues.push({ code: 'noSteps', path: ['items'] });
  if (!isWithinItemLimit(timer.items)) {
    issues.push({ code: 'tooManyItems', path: ['items'] });
  }
  if (getTimerTotals(timer).stepCount > TIMER_LIMITS.maxFlatStepCount) {
    issues.push({ code: 'tooManyFlatSteps', path: ['items'] });
  }
  if (timer.progressMode === 'rounds' && !hasGroup(timer.items)) {
    issues.push({ code: 'roundsWithoutGroup', path: ['progressMode'] });
  }
  const steps = listSteps(timer.items);
  if (
    hasDuplicateId([...listGroups(timer.items), ...steps]) ||
    steps.some((step) => hasDuplicateId(step.cues))
  ) {
    issues.push({ code: 'malformed', path: ['items'] });
  }
  return issues;
};

const parseIssueCode = (message: string): TimerIssueCode =>
  TIMER_ISSUE_CODES.find((code) => code === message) ?? 'malformed';

/** Checks one field while it is being edited. `fieldSchema` comes from a definition's shape. */
export const findFieldIssueCode = (
  fieldSchema: ZodType,
  value: unknown,
): TimerIssueCode | undefined => {
  const issue = fieldSchema.safeParse(value).error?.issues[0];
  return issue && parseIssueCode(issue.message);
};

const parseTimerFields = (value: unknown): Result<Timer, TimerIssue[]> => {
  const parsed = timerSchema.safeParse(value);
  if (parsed.success) return createSuccess(parsed.data);
  return createFailure(
    parsed.error.issues.map(({ message, path }) => ({
      code: parseIssueCode(message),
      path,
    })),
  );
};

/** Validates untrusted `value`. The returned timer has defaults applied and no unknown keys. */
export const validateTimer = (value: unknown): Result<Timer, TimerIssue[]> => {
  const parsed = parseTimerFields(value);
  if (!parsed.isOk) return parsed;
  const issues = listCrossFieldIssues(parsed.value);
  return issues.length === 0 ? parsed : createFailure(issues);
};

/** Lists field and cross-field issues together, so that the Editor can mark all of them at once. */
export const listTimerIssues = (timer: Timer): TimerIssue[] => {
  const parsed = parseTimerFields(timer);
  return [...(parsed.isOk ? [] : parsed.error), ...listCrossFieldIssues(timer)];
};
