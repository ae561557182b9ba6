import { selectClassStatus } from '@chalkline/sync';
import { useEffect } from 'react';
import { useAppSelector } from './useAppStore';
import { useRuntime } from './useRuntime';

/** Keeps the history of `classId` in the store while the calling component is mounted. */
export function useLoadedClass(classId: string): ReturnType<typeof selectClassStatus> {
  const { syncEngine, classReferenceCounts } = useRuntime();
  useEffect(() => {
    classReferenceCounts.set(classId, (classReferenceCounts.get(classId) ?? 0) + 1);
    void syncEngine.loadClass(classId);
    return () => {
      classReferenceCounts.set(classId, (classReferenceCounts.get(classId) ?? 1) - 1);
      // Deferred, so that unmounting screens can write and the next screen can take a reference.
      setTimeout(() => {
        if (classReferenceCounts.get(classId) === 0) syncEngine.unloadClass(classId);
      });
    };
  }, [classId, classReferenceCounts, syncEngine]);
  return useAppSelector((state) => selectClassStatus(state, classId));
}
