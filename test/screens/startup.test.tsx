import { hide as hideSplashScreen } from 'expo-splash-screen';

import { createMemoryStore } from '../fakes/memoryStore';
import { advanceTime, expectHeading, expectNoText, launchApp } from '../support/appDriver';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

test('the splash stays until the stored data is loaded', async () => {
  const get = () => new Promise(resolve => setTimeout(() => resolve(null), 100));
  await launchApp({ store: { ...createMemoryStore(), get } });
  await advanceTime(199);
  expect(hideSplashScreen).not.toHaveBeenCalled();
  expectNoText('Mazeline');

  await advanceTime(1);
  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  expectHeading('Mazeline');
});
