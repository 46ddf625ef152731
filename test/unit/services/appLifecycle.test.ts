import { AppState } from 'react-native';

import { appLifecycle } from '@/services/appLifecycle';

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the state "%s" as active: %s', (state, isActive) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, reportState] = AppState.addEventListener.mock.lastCall;

  reportState(state);

  expect(listener).toHaveBeenCalledWith(isActive);
});
