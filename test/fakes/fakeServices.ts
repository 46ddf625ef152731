import { createSleepAwareClock } from '@/services/clock';

import { createFakeNotificationScheduler } from './fakeNotificationScheduler';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createTestId } from '../helpers/builders';

const createObservableFlag = () => {
  const listeners = new Set();
  let value = true;
  return {
    getValue: () => value,
    setValue: (nextValue) => {
      value = nextValue;
      listeners.forEach((listener) => listener(nextValue));
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};

export const createFakeAppLifecycle = () => {
  const { getValue, setValue, subscribe } = createObservableFlag();
  return { isActive: getValue, setIsActive: setValue, subscribe };
};

const createFakeConnectivity = () => {
  const { getValue, setValue, subscribe } = createObservableFlag();
  return {
    setIsOnline: setValue,
    subscribe: (listener) => {
      listener(getValue());
      return subscribe(listener);
    },
  };
};

const createSpies = (...methodNames) =>
  Object.fromEntries(methodNames.map((name) => [name, jest.fn(async () => undefined)]));

/** The clock is the real one, which follows Jest's fake timers. */
export const createFakeServices = (overrides = {}) => {
  const appLifecycle = createFakeAppLifecycle();
  return {
    appLifecycle,
    clock: createSleepAwareClock(appLifecycle),
    connectivity: createFakeConnectivity(),
    createId: createTestId,
    draftClient: null,
    fileTransfer: createSpies('pickFile', 'shareJson', 'shareViewImage'),
    keyValueStore: createMemoryKeyValueStore(),
    notificationScheduler: createFakeNotificationScheduler(),
    screenWakeLock: createSpies('acquireLock', 'releaseLock'),
    soundPlayer: createSpies('prepareSounds', 'playSound', 'stopSounds'),
    speechSynthesizer: createSpies('speakText', 'stopSpeech'),
    vibrator: createSpies('playVibration'),
    ...overrides,
  };
};
