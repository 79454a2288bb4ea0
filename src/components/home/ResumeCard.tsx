import { formatMazeTitle, formatTimeAndSteps } from '@text/labels';

import { MazeCard } from './MazeCard';
import { usePausedGame } from './usePausedGame';
import { useGameLauncher } from '../launcher/useGameLauncher';

export function ResumeCard() {
  const game = usePausedGame();
  const { reopenGame } = useGameLauncher();
  if (!game) return null;

  return (
    <MazeCard
      spec={game.spec}
      moves={game.moves}
      category="Resume"
      title={formatMazeTitle(game.spec)}
      detail={formatTimeAndSteps(game.elapsedMs, game.steps)}
      onPress={() => reopenGame(game)}
    />
  );
}
