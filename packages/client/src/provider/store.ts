import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { sessionSlice } from '../core/session';

const rootReducer = combineSlices(sessionSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

export function createStore(): AppStore {
  return configureStore({ reducer: rootReducer });
}
