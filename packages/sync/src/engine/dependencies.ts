import type { ApiClient } from '@chalkline/api';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { SyncRootState } from '../state/reducer';
import type { KeyValueStorage } from '../storage/keyValueStorage';

/** Calls `callback` once after `delayMs`, and returns a function that cancels the call. */
export type StartTimer = (callback: () => void, delayMs: number) => () => void;

export interface SyncEngineOptions {
  store: { dispatch(action: UnknownAction): unknown; getState(): SyncRootState };
  api: Pick<ApiClient, 'push' | 'pull'>;
  storage: KeyValueStorage;
  /** Epoch milliseconds. */
  getNow: () => number;
  /** A random UUID. */
  generateId: () => string;
  /** Called once for each token that the server refuses. Local data is kept. */
  onUnauthorized: () => void;
  /** Defaults to `setTimeout`. */
  startTimer?: StartTimer;
}

export type Dependencies = Required<SyncEngineOptions>;

export const startSystemTimer: StartTimer = (callback, delayMs) => {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
};
