import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@services/types';

import { createPersistence, type Persistence } from './persistence/createPersistence';
import { rootReducer, type RootState } from './rootReducer';
import { clearHistory } from './slices/historySlice';

interface ThunkContext {
  services: Services;
  saveChanges: Persistence['saveChanges'];
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

const STORED_SLICES = ['game', 'history', 'records', 'settings'] as const;

/** Creates the Redux store and loads the stored data into it. Never rejects. */
export async function createAppStore(services: Services) {
  const listenerMiddleware = createListenerMiddleware<RootState>();
  const context: ThunkContext = { services, saveChanges: () => persistence.saveChanges() };
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // In development these checks traverse the whole history on every move.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });

  const persistence: Persistence = createPersistence(services, store.getState, store.dispatch);
  await persistence.loadState();

  listenerMiddleware.startListening({
    predicate: (_, state, previousState) =>
      STORED_SLICES.some(name => state[name] !== previousState[name]),
    effect: action => {
      if (clearHistory.match(action)) persistence.discardStoredHistory();
      void persistence.saveChanges();
    },
  });
  // Saves what loading has reconciled.
  void persistence.saveChanges();
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createAppStore>>;
