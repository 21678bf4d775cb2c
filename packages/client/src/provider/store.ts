import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { bookingSlice } from '../booking/bookingSlice';
import { createBookingStorageMiddleware } from '../booking/bookingStorage';
import type { KeyValueStorage } from '../core/client';
import { sessionSlice } from '../core/session';

const rootReducer = combineSlices(sessionSlice, bookingSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

export function createStore(storage: KeyValueStorage): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) => getDefaultMiddleware().prepend(createBookingStorageMiddleware(storage)),
  });
}
