import { getDisplayedTimeSec, getTotalRemainingSec } from '@/core/run/runProgress';
import {
  advanceRun,
  continueRun,
  extendStep,
  pauseRun,
  resumeRun,
  rewindStep,
  shortenStep,
  skipStep,
  startRun,
} from '@/core/run/runTransitions';

import { buildIntervalTimer, buildStep, buildSteps, buildTimer } from '../../../helpers/builders';
import { buildRunAt } from '../../../helpers/runs';

const TIMER = buildIntervalTimer();
const UNTIMED_TIMER = buildTimer({ items: [buildStep({ isManualAdvance: true }), buildStep()] });

it('starts the next step at the deadline, however late the callback is', () => {
  expect(buildRunAt(TIMER, 10_750).state).toMatchObject({ flatIndex: 1, stepStartedAt: 10_000 });
});

it('does not advance while paused', () => {
  const run = advanceRun(pauseRun(buildRunAt(TIMER), 4000), 999_000);

  expect(getDisplayedTimeSec(run, 999_000)).toBe(6);
});

it('resumes where it paused', () => {
  const run = resumeRun(pauseRun(buildRunAt(TIMER), 4000), 50_000);

  expect(getDisplayedTimeSec(run, 51_000)).toBe(5);
});

it.each([
  ['Skip', skipStep, 2],
  ['Back', rewindStep, 0],
])('stays paused after %s', (_name, transition, flatIndex) => {
  const run = transition(pauseRun(buildRunAt(TIMER, 15_000), 15_000), 16_000);

  expect(run.state).toMatchObject({ status: 'paused', flatIndex, pausedElapsedMs: 0 });
});

it('restarts the first step on Back', () => {
  expect(getDisplayedTimeSec(rewindStep(buildRunAt(TIMER), 4000), 4000)).toBe(10);
});

it('finishes on Skip in the last step', () => {
  expect(skipStep(buildRunAt(TIMER, 95_000), 95_000).state.status).toBe('finished');
});

it('resets every field on Restart', () => {
  const run = pauseRun(extendStep(buildRunAt(TIMER, 45_000), 45_000), 46_000);

  expect(startRun(run, 0).state).toEqual(buildRunAt(TIMER).state);
});

describe('±10 s', () => {
  it('moves the total remaining time', () => {
    expect(getTotalRemainingSec(extendStep(buildRunAt(TIMER), 0), 0)).toBe(110);
  });

  it('applies to this pass only', () => {
    const run = advanceRun(extendStep(buildRunAt(TIMER, 10_000), 10_000), 50_000);

    expect(getDisplayedTimeSec(run, 50_000)).toBe(20);
  });

  it('shortens a step with more than 10 s left', () => {
    expect(getDisplayedTimeSec(shortenStep(buildRunAt(TIMER, 19_999), 19_999), 19_999)).toBe(1);
  });

  it('acts as Skip with exactly 10 s left', () => {
    expect(shortenStep(buildRunAt(TIMER, 20_000), 20_000).state.flatIndex).toBe(2);
  });
});

describe('an untimed step', () => {
  it('is not ended by the second tap of a double tap on Continue', () => {
    const run = buildRunAt(buildTimer({ items: buildSteps(3, { isManualAdvance: true }) }));

    expect(continueRun(continueRun(run, 5000), 5200).state.flatIndex).toBe(1);
  });

  it('counts up past its estimate', () => {
    expect(getDisplayedTimeSec(buildRunAt(UNTIMED_TIMER, 75_500), 75_500)).toBe(75);
  });

  it('adds nothing to the total remaining time past its estimate', () => {
    expect(getTotalRemainingSec(buildRunAt(UNTIMED_TIMER, 75_500), 75_500)).toBe(20);
  });
});
