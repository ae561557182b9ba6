import type { SessionRow } from '@chalkline/api';
import { deriveSummaryId, getResultTimestamp, type ResultOf } from '@chalkline/domain';
import { selectRow, selectSessionResults, type RowChange } from '@chalkline/sync';
import type { Feedback } from '@/components/feedback';
import { useAppSelector } from '@/hooks/useAppStore';
import { useArchiveGuard } from '@/hooks/useArchiveGuard';
import { useRecorder } from '@/hooks/useRecorder';
import { useRuntime } from '@/hooks/useRuntime';
import { indexResultsByStudent } from '@/tools/shared';

export type FeedbackRecorder = (
  undoLabel: string,
  studentIds: readonly string[],
  feedback: Feedback,
) => void;

/** Returns the session's summary Results by student id. */
export function useSessionFeedback(sessionId: string): Map<string, ResultOf<'summary'>> {
  const results = useAppSelector((state) => selectSessionResults(state, sessionId));
  return indexResultsByStudent(results, 'summary');
}

/** Returns the function that gives `feedback` to students, as one entry of the undo stack `scopeId`. */
export function useFeedbackRecorder(session: SessionRow, scopeId: string): FeedbackRecorder {
  const { services, store } = useRuntime();
  const guardEdit = useArchiveGuard(session.classId);
  const record = guardEdit(useRecorder(scopeId));

  const buildChange = (studentId: string, payload: Feedback): RowChange => {
    const id = deriveSummaryId(session.id, studentId);
    const createdAt =
      selectRow(store.getState(), 'result', id)?.createdAt ??
      getResultTimestamp(session, services.getNow());
    return {
      table: 'result',
      row: { id, studentId, sessionId: session.id, tool: 'summary', payload, createdAt },
    };
  };

  return (undoLabel, studentIds, feedback) =>
    record(
      undoLabel,
      studentIds.map((studentId) => buildChange(studentId, feedback)),
    );
}
