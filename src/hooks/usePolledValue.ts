import { useCallback, useSyncExternalStore } from 'react';

/** Re-renders when `getValue` changes, checking every `intervalMs`. Null stops the checks. */
export function usePolledValue<Value extends string | number>(
  getValue: () => Value,
  intervalMs: number | null
): Value {
  const subscribe = useCallback(
    (checkValue: () => void) => {
      const intervalId = intervalMs === null ? undefined : setInterval(checkValue, intervalMs);
      return () => clearInterval(intervalId);
    },
    [intervalMs]
  );
  return useSyncExternalStore(subscribe, getValue);
}
