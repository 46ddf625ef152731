import { screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  fillField,
  flushUpdates,
  getControl,
  launchApp,
  launchIntoRun,
  queryControl,
  tapControl,
  tapControls,
} from '../helpers/appHarness';
import { buildIntervalTimer, buildSession } from '../helpers/builders';
import { listFirstArguments } from '../helpers/mockCalls';

const TIMER = buildIntervalTimer();

const buildDailySessions = (monthId, dayCount) =>
  Array.from({ length: dayCount }, (_, index) =>
    buildSession({ startedAt: `${monthId}-${String(index + 1).padStart(2, '0')}T15:00:00.000Z` }),
  );

const launchIntoHistory = async (storedValues, region) => {
  const services = await launchApp({ storedValues, region });
  await tapControls('Open menu', 'History');
  return services;
};

describe('Done', () => {
  it('records the run once', async () => {
    const { keyValueStore } = await launchIntoRun(TIMER);

    await advanceSeconds(100);

    expect(keyValueStore.getValue('sessions:2027-01')).toMatchObject([
      { timerName: 'Intervals', elapsedSec: 100 },
    ]);
  });

  it('records a second session after "Run again"', async () => {
    const { keyValueStore } = await launchIntoRun(TIMER);
    await advanceSeconds(100);

    await tapControls('Run again', 'Stop', 'Stop');

    expect(keyValueStore.getValue('sessions:2027-01')).toMatchObject([
      { outcome: 'completed' },
      { outcome: 'stopped' },
    ]);
  });

  it('reports a failed write and lets the user try again', async () => {
    const { keyValueStore } = await launchIntoRun(TIMER);
    keyValueStore.failWrites();
    await advanceSeconds(100);
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    keyValueStore.stopFailing();

    await tapControl('Try again');

    expect(keyValueStore.getValue('sessions:2027-01')).toHaveLength(1);
  });

  it('shares an image named after the timer', async () => {
    const { fileTransfer } = await launchIntoRun(TIMER);
    await advanceSeconds(100);

    await tapControls('Share', 'Share image');

    expect(listFirstArguments(fileTransfer.shareViewImage)).toEqual(['rondo-intervals.png']);
  });
});

it.each([
  ['Sunday', 1, 'Sessions: 7'],
  ['Monday', 2, 'Sessions: 6'],
])(
  'counts the week from %s when the device says so',
  async (_dayName, firstWeekday, expectedLabel) => {
    await launchIntoHistory(
      { 'sessions:2027-01': buildDailySessions('2027-01', 9) },
      { firstWeekday },
    );

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

it('shows the streak', async () => {
  await launchIntoHistory({
    'sessions:2027-01': buildDailySessions('2027-01', 9),
    'sessions:2026-12': buildDailySessions('2026-12', 31),
  });

  expect(screen.getByLabelText('Day streak: 40')).toBeOnTheScreen();
});

describe('an old month', () => {
  const storedValues = {
    'sessions:2027-01': buildDailySessions('2027-01', 5),
    'sessions:2026-12': buildDailySessions('2026-12', 5),
    'sessions:2020-05': [
      buildSession({ timerName: 'Yoga', startedAt: '2020-05-01T15:00:00.000Z' }),
    ],
  };

  it('is not read when History opens', async () => {
    const { keyValueStore } = await launchIntoHistory(storedValues);

    expect(keyValueStore.getItem).not.toHaveBeenCalledWith('sessions:2020-05');
  });

  it('is searched', async () => {
    await launchIntoHistory(storedValues);

    await tapControl('Search history');
    await fillField('Search history', 'yoga');
    await flushUpdates();

    expect(getControl('Yoga')).toBeOnTheScreen();
  });
});

it('runs a session again while its timer exists', async () => {
  await launchIntoHistory({
    timers: [TIMER],
    'sessions:2027-01': [buildSession({ timerId: TIMER.id })],
  });

  await tapControls('Intervals', 'Run again');

  expect(screen.getByText('Step 1/7')).toBeOnTheScreen();
});

it('shows a session whose timer was deleted, without "Run again"', async () => {
  await launchIntoHistory({ 'sessions:2027-01': [buildSession()] });

  await tapControl('Intervals');

  expect(screen.getByLabelText('Work, Red, 1:00')).toBeOnTheScreen();
  expect(queryControl('Run again')).toBeNull();
});

it.each([[['Intervals', 'Delete', 'Delete']], [['Clear history', 'Clear']]])(
  'is empty after %j',
  async (controlNames) => {
    await launchIntoHistory({ 'sessions:2027-01': [buildSession()] });

    await tapControls(...controlNames);

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  },
);

it('returns to the Library after each run that starts from History', async () => {
  await launchIntoRun(TIMER);
  await tapControls('Stop', 'Stop', 'Back to Library', 'Open menu', 'History');

  await tapControls('Intervals', 'Run again', 'Stop', 'Stop', 'Back to Library');

  expect(screen.getByText('My timers')).toBeOnTheScreen();
});
