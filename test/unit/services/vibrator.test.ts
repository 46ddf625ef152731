import { impactAsync, selectionAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { vibrator } from '@/services/vibrator';

import { listFirstArguments } from '../../helpers/mockCalls';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

const EXPECTED_CALLS = Platform.select({
  ios: [
    ['short', { impacts: ['heavy'], patterns: [] }],
    ['double', { impacts: ['heavy', 'heavy'], patterns: [] }],
    ['long', { impacts: [], patterns: [[0, 400]] }],
  ],
  android: [
    ['short', { impacts: [], patterns: [[0, 200]] }],
    ['double', { impacts: [], patterns: [[0, 200, 150, 200]] }],
    ['long', { impacts: [], patterns: [[0, 800]] }],
  ],
});

it.each([...EXPECTED_CALLS, ['tick', { impacts: ['medium'], patterns: [] }]])(
  'plays %s as %j',
  async (vibrationId, expectedCalls) => {
    await vibrator.playVibration(vibrationId);

    expect({
      impacts: listFirstArguments(impactAsync),
      patterns: listFirstArguments(Vibration.vibrate),
    }).toEqual(expectedCalls);
  },
);

it('plays touch feedback as a selection haptic', async () => {
  await vibrator.playVibration('touch');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
