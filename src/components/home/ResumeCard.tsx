import { formatMazeTitle, formatTimeAndSteps } from '@text/labels';

import { MazeCard } from './MazeCard';
import { useResumableGame } from './useResumableGame';
import { useGameLauncher } from '../launcher/useGameLauncher';

export function ResumeCard() {
  const game = useResumableGame();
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
