import { StyleSheet, View } from 'react-native';

import { BoardLayout, ScrollingDetails } from '@components/board/BoardLayout';
import { AppBar } from '@components/common/AppBar';
import { Screen } from '@components/common/Screen';
import { CaptionCard } from '@components/playback/CaptionCard';
import { PlaybackControls } from '@components/playback/PlaybackControls';
import { ComparisonTable } from '@components/visualise/ComparisonTable';
import { RaceTile } from '@components/visualise/RaceTile';
import { useAlgorithmPlayback } from '@hooks/useAlgorithmPlayback';
import { useComparedRuns } from '@hooks/useComparison';
import { useMaze } from '@hooks/useMaze';
import { useSolverRuns } from '@hooks/useSolverRuns';
import { useWindowLayout } from '@hooks/useWindowLayout';
import { getRank } from '@maze';
import type { ScreenProps } from '@navigation/types';
import { SPACING } from '@styles/spacing';
import { SOLVER_INFO } from '@text/algorithmInfo';
import { getRaceCaption } from '@text/solverCaptions';

/** The height of the titles and counters of both rows of tiles. */
const TILE_TEXT_HEIGHT = 84;
const ALL_SOLVER_INFO = Object.values(SOLVER_INFO);

export function RaceScreen({ route }: ScreenProps<'Race'>) {
  const { spec } = route.params;
  const { isCompact } = useWindowLayout();
  const maze = useMaze(spec);
  const runs = useSolverRuns(maze);
  const comparedRuns = useComparedRuns(spec.code, runs);
  const playback = useAlgorithmPlayback(Math.max(...runs.map(run => run.visitedOrder.length)));
  const { frame, frameIndex, frameCount } = playback;
  const isFinished = frameIndex === frameCount;

  const tiles = runs.map(run => (
    <RaceTile
      key={run.solver}
      maze={maze}
      run={run}
      rank={getRank(run, runs)}
      frame={frame}
      frameIndex={frameIndex}
    />
  ));

  return (
    <Screen appBar={<AppBar title="Solver Race" />}>
      <BoardLayout
        board={
          <View style={styles.grid}>
            <View style={styles.row}>{tiles.slice(0, 2)}</View>
            <View style={styles.row}>{tiles.slice(2)}</View>
          </View>
        }
        extraBoardHeight={TILE_TEXT_HEIGHT}
        minDetailsHeight={isCompact ? 52 : 82}
        details={
          <ScrollingDetails>
            <CaptionCard {...getRaceCaption(runs, isFinished)} />
            {isFinished && <ComparisonTable runs={comparedRuns} />}
          </ScrollingDetails>
        }
        controls={<PlaybackControls playback={playback} info={ALL_SOLVER_INFO} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: SPACING.sm },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
});
