import { getDisplayedTimeSec } from '@/core/run/runProgress';
import { createRun, startRun } from '@/core/run/runTransitions';
import { DEFAULT_SETTINGS } from '@/core/settings/settingsSchema';
import { createI18n } from '@/i18n/createI18n';
import { createRunRuntime } from '@/state/run/runRuntime';

import { createFakeServices } from '../../fakes/fakeServices';
import { listFirstArguments } from '../../helpers/mockCalls';

const i18n = createI18n('en');
let stalledMs = 0;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z'), doNotFake: ['performance'] });
  stalledMs = 0;
  // Jest's fake hrtime follows its timers and ignores setSystemTime, as a monotonic clock does.
  jest
    .spyOn(performance, 'now')
    .mockImplementation(() => Number(process.hrtime.bigint()) / 1e6 + stalledMs);
});

/** Moves only the wall clock, as device sleep or a change in the system settings does. */
export const shiftWallClock = (durationMs) => jest.setSystemTime(Date.now() + durationMs);

/** Moves both clocks without firing a timeout, as a blocked JavaScript thread does. */
export const stallThread = (durationMs) => {
  stalledMs += durationMs;
  shiftWallClock(durationMs);
};

/** Starts `timer` in the real runtime, without React. */
export const startRuntime = (timer, { settings, ...serviceOverrides } = {}) => {
  const services = createFakeServices(serviceOverrides);
  const getSettings = () => ({ ...DEFAULT_SETTINGS, ...settings });
  const { controller, connectRuntime } = createRunRuntime({ services, i18n, getSettings });
  const disconnectRuntime = connectRuntime();
  controller.loadRun(startRun(createRun('run-id', timer), services.clock.getNowMs()));
  const getSample = controller.sampleStore.getState;

  return {
    ...services,
    ...controller,
    disconnectRuntime,
    getState: () => getSample().run.state,
    getPosition: () => ({
      flatIndex: getSample().run.state.flatIndex,
      displayedSec: getDisplayedTimeSec(getSample().run, getSample().nowMs),
    }),
    listSounds: () => listFirstArguments(services.soundPlayer.playSound),
    listSpokenTexts: () => listFirstArguments(services.speechSynthesizer.speakText),
    listNotifications: services.notificationScheduler.listNotifications,
    setAppActive: async (isActive) => {
      services.appLifecycle.setIsActive(isActive);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
};
