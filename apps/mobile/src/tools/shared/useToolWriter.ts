import type { TimerState, ToolInstanceRow } from '@chalkline/api';
import {
  deriveResultId,
  getResultTimestamp,
  toTimestamp,
  type ResultOf,
  type ResultTool,
} from '@chalkline/domain';
import { selectIsRowDeleted, selectRow, type RowChange } from '@chalkline/sync';
import { useRecorder, type Recorder } from '@/hooks/useRecorder';
import { useRuntime } from '@/hooks/useRuntime';
import { buildDeletions } from '@/state/deletions';
import type { ToolContext } from '../types';

interface InstanceFields<Instance extends ToolInstanceRow> {
  settings: Instance['settings'];
  /** Omitted, the stored timer is kept. */
  timerState?: TimerState | null;
}

export interface ToolWriter<Instance extends ToolInstanceRow> {
  /** Writes with a haptic and an entry for `<UndoButton scopeId={instanceId} />`. */
  record: Recorder;
  /** Writes without an undo entry. */
  write: (changes: RowChange[]) => void;
  /** Like `write`, for changes that no tap asked for: a row that the teacher deleted stays deleted. */
  writeUnlessDeleted: (changes: RowChange[]) => void;
  buildInstanceChange: (fields: InstanceFields<Instance>) => RowChange;
  /** Creates or replaces the student's Result of this instance. */
  buildResultChange: <Tool extends ResultTool>(
    studentId: string,
    tool: Tool,
    payload: ResultOf<Tool>['payload'],
  ) => RowChange;
  /** Returns no change when the student has no Result in this instance. */
  buildResultDeletion: (studentId: string) => RowChange[];
  /** `buildResultChange`, or `buildResultDeletion` if `payload` is null. */
  buildResultUpdate: <Tool extends ResultTool>(
    studentId: string,
    tool: Tool,
    payload: ResultOf<Tool>['payload'] | null,
  ) => RowChange[];
}

/** Builds and writes a tool's rows. Each builder reads the store when it is called. */
export function useToolWriter<Instance extends ToolInstanceRow>({
  toolId,
  instanceId,
  session,
}: ToolContext<Instance>): ToolWriter<Instance> {
  const { services, store, syncEngine } = useRuntime();
  const record = useRecorder(instanceId);

  const writer: ToolWriter<Instance> = {
    record,
    write: (changes) => syncEngine.writeRows(changes),
    writeUnlessDeleted: (changes) =>
      syncEngine.writeRows(
        changes.filter(({ table, row }) => !selectIsRowDeleted(store.getState(), table, row.id)),
      ),
    buildInstanceChange: (fields) => {
      const stored = selectRow(store.getState(), 'toolInstance', instanceId);
      const row = {
        id: instanceId,
        sessionId: session.id,
        tool: toolId,
        createdAt: stored?.createdAt ?? toTimestamp(services.getNow()),
        settings: fields.settings,
        timerState:
          fields.timerState === undefined ? (stored?.timerState ?? null) : fields.timerState,
      };
      return { table: 'toolInstance', row } as RowChange;
    },
    buildResultChange: (studentId, tool, payload) => {
      const id = deriveResultId(instanceId, studentId);
      const createdAt =
        selectRow(store.getState(), 'result', id)?.createdAt ??
        getResultTimestamp(session, services.getNow());
      const row = {
        id,
        studentId,
        sessionId: session.id,
        toolInstanceId: instanceId,
        tool,
        payload,
        createdAt,
      };
      return { table: 'result', row } as RowChange;
    },
    buildResultDeletion: (studentId) => {
      const result = selectRow(store.getState(), 'result', deriveResultId(instanceId, studentId));
      return result ? buildDeletions('result', [result]) : [];
    },
    buildResultUpdate: (studentId, tool, payload) =>
      payload
        ? [writer.buildResultChange(studentId, tool, payload)]
        : writer.buildResultDeletion(studentId),
  };
  return writer;
}
