import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useRunCompletion } from '@hooks/useComparison';
import { useWindowLayout } from '@hooks/useWindowLayout';
import { countVisitedCells, type Maze, type SolverRun } from '@maze';
import { formatCount, joinWithDots } from '@text/format';
import { SOLVER_LABELS } from '@text/labels';

import { SolverBoard } from '../board/SolverBoard';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';

const RANK_LABELS = ['1st', '2nd', '3rd', '4th'];

interface Props {
  maze: Maze;
  run: SolverRun;
  rank: number;
  frame: SharedValue<number>;
  frameIndex: number;
}

export function RaceTile({ maze, run, rank, frame, frameIndex }: Props) {
  const { isCompact } = useWindowLayout();
  const isFinished = useRunCompletion(run, frameIndex);
  const name = SOLVER_LABELS[run.solver];
  const rankLabel = RANK_LABELS[rank - 1];
  const progress = joinWithDots(
    formatCount(Math.min(frameIndex, run.visitedOrder.length), 'step'),
    formatCount(countVisitedCells(run, frameIndex), 'cell')
  );

  return (
    <Card
      accessible
      aria-label={`${name}: ${progress}${isFinished ? `, ${rankLabel}` : ''}`}
      style={[styles.tile, isCompact && styles.compactTile]}
    >
      <View style={styles.header}>
        <AppText variant={isCompact ? 'labelMedium' : 'titleMedium'} scaleLimit="fixed">
          {name}
        </AppText>
        {isFinished && (
          <Badge
            isSmall
            label={rankLabel}
            icon={rank === 1 && !isCompact ? 'flag-checkered' : undefined}
            tone={rank === 1 ? 'success' : 'neutral'}
          />
        )}
      </View>
      <SolverBoard maze={maze} run={run} frame={frame} isFrameless />
      <AppText
        variant="bodySmall"
        color="onSurfaceVariant"
        numberOfLines={1}
        adjustsFontSizeToFit
        scaleLimit="fixed"
      >
        {progress}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, paddingHorizontal: 10, paddingVertical: 8 },
  compactTile: { gap: 0, paddingHorizontal: 6, paddingVertical: 3 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 22,
  },
});
