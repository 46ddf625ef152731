import { pauseRun } from '@/core/run/runTransitions';

import { shiftWallClock, stallThread, startRuntime } from './runtimeHarness';
import {
  buildCountdownCue,
  buildGroup,
  buildIntervalTimer,
  buildLongestTimer,
  buildStep,
  buildTimer,
} from '../../helpers/builders';

const buildCountedStep = (durationSec) => buildStep({ durationSec, cues: [buildCountdownCue()] });

const TABATA = buildTimer({
  items: [
    buildCountedStep(10),
    buildGroup({ repeat: 8, steps: [buildCountedStep(20), buildCountedStep(10)] }),
  ],
});
const FOCUS = buildTimer({ items: [buildStep({ durationSec: 25 * 60 })] });

it('ends a 5,000-step run within 16 ms of its total when each timeout is 0–16 ms late', () => {
  const runtime = startRuntime(buildLongestTimer({ durationSec: 1 }));

  for (let timeoutCount = 0; runtime.getState().status === 'running'; timeoutCount++) {
    stallThread(timeoutCount % 17);
    jest.advanceTimersToNextTimer();
  }

  expect(runtime.clock.getNowMs()).toBeGreaterThanOrEqual(5_000_000);
  expect(runtime.clock.getNowMs()).toBeLessThanOrEqual(5_000_016);
});

describe('after JavaScript stalls for 95 s in a Tabata', () => {
  const startAndStall = () => {
    const runtime = startRuntime(TABATA);
    stallThread(95_000);
    jest.advanceTimersByTime(1000);
    return runtime;
  };

  it('is at the exact position', () => {
    expect(startAndStall().getPosition()).toEqual({ flatIndex: 6, displayedSec: 4 });
  });

  it('plays no missed cue', () => {
    expect(startAndStall().listSounds()).toEqual(['stepStart']);
  });
});

it('re-arms a timeout that fires early, without publishing a sample', () => {
  const runtime = startRuntime(buildIntervalTimer());
  const listener = jest.fn();
  runtime.sampleStore.subscribe(listener);

  stallThread(-3);
  jest.advanceTimersByTime(1003);

  expect(listener.mock.calls.map(([{ nowMs }]) => nowMs)).toEqual([1000]);
});

it('holds one timeout while running', () => {
  startRuntime(TABATA);

  jest.advanceTimersByTime(45_500);

  expect(jest.getTimerCount()).toBe(1);
});

it('holds no timeout while paused', () => {
  startRuntime(TABATA).applyTransition(pauseRun);

  expect(jest.getTimerCount()).toBe(0);
});

it('counts 20 minutes of sleep during which the monotonic clock stood still', async () => {
  const runtime = startRuntime(FOCUS);

  await runtime.setAppActive(false);
  shiftWallClock(20 * 60_000);
  await runtime.setAppActive(true);

  expect(runtime.getPosition().displayedSec).toBe(5 * 60);
});

it.each([3_600_000, -3_600_000])(
  'ignores a wall clock change of %i ms while the app is active',
  (shiftMs) => {
    const runtime = startRuntime(FOCUS);

    shiftWallClock(shiftMs);
    jest.advanceTimersByTime(60_000);

    expect(runtime.getPosition().displayedSec).toBe(24 * 60);
  },
);

it('does not go backwards when the wall clock is set back in the background', async () => {
  const runtime = startRuntime(FOCUS);

  await runtime.setAppActive(false);
  stallThread(60_000);
  shiftWallClock(-3_600_000);
  await runtime.setAppActive(true);

  expect(runtime.getPosition().displayedSec).toBe(24 * 60);
});
