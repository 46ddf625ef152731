import { screen } from '@testing-library/react-native';

import { fillField, getControl, launchIntoEditor, tapControls } from '../helpers/appHarness';
import {
  buildCountdownCue,
  buildCue,
  buildGroup,
  buildStep,
  buildSteps,
  buildTimer,
} from '../helpers/builders';

const TIMER = buildTimer({
  items: [buildGroup({ steps: [buildStep({ durationSec: 60, cues: [buildCountdownCue()] })] })],
});

it.each([
  ['A name can have up to 60 characters', [], 'Timer name', 'n'.repeat(60), 'n'.repeat(61)],
  ['A label can have up to 40 characters', ['Work'], 'Step label', 'l'.repeat(40), 'l'.repeat(41)],
  ['A step can last up to 24 hours (1,440 minutes)', ['Work'], 'Duration, minutes', '1440', '1441'],
  ['Choose 1 to 99 rounds', ['3 rounds'], 'Rounds', '99', '100'],
  [
    'A countdown can last 1 to 10 seconds',
    ['Work', '3 s countdown'],
    'Countdown length',
    '10',
    '11',
  ],
])(
  'says "%s" only past that limit',
  async (message, controlNames, label, textAtLimit, textPastLimit) => {
    await launchIntoEditor(TIMER);
    await tapControls(...controlNames);

    await fillField(label, textAtLimit);
    expect(screen.queryByText(message)).toBeNull();

    await fillField(label, textPastLimit);
    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);

it('refuses item 201 and names the limit', async () => {
  await launchIntoEditor(buildTimer({ items: buildSteps(199) }));

  await tapControls('Add step', 'Add step');

  expect(screen.getByText('200 steps')).toBeOnTheScreen();
  expect(screen.getByText('A timer can hold up to 200 steps and groups')).toBeOnTheScreen();
});

it('refuses to save 5,001 flattened steps and names the limit', async () => {
  const group = buildGroup({ repeat: 50, numberOfSets: 20, steps: buildSteps(5) });
  const { keyValueStore } = await launchIntoEditor(buildTimer({ items: [group] }));

  await tapControls('Add step', 'Save');

  expect(screen.getByText('A timer can run up to 5,000 steps, repeats included')).toBeOnTheScreen();
  expect(keyValueStore.setItem).not.toHaveBeenCalled();
});

it('offers no cue past the tenth and names the limit', async () => {
  const cues = Array.from({ length: 9 }, () => buildCue());
  await launchIntoEditor(buildTimer({ items: [buildStep({ cues })] }));

  await tapControls('Work', 'Add cue', 'Done');

  expect(getControl('Add cue')).toBeDisabled();
  expect(screen.getByText('A step can have up to 10 cues')).toBeOnTheScreen();
});
