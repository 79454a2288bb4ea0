import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';

/** Calls `onInactive` when the app leaves the foreground, possibly several times in a row. */
export function useAppInactive(onInactive: () => void): void {
  const handleInactive = useEffectEvent(onInactive);

  useEffect(() => {
    // A screen can mount after the change, for example at the end of a slow save.
    if (AppState.currentState === 'background') handleInactive();

    const changeSubscription = AppState.addEventListener('change', status => {
      if (status !== 'active') handleInactive();
    });
    // Android's notification shade emits only `blur`, an event that iOS does not support.
    const blurSubscription =
      Platform.OS === 'android' ? AppState.addEventListener('blur', () => handleInactive()) : null;
    return () => {
      changeSubscription.remove();
      blurSubscription?.remove();
    };
  }, []);
}
