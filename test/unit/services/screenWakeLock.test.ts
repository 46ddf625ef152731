import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createScreenWakeLock } from '@/services/screenWakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('releases its tag only after the activation has settled', async () => {
  const events = [];
  activateKeepAwakeAsync.mockImplementation(async (tag) => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    events.push(`activated ${tag}`);
  });
  deactivateKeepAwake.mockImplementation(async (tag) => events.push(`deactivated ${tag}`));
  const { acquireLock, releaseLock } = createScreenWakeLock();

  await Promise.all([acquireLock(), releaseLock()]);

  expect(events).toEqual(['activated run', 'deactivated run']);
});
