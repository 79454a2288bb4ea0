import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, Haptics } from './types';

/** The first Android API level that has the Confirm and Reject effects. */
const CONFIRM_EFFECT_API_LEVEL = 30;

function getAndroidEffect(effect: HapticEffect, apiLevel: number): AndroidHaptics {
  if (apiLevel >= CONFIRM_EFFECT_API_LEVEL) {
    return effect === 'success' ? AndroidHaptics.Confirm : AndroidHaptics.Reject;
  }
  return effect === 'success' ? AndroidHaptics.Long_Press : AndroidHaptics.Virtual_Key;
}

export const deviceHaptics: Haptics = {
  playEffect(effect) {
    // On Android the other expo-haptics functions need the VIBRATE permission.
    if (Platform.OS === 'android') {
      return performAndroidHapticsAsync(getAndroidEffect(effect, Platform.Version));
    }
    return effect === 'success'
      ? notificationAsync(NotificationFeedbackType.Success)
      : impactAsync(ImpactFeedbackStyle.Rigid);
  },
};
