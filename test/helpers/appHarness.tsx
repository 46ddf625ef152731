import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { App } from '@/App';

import { fakeDraftClient } from '../../dev/drafts/fakeDraftClient';
import { setDeviceRegion } from '../fakes/fakeLocalization';
import { createFakeServices } from '../fakes/fakeServices';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';

/** A Saturday. */
const LAUNCH_TIME = new Date('2027-01-09T10:00:00-05:00');
/** Enough rounds for a write, its refetch and the navigation that follows. */
const FLUSH_ROUND_COUNT = 4;

let backListeners = [];

beforeEach(() => {
  jest.useFakeTimers({ now: LAUNCH_TIME });
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});

export const flushUpdates = async () => {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
};

export const advanceSeconds = async (seconds) => {
  await act(() => jest.advanceTimersByTime(seconds * 1000));
  await flushUpdates();
};

export const applyChange = async (makeChange) => {
  await act(async () => makeChange());
  await flushUpdates();
};

/** Renders the whole app with fake services, and returns them. */
export const launchApp = async ({ storedValues, region, ...serviceOverrides } = {}) => {
  setDeviceRegion(region);
  const services = createFakeServices({
    keyValueStore: createMemoryKeyValueStore(storedValues),
    draftClient: fakeDraftClient,
    ...serviceOverrides,
  });
  render(<App services={services} />);
  await flushUpdates();
  return services;
};

/** Kills the process and launches again. Only storage and notifications survive. */
export const relaunchApp = async ({ keyValueStore, notificationScheduler }, downtimeSec = 0) => {
  screen.unmount();
  jest.setSystemTime(Date.now() + downtimeSec * 1000);
  return launchApp({ keyValueStore, notificationScheduler });
};

// A dialog comes last in the tree, above the screen that opened it.
export const getControl = (name, role = 'button') => screen.getAllByRole(role, { name }).at(-1);

export const queryControl = (name, role = 'button') => screen.queryByRole(role, { name });

export const tapControl = (name, role) =>
  applyChange(() => fireEvent.press(getControl(name, role)));

export const tapControls = async (...names) => {
  for (const name of names) await tapControl(name);
};

export const holdControl = (name) => applyChange(() => fireEvent(getControl(name), 'longPress'));

export const fillField = (label, text) =>
  applyChange(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const pressHardwareBack = () =>
  applyChange(() => backListeners.findLast((listener) => listener()));

export const setAppActive = ({ appLifecycle }, isActive) =>
  applyChange(() => appLifecycle.setIsActive(isActive));

export const launchWithTimer = (timer, { settings = {}, ...options } = {}) =>
  launchApp({ storedValues: { timers: [timer], settings }, ...options });

export const launchIntoRun = async (timer, options) => {
  const services = await launchWithTimer(timer, options);
  await tapControl(`Start ${timer.name}`);
  return services;
};

export const launchIntoEditor = async (timer) => {
  const services = await launchWithTimer(timer);
  await tapControls(timer.name, 'Edit');
  return services;
};
