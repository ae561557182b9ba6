import type { KeyValueStorage } from '@chalkline/sync';
import { DEVICE_SLICE_NAMES, type AppStore, type RootState } from '@/store';
import { DEVICE_STATE_KEY, parseDeviceState, serializeDeviceState } from './deviceStateFormat';

const RETRY_DELAY_MS = 2_000;

export async function readDeviceState(storage: KeyValueStorage): Promise<Partial<RootState>> {
  const [entry] = await storage.multiGet([DEVICE_STATE_KEY]);
  const text = entry?.[1];
  return text ? parseDeviceState(text) : {};
}

/** Stores the device slices whenever one changes. Returns the unsubscribe function. */
export function persistDeviceState(store: AppStore, storage: KeyValueStorage): () => void {
  let previousState = store.getState();
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  function writeState(): void {
    clearTimeout(retryTimeout);
    const state = store.getState();
    const slices = Object.fromEntries(DEVICE_SLICE_NAMES.map((name) => [name, state[name]]));
    storage.multiSet([[DEVICE_STATE_KEY, serializeDeviceState(slices)]]).catch(() => {
      retryTimeout = setTimeout(writeState, RETRY_DELAY_MS);
    });
  }

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    const hasChanged = DEVICE_SLICE_NAMES.some((name) => state[name] !== previousState[name]);
    previousState = state;
    if (hasChanged) writeState();
  });
  return () => {
    clearTimeout(retryTimeout);
    unsubscribe();
  };
}
