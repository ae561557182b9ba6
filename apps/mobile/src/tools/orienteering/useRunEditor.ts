import type { TimerState } from '@chalkline/api';
import {
  formatStudentName,
  getElapsedS,
  getTimerStatus,
  resolveCourses,
  toTimestamp,
  type Course,
  type CourseControl,
  type OrienteeringRun,
} from '@chalkline/domain';
import { selectInstanceResults } from '@chalkline/sync';
import { useLocale } from '@/hooks/useLocale';
import { useRecorder } from '@/hooks/useRecorder';
import { useChildRows, useRow } from '@/hooks/useRows';
import { useRuntime } from '@/hooks/useRuntime';
import { filterInstanceControls } from './eventSetup';
import {
  filterParticipantResults,
  getParticipantId,
  type OrienteeringResult,
} from './participants';
import { buildRunChanges } from './runChanges';

export interface RunEditor {
  participantName: string;
  /** Null once the timer has ended. */
  activeTimer: TimerState | null;
  controls: CourseControl[];
  courses: Course[];
  /** Reads the timer when it is called. */
  getOffsetS: () => number;
  /** Applies `update` to the stored runs, for every member, as one undoable tap. */
  updateRuns: (update: (runs: OrienteeringRun[]) => OrienteeringRun[]) => void;
  updateRun: (runId: string, update: (run: OrienteeringRun) => OrienteeringRun) => void;
}

/** Edits the runs of the participant of `result`, inside the tool or from a student's record. */
export function useRunEditor(result: OrienteeringResult): RunEditor {
  const { t } = useLocale();
  const { services, store } = useRuntime();
  const record = useRecorder(result.toolInstanceId ?? result.id);
  const student = useRow('student', result.studentId);
  const instance = useRow('toolInstance', result.toolInstanceId);
  const controlRows = useChildRows('orienteeringControl', result.sessionId ?? '');
  const controls = filterInstanceControls(controlRows, result.toolInstanceId);
  const definitions = instance?.tool === 'orienteering' ? instance.settings.courses : null;
  const timerState = instance?.timerState ?? null;
  const participantName =
    result.payload.teamName ?? (student ? formatStudentName(student) : t('orienteering.name'));

  const updateRuns: RunEditor['updateRuns'] = (update) => {
    const state = store.getState();
    const instanceResults = result.toolInstanceId
      ? selectInstanceResults(state, result.toolInstanceId)
      : [result];
    const memberResults = filterParticipantResults(instanceResults, getParticipantId(result));
    if (!memberResults[0]) return;
    const runs = update(memberResults[0].payload.runs);
    const timestamp = toTimestamp(services.getNow());
    record(participantName, buildRunChanges(state, memberResults, runs, timestamp));
  };

  return {
    participantName,
    activeTimer: getTimerStatus(timerState) === 'ended' ? null : timerState,
    controls,
    courses: resolveCourses(definitions, controls),
    getOffsetS: () => (timerState ? getElapsedS(timerState, services.getNow()) : 0),
    updateRuns,
    updateRun: (runId, update) =>
      updateRuns((runs) => runs.map((run) => (run.id === runId ? update(run) : run))),
  };
}
