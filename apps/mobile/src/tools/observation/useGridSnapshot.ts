import { buildObservationCells, deriveObservationGridId, filterResults } from '@chalkline/domain';
import { isSameValue, selectInstanceResults, selectRow } from '@chalkline/sync';
import { useEffect } from 'react';
import { useRuntime } from '@/hooks/useRuntime';

/**
 * Refreshes the instance's ObservationGrid row from its Results when the sheet unmounts. Marks are
 * stored in Results alone while marking, so that devices which mark different students never conflict.
 */
export function useGridSnapshot(instanceId: string): void {
  const { store, syncEngine } = useRuntime();
  useEffect(
    () => () => {
      const state = store.getState();
      const instance = selectRow(state, 'toolInstance', instanceId);
      // The instance is missing after a deletion or a sign-out.
      if (instance?.tool !== 'observation') return;
      const results = filterResults(selectInstanceResults(state, instanceId), 'observation');
      const row = {
        id: deriveObservationGridId(instanceId),
        sessionId: instance.sessionId,
        toolInstanceId: instanceId,
        mode: instance.settings.mode,
        criteria: instance.settings.criteria.map((criterion) => criterion.label),
        cells: buildObservationCells(instance.settings, results),
      };
      const storedRow = selectRow(state, 'observationGrid', row.id);
      if (!isSameValue(storedRow, { ...storedRow, ...row }))
        syncEngine.writeRows([{ table: 'observationGrid', row }]);
    },
    [instanceId, store, syncEngine],
  );
}
