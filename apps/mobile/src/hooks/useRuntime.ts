import type { SyncEngine } from '@chalkline/sync';
import { createContext, use } from 'react';
import type { Services } from '@/services/types';
import type { Runtime } from '@/state/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires an AppProviders ancestor');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useSyncEngine(): SyncEngine {
  return useRuntime().syncEngine;
}
