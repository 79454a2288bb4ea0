import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@services/types';

import { createPersistence, type Persistence } from './persistence/createPersistence';
import { rootReducer, type RootState } from './rootReducer';

interface ThunkContext {
  services: Services;
  /** A function, because the persistence is created after the store that it observes. */
  getPersistence(): Persistence;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

/** Creates the Redux store and loads the stored data into it. Never rejects. */
export async function createAppStore(services: Services) {
  const context: ThunkContext = { services, getPersistence: () => persistence };
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // In development these checks traverse the whole history on every move.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const persistence = createPersistence(services, store.getState, store.dispatch);
  await persistence.loadState();
  store.subscribe(persistence.saveChanges);
  // Saves what loading has reconciled.
  void persistence.saveChanges();
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createAppStore>>;
