import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, Linking, Share } from 'react-native';

import { MAX_SEED } from '@maze';

import { deviceHaptics } from './deviceHaptics';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    store: {
      get: key => AsyncStorage.getItem(key),
      set: (key, value) => AsyncStorage.setItem(key, value),
      remove: key => AsyncStorage.removeItem(key),
    },
    clipboard: {
      getText: () => getStringAsync(),
      async setText(text) {
        if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
      },
    },
    sharer: {
      async shareMessage(message) {
        await Share.share({ message });
      },
    },
    haptics: deviceHaptics,
    clock: {
      getMonotonicMs: () => Math.round(performance.now()),
      getDate: () => new Date(),
    },
    random: {
      createSeed: () => Math.floor(Math.random() * (MAX_SEED + 1)),
      createId: () => nanoid(),
    },
    screenReader: {
      isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
      subscribe(listener) {
        const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
        return () => subscription.remove();
      },
      announceMessage: message => AccessibilityInfo.announceForAccessibility(message),
    },
    links: {
      getInitialUrl: () => Linking.getInitialURL(),
      subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
      },
    },
  };
}
