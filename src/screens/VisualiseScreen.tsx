import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoardLayout, ScrollingDetails } from '@components/board/BoardLayout';
import { SolverBoard } from '@components/board/SolverBoard';
import { Screen } from '@components/common/Screen';
import { CaptionCard } from '@components/playback/CaptionCard';
import { PlaybackControls } from '@components/playback/PlaybackControls';
import { ComparisonTable } from '@components/visualise/ComparisonTable';
import { Legend } from '@components/visualise/Legend';
import { RunCounters } from '@components/visualise/RunCounters';
import { SolverPicker } from '@components/visualise/SolverPicker';
import { VisualiseAppBar } from '@components/visualise/VisualiseAppBar';
import { useAlgorithmPlayback } from '@hooks/useAlgorithmPlayback';
import { useComparedRuns, useRunCompletion } from '@hooks/useComparison';
import { useMaze } from '@hooks/useMaze';
import { useSolverRuns } from '@hooks/useSolverRuns';
import { useWindowLayout } from '@hooks/useWindowLayout';
import { type Solver, SOLVERS } from '@maze';
import type { ScreenProps } from '@navigation/types';
import { SPACING } from '@styles/spacing';
import { SOLVER_INFO } from '@text/algorithmInfo';
import { getSolverCaption } from '@text/solverCaptions';

export function VisualiseScreen(props: ScreenProps<'Visualise'>) {
  const { spec } = props.route.params;
  const { isCompact } = useWindowLayout();
  const [solver, setSolver] = useState<Solver>('dfs');
  const maze = useMaze(spec);
  const runs = useSolverRuns(maze);
  const comparedRuns = useComparedRuns(spec.code, runs);
  const run = runs[SOLVERS.indexOf(solver)];
  const playback = useAlgorithmPlayback(run.visitedOrder.length);
  const isFinished = useRunCompletion(run, playback.frameIndex);

  const { controller } = playback;
  const changeSolver = useCallback(
    (nextSolver: Solver) => {
      controller.seekTo(0);
      setSolver(nextSolver);
    },
    [controller]
  );

  // A short screen has spare width beside the board, and no spare height below it.
  const counters = (
    <RunCounters run={run} frameIndex={playback.frameIndex} isVertical={isCompact} />
  );

  return (
    <Screen appBar={<VisualiseAppBar {...props} />}>
      <BoardLayout
        header={<SolverPicker value={solver} onChange={changeSolver} />}
        board={
          <View style={styles.boardRow}>
            <SolverBoard maze={maze} run={run} frame={playback.frame} />
            {isCompact && counters}
          </View>
        }
        minDetailsHeight={isCompact ? 92 : 200}
        details={
          <View style={styles.details}>
            {!isCompact && counters}
            <ScrollingDetails>
              <ComparisonTable runs={comparedRuns} highlightedSolver={solver} />
              <CaptionCard {...getSolverCaption(maze, run, playback.frameIndex)}>
                {!isFinished && <Legend hasHeading={solver === 'righthand'} />}
              </CaptionCard>
            </ScrollingDetails>
          </View>
        }
        controls={<PlaybackControls playback={playback} info={SOLVER_INFO[solver]} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  boardRow: { flex: 1, flexDirection: 'row' },
  details: { flex: 1, gap: SPACING.sm },
});
