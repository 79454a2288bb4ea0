import { useEffect, useMemo } from 'react';

import type { SolverRun } from '@maze';
import { useAppDispatch, useAppSelector } from '@state/hooks';
import { addFinishedSolver, openComparison } from '@state/slices/comparisonSlice';

/** Returns those of `runs` that have a row in the comparison table of the maze `code`. */
export function useComparedRuns(code: string, runs: SolverRun[]): SolverRun[] {
  const dispatch = useAppDispatch();
  const comparison = useAppSelector(state => state.comparison);

  useEffect(() => {
    dispatch(openComparison(code));
  }, [dispatch, code]);

  return useMemo(
    () =>
      runs.filter(
        run => comparison.code === code && comparison.finishedSolvers.includes(run.solver)
      ),
    [runs, comparison, code]
  );
}

/** Adds `run` to the comparison table when `frameIndex` reaches its end. */
export function useRunCompletion(run: SolverRun, frameIndex: number): boolean {
  const dispatch = useAppDispatch();
  const isFinished = frameIndex >= run.visitedOrder.length;

  useEffect(() => {
    if (isFinished) dispatch(addFinishedSolver(run.solver));
  }, [dispatch, isFinished, run]);
  return isFinished;
}
