import { selectClassStatus } from '@chalkline/sync';
import { useEffect } from 'react';
import type { Runtime } from '@/state/runtime';
import type { RootState } from '@/store';
import { useAppSelector } from './useAppStore';
import { useRuntime } from './useRuntime';

/** Takes a reference to `classId`, and returns the function that releases it. */
function retainClass({ syncEngine, classReferenceCounts }: Runtime, classId: string): () => void {
  classReferenceCounts.set(classId, (classReferenceCounts.get(classId) ?? 0) + 1);
  return () => {
    classReferenceCounts.set(classId, (classReferenceCounts.get(classId) ?? 1) - 1);
    // Deferred, so that unmounting screens can write and the next screen can take a reference.
    setTimeout(() => {
      if (classReferenceCounts.get(classId) === 0) syncEngine.unloadClass(classId);
    });
  };
}

/** Keeps the history of `classId` in the store while the calling component is mounted. */
export function useLoadedClass(classId: string): ReturnType<typeof selectClassStatus> {
  const runtime = useRuntime();
  useEffect(() => {
    const releaseClass = retainClass(runtime, classId);
    void runtime.syncEngine.loadClass(classId);
    return releaseClass;
  }, [classId, runtime]);
  return useAppSelector((state) => selectClassStatus(state, classId));
}

/** Keeps the history of `classId` in the store until `task` settles. Rejects if it is unreadable. */
export async function runWithLoadedClass<Value>(
  runtime: Runtime,
  classId: string,
  task: (state: RootState) => Value | Promise<Value>,
): Promise<Value> {
  const releaseClass = retainClass(runtime, classId);
  try {
    await runtime.syncEngine.loadClass(classId);
    const state = runtime.store.getState();
    const status = selectClassStatus(state, classId);
    if (status !== 'ready') throw new Error(`classId=${classId} has status ${status}`);
    return await task(state);
  } finally {
    releaseClass();
  }
}
