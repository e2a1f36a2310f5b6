import { combineReducers, configureStore, Tuple, type Store } from '@reduxjs/toolkit';

import { sessionReducer } from './sessionSlice';
import { settingsReducer } from './settingsSlice';
import { syncReducer } from './syncSlice';

const reducer = combineReducers({
  session: sessionReducer,
  settings: settingsReducer,
  sync: syncReducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppStore = Store<RootState>;

export function createAppStore(): AppStore {
  // Services dispatch plain actions, so no thunk middleware is needed.
  return configureStore({ reducer, middleware: () => new Tuple() });
}
