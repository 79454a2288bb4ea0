import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` after `delayMs`. A `delayMs` of null cancels it. */
export function useTimeout(onTimeout: () => void, delayMs: number | null): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (delayMs === null) return;
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);
}
