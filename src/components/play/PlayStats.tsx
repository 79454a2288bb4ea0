import { getElapsedMs } from '@game/timer';
import type { Game } from '@game/types';
import { usePolledValue } from '@hooks/usePolledValue';
import { useServices } from '@hooks/useServices';
import { useAppSelector } from '@state/hooks';
import { formatTime } from '@text/format';

import { Stat, StatsCard } from '../common/Stat';

const TIMER_POLL_INTERVAL_MS = 100;

export function PlayStats({ game }: { game: Game }) {
  const { clock } = useServices();
  const runningSinceMs = useAppSelector(state => state.game.runningSinceMs);
  const time = usePolledValue(
    () => formatTime(getElapsedMs(game, runningSinceMs, clock.getMonotonicMs())),
    runningSinceMs === null ? null : TIMER_POLL_INTERVAL_MS
  );

  return (
    <StatsCard>
      <Stat label="Time" value={time} />
      <Stat label="Steps" value={game.steps} />
      <Stat label="Hints" value={game.hintsUsed} />
    </StatsCard>
  );
}
