import { memo } from 'react';

import type { Solver, SolverRun } from '@maze';
import { SOLVER_LABELS } from '@text/labels';

import { BarTable } from '../common/BarTable';

interface Props {
  runs: SolverRun[];
  highlightedSolver?: Solver;
}

export const ComparisonTable = memo(function ComparisonTable({ runs, highlightedSolver }: Props) {
  if (runs.length === 0) return null;
  const rows = runs.map(({ solver, visitedCount, pathLength }) => ({
    label: SOLVER_LABELS[solver],
    values: [visitedCount, pathLength],
    isHighlighted: solver === highlightedSolver,
  }));
  return <BarTable title="Comparison" columnLabels={['Visited', 'Path']} rows={rows} />;
});
