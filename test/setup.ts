import * as fc from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

setUpTests();
fc.configureGlobal({ seed: 20270110 });

// Any warning fails the test that caused it.
let consoleSpies;

beforeEach(() => {
  consoleSpies = ['warn', 'error'].map(method => jest.spyOn(console, method).mockImplementation());
});

afterEach(() => {
  const calls = consoleSpies.flatMap(spy => spy.mock.calls);
  consoleSpies.forEach(spy => spy.mockRestore());
  expect(calls).toEqual([]);
});
