import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getRunningSinceMs } from '@game/timer';
import type { BestRecord, Game } from '@game/types';

interface GameState {
  active: Game | null;
  isPaused: boolean;
  /** The monotonic time up to which `active.elapsedMs` counts. Null while the timer is stopped. */
  runningSinceMs: number | null;
  lastHintAtMs: number | null;
  /** The maze's record when the latest game started or resumed. */
  previousBest: BestRecord | null;
}

const initialState: GameState = {
  active: null,
  isPaused: true,
  runningSinceMs: null,
  lastHintAtMs: null,
  previousBest: null,
};

type GameUpdate = PayloadAction<{ game: Game; nowMs: number }>;

export const gameSlice = createSlice({
  name: 'game',
  initialState,
  reducers: {
    /** Makes a new or stored game the active one, paused. */
    setActiveGame: (_, { payload }: PayloadAction<Game>) => ({ ...initialState, active: payload }),
    setPreviousBest(state, { payload }: PayloadAction<BestRecord | null>) {
      state.previousBest = payload;
    },
    /** Stores the game after a move or a resume. */
    continueGame(state, { payload: { game, nowMs } }: GameUpdate) {
      state.active = game;
      state.isPaused = false;
      state.runningSinceMs = getRunningSinceMs(game, nowMs);
    },
    recordHint(state, { payload: { game, nowMs } }: GameUpdate) {
      state.active = { ...game, hintsUsed: game.hintsUsed + 1 };
      state.runningSinceMs = getRunningSinceMs(game, nowMs);
      state.lastHintAtMs = nowMs;
    },
    suspendGame(state, { payload }: PayloadAction<Game>) {
      state.active = payload;
      state.isPaused = true;
      state.runningSinceMs = null;
    },
    /** Ends the active game. The history and records slices take it over in the same action. */
    finishGame(state, _: PayloadAction<Game>) {
      state.active = null;
      state.runningSinceMs = null;
    },
  },
});

export const { setActiveGame, setPreviousBest, continueGame, recordHint, suspendGame, finishGame } =
  gameSlice.actions;
