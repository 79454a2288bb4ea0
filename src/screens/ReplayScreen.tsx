import { useMemo } from 'react';

import { AppBar, AppBarAction } from '@components/common/AppBar';
import { EmptyState } from '@components/common/EmptyState';
import { PillButton } from '@components/common/PillButton';
import { Screen } from '@components/common/Screen';
import { useGameLauncher } from '@components/launcher/useGameLauncher';
import { ReplayPlayer } from '@components/replay/ReplayPlayer';
import { createRetryRequest } from '@game/lifecycle';
import { traceGame } from '@game/moves';
import { useMaze } from '@hooks/useMaze';
import type { ScreenProps } from '@navigation/types';

const NO_MOVES_TEXT = {
  title: 'No moves to replay',
  message: 'This game was left before its very first step.',
};

const INVALID_MOVES_TEXT = {
  title: "Can't replay this game",
  message: "Its saved moves don't fit its maze. You can still play the maze.",
};

export function ReplayScreen({ navigation, route }: ScreenProps<'Replay'>) {
  const { game } = route.params;
  const { launchGame } = useGameLauncher();
  const maze = useMaze(game.spec);
  const cells = useMemo(() => traceGame(maze, game), [maze, game]);

  const playAgainButton = (
    <PillButton
      label="Play again"
      icon="restart"
      kind="tonal"
      onPress={() => launchGame(createRetryRequest(game))}
    />
  );

  return (
    <Screen
      appBar={
        <AppBar title="Replay">
          <AppBarAction
            label="Share"
            icon="share-variant"
            onPress={() => navigation.navigate('Share', { spec: game.spec })}
          />
        </AppBar>
      }
    >
      {cells && game.steps > 0 ? (
        <ReplayPlayer game={game} maze={maze} cells={cells} footer={playAgainButton} />
      ) : (
        <EmptyState {...(cells ? NO_MOVES_TEXT : INVALID_MOVES_TEXT)}>{playAgainButton}</EmptyState>
      )}
    </Screen>
  );
}
