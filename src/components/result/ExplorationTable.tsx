import { useSolverRuns } from '@hooks/useSolverRuns';
import type { Maze } from '@maze';
import { SOLVER_LABELS } from '@text/labels';

import { BarTable } from '../common/BarTable';

/** Compares the number of distinct cells that the player and each solver visited. */
export function ExplorationTable({
  maze,
  playerCellCount,
}: {
  maze: Maze;
  playerCellCount: number;
}) {
  const solverRows = useSolverRuns(maze).map(run => ({
    label: SOLVER_LABELS[run.solver],
    values: [run.visitedCount],
    isHighlighted: false,
  }));
  const playerRow = { label: 'You', values: [playerCellCount], isHighlighted: true };
  return <BarTable title="Cells explored" rows={[playerRow, ...solverRows]} />;
}
