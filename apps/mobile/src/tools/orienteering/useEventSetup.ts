import { filterResults, refreshRun, resolveCourses } from '@chalkline/domain';
import { selectChildRows, selectInstanceResults, type RowChange } from '@chalkline/sync';
import { useState } from 'react';
import { useChildRows } from '@/hooks/useRows';
import { useRuntime } from '@/hooks/useRuntime';
import { undoStackCleared } from '@/state/undoSlice';
import { useToolWriter } from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import {
  buildControlChanges,
  copySetup,
  filterInstanceControls,
  type EventSetup,
} from './eventSetup';

const DEFAULT_SETUP: EventSetup = {
  settings: { mode: 'freeOrder', startMode: 'mass' },
  controls: [],
};

interface StoredSetup {
  setup: EventSetup;
  /** Stores `setup` and applies it to the runs already recorded. */
  saveSetup: (setup: EventSetup) => void;
}

/** Until its first save, the set-up is a copy of the class's previous one. */
export function useEventSetup(context: ToolContext<InstanceOf<'orienteering'>>): StoredSetup {
  const { instance, instanceId, previousInstance, session } = context;
  const { services, store } = useRuntime();
  const writer = useToolWriter(context);
  const controlRows = useChildRows('orienteeringControl', session.id).filter(
    (row) => row.toolInstanceId === instanceId,
  );
  const [initialSetup] = useState(() => {
    if (!previousInstance) return DEFAULT_SETUP;
    const { id, sessionId, settings } = previousInstance;
    const rows = selectChildRows(store.getState(), 'orienteeringControl', sessionId);
    const previousSetup = {
      settings: { ...settings, participantIds: null, teamIds: settings.teamIds ? [] : null },
      controls: filterInstanceControls(rows, id),
    };
    return copySetup(previousSetup, services.generateId);
  });

  const buildResultChanges = ({ settings, controls }: EventSetup): RowChange[] => {
    const courses = resolveCourses(settings.courses, controls);
    const results = selectInstanceResults(store.getState(), instanceId);
    return filterResults(results, 'orienteering').map(({ studentId, payload }) =>
      writer.buildResultChange(studentId, 'orienteering', {
        ...payload,
        mode: settings.mode,
        timeLimitS: settings.timeLimitS ?? null,
        runs: payload.runs.map((run) => refreshRun(run, controls, courses)),
      }),
    );
  };

  return {
    setup: instance
      ? { settings: instance.settings, controls: filterInstanceControls(controlRows, instanceId) }
      : initialSetup,
    saveSetup(setup) {
      writer.write([
        writer.buildInstanceChange({ settings: setup.settings }),
        ...buildControlChanges(controlRows, setup.controls, {
          sessionId: session.id,
          toolInstanceId: instanceId,
        }),
        ...buildResultChanges(setup),
      ]);
      store.dispatch(undoStackCleared(instanceId));
    },
  };
}
