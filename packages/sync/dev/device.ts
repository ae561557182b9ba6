import { configureStore, type Store } from '@reduxjs/toolkit';
import {
  createSyncEngine,
  syncReducer,
  type SyncEngine,
  type SyncEngineOptions,
  type SyncRootState,
} from '../src';
import { createMemoryStorage } from './memoryStorage';

export interface Device {
  engine: SyncEngine;
  store: Store<SyncRootState>;
}

export type DeviceOptions = Pick<SyncEngineOptions, 'api'> &
  Partial<Omit<SyncEngineOptions, 'store'>>;

/** An engine with a Redux store of its own. By default it has no timers, and syncs when told to. */
export function createDevice(options: DeviceOptions): Device {
  const store = configureStore({
    reducer: { sync: syncReducer },
    middleware: (getDefault) => getDefault({ immutableCheck: false, serializableCheck: false }),
  });
  const engine = createSyncEngine({
    store,
    storage: createMemoryStorage(),
    getNow: Date.now,
    generateId: () => crypto.randomUUID(),
    onUnauthorized: () => undefined,
    startTimer: () => () => undefined,
    ...options,
  });
  return { engine, store };
}
