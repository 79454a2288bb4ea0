import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { Platform, Share } from 'react-native';

import { createDeviceServices } from '@services/deviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async style => `impact ${style}`),
  notificationAsync: jest.fn(async type => `notification ${type}`),
  performAndroidHapticsAsync: jest.fn(async type => type),
}));

const { store, clipboard, sharer, haptics } = createDeviceServices();

test('the store returns a value until it is removed', async () => {
  await store.set('key', 'value');
  expect(await store.get('key')).toBe('value');
  await store.remove('key');
  expect(await store.get('key')).toBeNull();
});

test('a copy that the system refuses rejects', async () => {
  Clipboard.setStringAsync.mockResolvedValue(false);
  await expect(clipboard.setText('code')).rejects.toThrow('setStringAsync returned false');
});

test('the share sheet receives only the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharer.shareMessage('code');
  expect(share).toHaveBeenCalledWith({ message: 'code' });
});

const { Confirm, Reject, Long_Press, Virtual_Key } = Haptics.AndroidHaptics;

test.each(
  Platform.select({
    ios: [['18.0', ['impact rigid', 'notification success']]],
    android: [
      [29, [Virtual_Key, Long_Press]],
      [30, [Reject, Confirm]],
    ],
  })
)('system version %p plays the effects %p', async (version, expectedEffects) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  expect([await haptics.playEffect('collision'), await haptics.playEffect('success')]).toEqual(
    expectedEffects
  );
});
