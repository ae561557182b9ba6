import { syncReducer } from '@chalkline/sync';
import { combineReducers, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { authSlice } from '@/state/authSlice';
import { preferencesSlice } from '@/state/preferencesSlice';
import { undoSlice } from '@/state/undoSlice';

const rootReducer = combineReducers({
  auth: authSlice.reducer,
  preferences: preferencesSlice.reducer,
  sync: syncReducer,
  undo: undoSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

/** The slices that are stored on this device and never synced. */
export const DEVICE_SLICE_NAMES = ['auth', 'preferences'] as const;

export function createStore(preloadedState: Partial<RootState>): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // Both checks traverse every row on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
