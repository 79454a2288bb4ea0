import { useIsFocused } from '@react-navigation/native';

import { getLocalDate } from '@game/daily';

import { usePolledValue } from './usePolledValue';
import { useServices } from './useServices';

/**
 * Returns the local date as YYYY-MM-DD. Polling, unlike a timeout set for midnight, also follows
 * daylight saving time, a change of time zone and a suspended process.
 */
export function useToday(): string {
  const { clock } = useServices();
  return usePolledValue(() => getLocalDate(clock.getDate()), useIsFocused() ? 1000 : null);
}
