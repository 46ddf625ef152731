import * as fc from 'fast-check';

import { sumValues } from '@/core/math';
import {
  extendStep,
  pauseRun,
  resumeRun,
  rewindStep,
  shortenStep,
  skipStep,
  startRun,
} from '@/core/run/runTransitions';
import { flattenTimer } from '@/core/timer/flattenTimer';

import { createReferenceRun } from './referenceRun';
import { shiftWallClock, stallThread, startRuntime } from './runtimeHarness';
import { PROPERTY_OPTIONS, timerArbitrary } from '../../helpers/arbitraries';

const TRANSITIONS = {
  pause: pauseRun,
  resume: resumeRun,
  skip: skipStep,
  back: rewindStep,
  extend: extendStep,
  shorten: shortenStep,
  restart: startRun,
};

const TIME_EVENTS = {
  wait: (_runtime, durationMs) => jest.advanceTimersByTime(durationMs),
  stall: (runtime, durationMs) => {
    stallThread(durationMs);
    runtime.syncRun();
  },
  background: ({ appLifecycle }, durationMs) => {
    appLifecycle.setIsActive(false);
    shiftWallClock(durationMs);
    appLifecycle.setIsActive(true);
  },
};

const eventsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys({ ...TRANSITIONS, ...TIME_EVENTS })),
    durationMs: fc.oneof(fc.integer({ min: 2, max: 40_000 }), fc.constantFrom(1000, 10_000)),
  }),
  { maxLength: 40, size: 'max' },
);

const getRuntimeView = (runtime) => {
  const { status, elapsedMsByColor } = runtime.getState();
  return status === 'finished'
    ? { status, runElapsedMs: sumValues(Object.values(elapsedMsByColor), Number) }
    : { status, ...runtime.getPosition() };
};

it('matches the reference after every event of any sequence', () => {
  const property = fc.property(timerArbitrary, eventsArbitrary, (timer, events) => {
    const runtime = startRuntime(timer);
    const reference = createReferenceRun(flattenTimer(timer).map(({ step }) => step));

    for (const { name, durationMs } of events) {
      if (name in TRANSITIONS) {
        runtime.applyTransition(TRANSITIONS[name]);
        reference.applyCommand(name);
      } else {
        TIME_EVENTS[name](runtime, durationMs);
        reference.passTime(durationMs);
      }
      expect(getRuntimeView(runtime)).toEqual(reference.getView());
    }
    runtime.disconnectRuntime();
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
