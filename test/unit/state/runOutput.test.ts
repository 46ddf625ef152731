import { AccessibilityInfo } from 'react-native';

import { toggleMute } from '@/core/run/runTransitions';

import { startRuntime } from './runtimeHarness';
import {
  buildCountdownCue,
  buildCue,
  buildIntervalTimer,
  buildStep,
  buildTimer,
} from '../../helpers/builders';
import { listFirstArguments } from '../../helpers/mockCalls';

const CUED_TIMER = buildTimer({
  items: [
    buildStep({
      durationSec: 10,
      cues: [
        buildCue({ soundId: 'clap', offsetSec: 2 }),
        buildCue({ type: 'vibration', vibrationPattern: 'double', offsetSec: 4 }),
        buildCountdownCue(),
      ],
    }),
  ],
});

const runToEnd = (timer, settings) => {
  const runtime = startRuntime(timer, { settings });
  jest.runAllTimers();
  return runtime;
};

it('plays every sound once, in order', () => {
  expect(runToEnd(CUED_TIMER).listSounds()).toEqual([
    'stepStart',
    'clap',
    'tick',
    'tick',
    'tick',
    'finish',
  ]);
});

it('plays every vibration once, in order', () => {
  expect(listFirstArguments(runToEnd(CUED_TIMER).vibrator.playVibration)).toEqual([
    'short',
    'double',
    'tick',
    'tick',
    'tick',
    'short',
  ]);
});

it('plays sounds at the stored volume', () => {
  expect(runToEnd(CUED_TIMER, { volume: 0.35 }).soundPlayer.playSound).toHaveBeenLastCalledWith(
    'finish',
    0.35,
  );
});

it('does not vibrate when vibration is off', () => {
  expect(
    runToEnd(CUED_TIMER, { vibrationOn: false }).vibrator.playVibration,
  ).not.toHaveBeenCalled();
});

it('only vibrates once the run is muted', () => {
  const runtime = startRuntime(CUED_TIMER, { settings: { isSpeechEnabled: true } });

  runtime.applyTransition(toggleMute);
  jest.runAllTimers();

  expect(runtime.listSounds()).toEqual(['stepStart']);
  expect(runtime.listSpokenTexts()).toEqual(['Work']);
  expect(runtime.vibrator.playVibration).toHaveBeenCalledTimes(6);
});

it('does not speak by default', () => {
  expect(runToEnd(buildIntervalTimer()).listSpokenTexts()).toEqual([]);
});

it('speaks steps, rounds, the step after a longer step, and the finish', () => {
  const runtime = runToEnd(buildIntervalTimer({ skipFinalStep: true }), { isSpeechEnabled: true });

  expect(runtime.listSpokenTexts()).toEqual([
    'Prep',
    'Work. Round 1',
    'Next: Rest',
    'Rest',
    'Work. Round 2',
    'Next: Rest',
    'Rest',
    'Work. Last round',
    'All done',
  ]);
});

it('tells a screen reader each step change and not each second', () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  runToEnd(buildTimer({ items: [buildStep({ label: 'Sear' }), buildStep({ label: '' })] }));

  expect(listFirstArguments(AccessibilityInfo.announceForAccessibility)).toEqual([
    'Sear',
    'Step 2',
    'All done',
  ]);
});
