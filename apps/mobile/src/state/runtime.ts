import { createSyncEngine, type SyncEngine } from '@chalkline/sync';
import type { Services } from '@/services/types';
import { createStore, type AppStore } from '@/store';
import { tokenRejected } from './authSlice';
import { createClockAudio, type ClockAudio } from './clockAudio';
import { readDeviceState } from './deviceState';

/** The objects that live as long as the app process. */
export interface Runtime {
  services: Services;
  store: AppStore;
  syncEngine: SyncEngine;
  clockAudio: ClockAudio;
  /** The number of mounted consumers of each loaded class. */
  classReferenceCounts: Map<string, number>;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const store = createStore(await readDeviceState(services.storage));
  const syncEngine = createSyncEngine({
    store,
    api: services.api,
    storage: services.storage,
    getNow: services.getNow,
    generateId: services.generateId,
    onUnauthorized: () => store.dispatch(tokenRejected()),
  });
  return {
    services,
    store,
    syncEngine,
    clockAudio: createClockAudio(services, store),
    classReferenceCounts: new Map(),
  };
}
