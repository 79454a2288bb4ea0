import { useMemo } from 'react';

import { countStreakDays, getDailySpec } from '@game/daily';
import { useToday } from '@hooks/useToday';
import { useAppSelector } from '@state/hooks';
import { formatCalendarDate, formatCount, formatTime, joinWithDots } from '@text/format';
import { formatMazeTitle } from '@text/labels';

import { MazeCard } from './MazeCard';
import { useResumableGame } from './useResumableGame';
import { useGameLauncher } from '../launcher/useGameLauncher';

export function DailyCard() {
  const today = useToday();
  const spec = useMemo(() => getDailySpec(today), [today]);
  const dailyTimes = useAppSelector(state => state.records.dailyTimes);
  const resumableGame = useResumableGame();
  const { launchGame, reopenGame } = useGameLauncher();

  const game = resumableGame?.dailyDate === today ? resumableGame : null;
  const streakDays = countStreakDays(dailyTimes, today);

  function getDetail(): string {
    if (game) return joinWithDots('In progress', formatTime(game.elapsedMs));
    return today in dailyTimes
      ? `Solved in ${formatTime(dailyTimes[today])}`
      : formatMazeTitle(spec);
  }

  return (
    <MazeCard
      spec={spec}
      moves={game?.moves}
      category="Daily maze"
      title={formatCalendarDate(today)}
      detail={getDetail()}
      isSolved={!game && today in dailyTimes}
      badge={
        streakDays > 0
          ? { tone: 'accent', icon: 'fire', label: formatCount(streakDays, 'day') }
          : undefined
      }
      onPress={() =>
        game ? reopenGame(game) : launchGame({ spec, source: 'generated', dailyDate: today })
      }
    />
  );
}
