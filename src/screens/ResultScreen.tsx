import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MazePreview } from '@components/board/MazePreview';
import { ButtonPair } from '@components/common/ButtonPair';
import { Screen } from '@components/common/Screen';
import { ScrollContent } from '@components/common/ScrollContent';
import { Stat, StatsCard } from '@components/common/Stat';
import { useGameLauncher } from '@components/launcher/useGameLauncher';
import { ExplorationTable } from '@components/result/ExplorationTable';
import { ResultHeadline } from '@components/result/ResultHeadline';
import { TileButton } from '@components/result/TileButton';
import { createRetryRequest, getEfficiency } from '@game/lifecycle';
import { createRoute } from '@game/route';
import { useMaze } from '@hooks/useMaze';
import { useServices } from '@hooks/useServices';
import { useWindowLayout } from '@hooks/useWindowLayout';
import { createMazeSpec } from '@maze';
import type { ScreenProps } from '@navigation/types';
import { SPACING } from '@styles/spacing';

const PREVIEW_HEIGHT_RATIO = 0.255;

export function ResultScreen({ navigation, route: { params } }: ScreenProps<'Result'>) {
  const { game, previousBest } = params;
  const { spec, source } = game;
  const { random } = useServices();
  const { launchGame } = useGameLauncher();
  const { getSquareWidth } = useWindowLayout();
  const maze = useMaze(spec);
  const route = useMemo(() => createRoute(maze, game.moves), [maze, game]);

  function launchNextMaze(): void {
    launchGame({
      spec: createMazeSpec({ ...spec, seed: random.createSeed() }),
      source: 'generated',
    });
  }

  return (
    <Screen
      footer={
        <>
          <ButtonPair
            secondary={{
              label: 'Replay',
              icon: 'restart',
              kind: 'tonal',
              isSmall: true,
              onPress: () => launchGame(createRetryRequest(game)),
            }}
            primary={{
              label: 'Next maze',
              icon: 'arrow-right',
              isSmall: true,
              onPress: launchNextMaze,
            }}
          />
          <View style={styles.tileRow}>
            <TileButton
              label="Watch Solvers"
              icon="eye-outline"
              onPress={() => navigation.navigate('Visualise', { spec, source })}
            />
            <TileButton
              label="Share"
              icon="share-variant"
              onPress={() => navigation.navigate('Share', { spec })}
            />
            <TileButton label="Home" icon="home-outline" onPress={() => navigation.popTo('Home')} />
          </View>
        </>
      }
    >
      <ScrollContent isCentered>
        <ResultHeadline game={game} previousBest={previousBest} />
        <MazePreview
          maze={maze}
          route={route}
          width={getSquareWidth(PREVIEW_HEIGHT_RATIO)}
          label="The route that you took"
        />
        <StatsCard>
          <Stat label="Steps" value={game.steps} />
          <Stat label="Optimal" value={game.optimalLength} />
          <Stat label="Efficiency" value={`${getEfficiency(game)}%`} />
          <Stat label="Hints" value={game.hintsUsed} />
        </StatsCard>
        {route && (
          <ExplorationTable
            maze={maze}
            playerCellCount={route.path.length + route.backtrackedCells.length}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ tileRow: { flexDirection: 'row', gap: SPACING.sm } });
