import { useAppSelector } from '@state/hooks';
import type { Speed } from '@storage/settingsStorage';

import { type Playback, usePlayback } from './usePlayback';

export const FRAMES_PER_SECOND: Record<Speed, number> = { slow: 12, normal: 40, fast: 150 };

/** Plays the steps of a solver or generator, starting from the speed in Settings. */
export function useAlgorithmPlayback(frameCount: number): Playback {
  const speed = useAppSelector(state => state.settings.speed);
  return usePlayback(frameCount, FRAMES_PER_SECOND[speed]);
}
