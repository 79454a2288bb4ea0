import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAppInactive } from '../useAppInactive';

/** Calls `pause` on Android's Back, on loss of focus, on unmount and when the app is inactive. */
export function useAutoPause(pause: () => void): void {
  useAppInactive(pause);
  useFocusEffect(useCallback(() => pause, [pause]));

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        pause();
        return true;
      });
      return () => subscription.remove();
    }, [pause])
  );
}
