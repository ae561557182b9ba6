import { syncReducer } from '@chalkline/sync';
import { combineReducers, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { authSlice } from '@/state/authSlice';
import { deviceTimerSlice } from '@/state/deviceTimerSlice';
import { localClocksSlice } from '@/state/localClocksSlice';
import { preferencesSlice } from '@/state/preferencesSlice';
import { soundInterruptionsSlice } from '@/state/soundInterruptionsSlice';
import { undoSlice } from '@/state/undoSlice';

const rootReducer = combineReducers({
  auth: authSlice.reducer,
  deviceTimer: deviceTimerSlice.reducer,
  localClocks: localClocksSlice.reducer,
  preferences: preferencesSlice.reducer,
  soundInterruptions: soundInterruptionsSlice.reducer,
  sync: syncReducer,
  undo: undoSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = EnhancedStore<RootState>;

/** The slices that are stored on this device and never synced. */
export const DEVICE_SLICE_NAMES = ['auth', 'deviceTimer', 'localClocks', 'preferences'] as const;

export function createStore(preloadedState: Partial<RootState>): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // Both checks traverse every row on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
