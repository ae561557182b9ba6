import type { ResultRow } from '@chalkline/api';
import { useCloseSheet } from '@/components/sheets';
import { useSyncEngine } from '@/hooks/useRuntime';

/** Returns the function that saves and closes an EditorSheet. A null `payload` deletes `result`. */
export function useResultCorrection<Result extends ResultRow>(
  result: Result,
): (payload: Result['payload'] | null) => void {
  const syncEngine = useSyncEngine();
  const closeSheet = useCloseSheet();
  return (payload) => {
    const row = payload ? { ...result, payload } : { ...result, deleted: true };
    syncEngine.writeRows([{ table: 'result', row }]);
    closeSheet();
  };
}
