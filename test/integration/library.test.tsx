import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import {
  fillField,
  getControl,
  holdControl,
  launchApp,
  pressHardwareBack,
  queryControl,
  tapControl,
  tapControls,
} from '../helpers/appHarness';
import { buildIntervalTimer, buildTimer } from '../helpers/builders';

const BOXING = buildTimer({ name: 'Boxing', lastRunAt: '2027-01-06T18:00:00Z' });
const CIRCUIT = buildIntervalTimer({ name: 'Circuit' });

const launchLibrary = () => launchApp({ storedValues: { timers: [BOXING, CIRCUIT] } });
const listCardNames = () =>
  screen.queryAllByText(/^(Boxing|Circuit)( \(copy\))?$/).map(({ props }) => props.children);

it("shows a timer's total, size and last use", async () => {
  await launchLibrary();

  expect(getControl('Boxing')).toHaveTextContent(/0:20.*1 step · Last used Jan 6/);
});

it('does not show "No timers yet" while timers are loading', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  keyValueStore.getItem.mockImplementation(async (key) =>
    key === 'timers' ? new Promise(() => {}) : null,
  );

  await launchApp({ keyValueStore });

  expect(screen.getByText('Loading your timers')).toBeOnTheScreen();
  expect(screen.queryByText('No timers yet')).toBeNull();
});

it('shows the timers when a failed read is tried again', async () => {
  const keyValueStore = createMemoryKeyValueStore({ timers: [BOXING] });
  keyValueStore.failReads();
  await launchApp({ keyValueStore });
  keyValueStore.stopFailing();

  await tapControl('Try again');

  expect(listCardNames()).toEqual(['Boxing']);
});

it('reports unreadable data until the user discards it', async () => {
  await launchApp({ storedValues: { timers: [BOXING, 42] } });
  expect(screen.getByText("Some saved data couldn't be read")).toBeOnTheScreen();

  await tapControls('Discard', 'Discard');

  expect(screen.queryByText("Some saved data couldn't be read")).toBeNull();
});

it('finds a timer by a step label', async () => {
  await launchLibrary();

  await tapControl('Search timers');
  await fillField('Search timers', 'prep');

  expect(listCardNames()).toEqual(['Circuit']);
});

describe('the long-press menu', () => {
  const openMenu = async () => {
    const services = await launchLibrary();
    await holdControl('Circuit');
    return services;
  };

  it.each([
    ['duplicates a timer', ['Duplicate'], ['Circuit (copy)', 'Boxing', 'Circuit']],
    ['moves a favorite to the top', ['Add to favorites'], ['Circuit', 'Boxing']],
    ['deletes a timer after confirmation', ['Delete', 'Delete'], ['Boxing']],
    ['keeps a timer when deletion is declined', ['Delete', 'Keep'], ['Boxing', 'Circuit']],
    ['deletes several selected timers', ['Select', 'Select all', 'Delete', 'Delete'], []],
  ])('%s', async (_description, controlNames, expectedNames) => {
    await openMenu();

    await tapControls(...controlNames);

    expect(listCardNames()).toEqual(expectedNames);
  });

  it('exports the selected timers', async () => {
    const { fileTransfer } = await openMenu();

    await tapControls('Select', 'Export');

    const [fileName, text] = fileTransfer.shareJson.mock.lastCall;
    expect([fileName, JSON.parse(text).timers]).toEqual(['rondo-circuit.json', [CIRCUIT]]);
  });

  it('shows "Couldn\'t save" when its write fails', async () => {
    const { keyValueStore } = await openMenu();
    keyValueStore.failWrites();

    await tapControl('Duplicate');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  it('closes on the Android back button', async () => {
    await launchLibrary();
    const platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
    await holdControl('Circuit');
    platformProperty.restore();

    await pressHardwareBack();

    expect(queryControl('Duplicate')).toBeNull();
  });
});
