import { fireEvent, screen } from '@testing-library/react-native';

import {
  applyChange,
  fillField,
  getControl,
  launchApp,
  launchIntoEditor,
  pressHardwareBack,
  tapControl,
  tapControls,
} from '../helpers/appHarness';
import { buildIntervalTimer } from '../helpers/builders';
import { listFirstArguments } from '../helpers/mockCalls';

const formatTree = (items) =>
  items
    .map((item) => (item.kind === 'group' ? `(${formatTree(item.steps)})` : item.label))
    .join(' ');

const saveAndReadTree = async ({ keyValueStore }) => {
  await tapControl('Save');
  return formatTree(keyValueStore.getValue('timers')[0].items);
};

it.each([
  [
    'alternates added steps',
    ['Add step to group', 'Add step to group'],
    'Prep (Work Rest Work Rest)',
  ],
  ['adds a group with Work and Rest', ['Add repeat group'], 'Prep (Work Rest) (Work Rest)'],
  ['duplicates a step', ['Options for Work', 'Duplicate'], 'Prep (Work Work Rest)'],
  ['deletes a step', ['Options for Rest', 'Delete'], 'Prep (Work)'],
  ['undoes a deletion', ['Options for Rest', 'Delete', 'Undo'], 'Prep (Work Rest)'],
  ['wraps a step in a group', ['Options for Prep', 'Wrap in a group'], '(Prep) (Work Rest)'],
  ['ungroups', ['Options for Rounds', 'Ungroup'], 'Prep Work Rest'],
  [
    'moves a step into a group',
    ['Options for Prep', 'Move into the group below'],
    '(Prep Work Rest)',
  ],
  ['moves a whole group', ['Options for Rounds', 'Move up'], '(Work Rest) Prep'],
])('%s', async (_description, controlNames, expectedTree) => {
  const services = await launchIntoEditor(buildIntervalTimer());

  await tapControls(...controlNames);

  expect(await saveAndReadTree(services)).toBe(expectedTree);
});

it('moves a step by an accessibility action', async () => {
  const services = await launchIntoEditor(buildIntervalTimer());

  await applyChange(() =>
    fireEvent(getControl('Reorder Work'), 'accessibilityAction', {
      nativeEvent: { actionName: 'down' },
    }),
  );

  expect(await saveAndReadTree(services)).toBe('Prep (Rest Work)');
});

it('names the step that "Skip final step" drops', async () => {
  await launchIntoEditor(buildIntervalTimer({ skipFinalStep: true }));

  expect(screen.getByText('Leaves out the last “Rest”')).toBeOnTheScreen();
});

it('returns to counting steps when the last group is removed', async () => {
  await launchIntoEditor(buildIntervalTimer({ progressMode: 'rounds' }));

  await tapControls('Options for Rounds', 'Delete');

  expect(getControl('Steps', 'radio')).toBeChecked();
  expect(getControl('Rounds', 'radio')).toBeDisabled();
});

it('gives a new timer the default run controls', async () => {
  const defaultRunControls = {
    showNext: false,
    showTotalRemaining: true,
    allowSkip: false,
    allowRestart: true,
  };
  const { keyValueStore } = await launchApp({ storedValues: { settings: { defaultRunControls } } });
  await tapControls('Build manually', 'Add repeat group');
  await fillField('Timer name', 'Sprints');

  await tapControl('Save');

  expect(keyValueStore.getValue('timers')[0].runControls).toEqual(defaultRunControls);
});

it('saves once on a double tap', async () => {
  const { keyValueStore } = await launchIntoEditor(buildIntervalTimer());
  const saveButton = getControl('Save');

  await applyChange(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(listFirstArguments(keyValueStore.setItem)).toEqual(['schemaVersion', 'timers']);
});

it('shows "Couldn\'t save" and keeps the edits when the write fails', async () => {
  const { keyValueStore } = await launchIntoEditor(buildIntervalTimer());
  await fillField('Timer name', 'Renamed');
  keyValueStore.failWrites();

  await tapControl('Save');

  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  expect(screen.getByLabelText('Timer name')).toHaveDisplayValue('Renamed');
});

describe('leaving', () => {
  const renameTimer = async () => {
    await launchIntoEditor(buildIntervalTimer());
    await fillField('Timer name', 'Renamed');
  };

  it('does not ask without changes', async () => {
    await launchIntoEditor(buildIntervalTimer());

    await tapControl('Back');

    expect(getControl('Start')).toBeOnTheScreen();
  });

  it('asks on the hardware back button', async () => {
    await renameTimer();

    await pressHardwareBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('stays on Keep', async () => {
    await renameTimer();

    await tapControls('Back', 'Keep');

    expect(screen.getByLabelText('Timer name')).toHaveDisplayValue('Renamed');
  });

  it('returns to the unchanged Summary on Discard', async () => {
    await renameTimer();

    await tapControls('Back', 'Discard');

    expect(getControl('Intervals', 'heading')).toBeOnTheScreen();
  });
});
