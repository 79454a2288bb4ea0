import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { insertByDate, limitHistory, mergeHistories } from '@game/history';
import type { Game } from '@game/types';

import { finishGame } from './gameSlice';

interface HistoryState {
  /** Finished games, newest first. */
  games: Game[];
  /** The games that Undo would restore. */
  deletedGames: Game[];
}

const initialState: HistoryState = { games: [], deletedGames: [] };

// The reducers read through `original`, because a draft would wrap each of 200 games in a proxy.
export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    mergeStoredGames(state, { payload }: PayloadAction<Game[]>) {
      state.games = mergeHistories(original(state).games, payload);
    },
    insertGame(state, { payload }: PayloadAction<Game>) {
      state.games = limitHistory(insertByDate(original(state).games, payload));
    },
    deleteGame(state, { payload: id }: PayloadAction<string>) {
      const { games } = original(state);
      state.deletedGames.push(...games.filter(game => game.id === id));
      state.games = games.filter(game => game.id !== id);
    },
    undoDeletions(state) {
      const { games, deletedGames } = original(state);
      return { games: limitHistory(deletedGames.reduce(insertByDate, games)), deletedGames: [] };
    },
    expireUndo(state) {
      state.deletedGames = [];
    },
    removeAllGames: () => ({ games: [], deletedGames: [] }),
  },
  extraReducers: builder => {
    // Prepending, not sorting, keeps the game from being dropped if the device's date is wrong.
    builder.addCase(finishGame, (state, { payload }) => {
      state.games = limitHistory([payload, ...original(state).games]);
    });
  },
});

export const {
  mergeStoredGames,
  insertGame,
  deleteGame,
  undoDeletions,
  expireUndo,
  removeAllGames,
} = historySlice.actions;
