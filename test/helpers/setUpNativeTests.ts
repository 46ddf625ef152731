import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('../fakes/fakeBottomSheet'));
jest.mock('react-native-drawer-layout', () => jest.requireActual('../fakes/fakeDrawerLayout'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => jest.requireActual('../fakes/fakeLocalization'));

setUpTests();

// A logged warning or error fails its test.
const loggedProblems = [];
const recordProblem = (...values) => loggedProblems.push(format(...values));
Object.assign(console, { warn: recordProblem, error: recordProblem });

afterEach(() => {
  const [firstProblem] = loggedProblems.splice(0);
  if (firstProblem) throw new Error(`Unexpected console output: ${firstProblem}`);
});
