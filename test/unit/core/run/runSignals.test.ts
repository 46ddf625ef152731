import { getColorAt } from '@/core/run/cueTimeline';
import { findDueSignal, markSignalHandled } from '@/core/run/runSignals';
import {
  advanceRun,
  extendStep,
  pauseRun,
  resumeRun,
  skipStep,
  stopRun,
} from '@/core/run/runTransitions';

import { buildCountdownCue, buildCue, buildStep, buildTimer } from '../../../helpers/builders';
import { buildRunAt } from '../../../helpers/runs';

const START_GONG = buildCue({ soundId: 'gong' });
const END_BELL = buildCue({ soundId: 'bell', anchor: 'beforeEnd' });

/** Starts a run with one 10 s step for each list of cues. */
const buildRun = (...cueLists) =>
  buildRunAt(buildTimer({ items: cueLists.map((cues) => buildStep({ durationSec: 10, cues })) }));

const findSignalAt = (run, nowMs) => findDueSignal(advanceRun(run, nowMs), nowMs);

const listTickSeconds = (run) =>
  Array.from({ length: 30 }, (_, second) => second).filter(
    (second) => findSignalAt(run, second * 1000)?.isTick,
  );

describe('a countdown', () => {
  it.each([3, 0])('ticks at 3, 2 and 1 when its offset before the end is %i', (offsetSec) => {
    expect(listTickSeconds(buildRun([buildCountdownCue({ offsetSec })]))).toEqual([7, 8, 9]);
  });

  it('ticks from its offset after the start', () => {
    expect(
      listTickSeconds(buildRun([buildCountdownCue({ anchor: 'start', offsetSec: 2 })])),
    ).toEqual([2, 3, 4]);
  });

  it('moves with the end after +10 s', () => {
    expect(listTickSeconds(extendStep(buildRun([buildCountdownCue()]), 0))).toEqual([17, 18, 19]);
  });

  it('does not tick before the end of an untimed step', () => {
    const step = buildStep({ isManualAdvance: true, cues: [buildCountdownCue()] });

    expect(listTickSeconds(buildRunAt(buildTimer({ items: [step] })))).toEqual([]);
  });
});

describe('a boundary', () => {
  it.each([
    ["the new step's cue", [END_BELL], [START_GONG], 'gong'],
    ["else the previous step's cue at its end", [END_BELL], [], 'bell'],
    ['else the standard tone', [], [], 'stepStart'],
    ['the standard tone for an unknown soundId', [], [buildCue({ soundId: 'kazoo' })], 'stepStart'],
  ])('plays %s', (_description, firstCues, secondCues, soundId) => {
    expect(findSignalAt(buildRun(firstCues, secondCues), 10_000).soundId).toBe(soundId);
  });

  it.each([
    [[], 'short'],
    [[buildCue({ type: 'vibration', vibrationPattern: 'long' })], 'long'],
  ])('has one vibration (case %#)', (cues, vibrationPattern) => {
    expect(findSignalAt(buildRun([], cues), 10_000).vibrationPattern).toBe(vibrationPattern);
  });

  it('plays the finish sound at the end of the run', () => {
    expect(findSignalAt(buildRun([]), 10_000).soundId).toBe('finish');
  });

  it('plays a cue at the very end of the last step', () => {
    expect(findSignalAt(buildRun([END_BELL]), 10_000).soundId).toBe('bell');
  });

  it('drops the end cue of a skipped step', () => {
    expect(findSignalAt(skipStep(buildRun([END_BELL], []), 4000), 4000).soundId).toBe('stepStart');
  });

  it('waits for Resume after a Skip while paused', () => {
    const skippedRun = skipStep(pauseRun(buildRun([], [START_GONG]), 4000), 5000);

    expect(findSignalAt(skippedRun, 5000)).toBeUndefined();
    expect(findSignalAt(resumeRun(skippedRun, 9000), 9000).soundId).toBe('gong');
  });
});

it('signals each second once', () => {
  expect(findSignalAt(markSignalHandled(buildRun([START_GONG]), 0), 500)).toBeUndefined();
});

it('drops a finish that is more than 1 s old', () => {
  expect(findSignalAt(buildRun([]), 11_001)).toBeUndefined();
});

it('signals nothing when the run is stopped', () => {
  expect(findSignalAt(stopRun(buildRun([]), 4000), 4000)).toBeUndefined();
});

describe('color transitions', () => {
  const step = buildStep({
    color: '#000001',
    cues: [
      buildCue({
        type: 'colorTransition',
        anchor: 'beforeEnd',
        offsetSec: 5,
        targetColor: '#000003',
      }),
      buildCue({ type: 'colorTransition', offsetSec: 5, targetColor: '#000002' }),
    ],
  });

  it.each([
    [4, '#000001'],
    [5, '#000002'],
    [14, '#000002'],
    [19, '#000003'],
  ])('give second %i of 20 the color %s', (elapsedSec, expectedColor) => {
    expect(getColorAt(step, 20, elapsedSec)).toBe(expectedColor);
  });
});
