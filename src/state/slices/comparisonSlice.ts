import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Solver } from '@maze';

interface ComparisonState {
  /** The code of the maze that was visualised last. */
  code: string | null;
  /** Runs are deterministic, so a table row is derived from its solver and the maze. */
  finishedSolvers: Solver[];
}

const initialState: ComparisonState = { code: null, finishedSolvers: [] };

export const comparisonSlice = createSlice({
  name: 'comparison',
  initialState,
  reducers: {
    openComparison: (state, { payload: code }: PayloadAction<string>) =>
      state.code === code ? state : { code, finishedSolvers: [] },
    addFinishedSolver(state, { payload: solver }: PayloadAction<Solver>) {
      if (!state.finishedSolvers.includes(solver)) state.finishedSolvers.push(solver);
    },
  },
});

export const { openComparison, addFinishedSolver } = comparisonSlice.actions;
