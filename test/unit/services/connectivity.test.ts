import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createConnectivity } from '@/services/connectivity';

import { createFakeAppLifecycle } from '../../fakes/fakeServices';
import { listFirstArguments } from '../../helpers/mockCalls';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(async () => ({})),
}));

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('reports the state %j as online: %s', (networkState, isOnline) => {
  const listener = jest.fn();
  createConnectivity(createFakeAppLifecycle()).subscribe(listener);
  const [reportState] = listFirstArguments(addNetworkStateListener);

  reportState(networkState);

  expect(listener).toHaveBeenLastCalledWith(isOnline);
});

it('reads the state again when the app becomes active', () => {
  const appLifecycle = createFakeAppLifecycle();
  createConnectivity(appLifecycle).subscribe(jest.fn());

  appLifecycle.setIsActive(true);

  expect(getNetworkStateAsync).toHaveBeenCalledTimes(2);
});
