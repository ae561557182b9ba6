import { buildSwimPayload } from '@chalkline/domain';
import { selectChildRows } from '@chalkline/sync';
import { useAppStore } from '@/hooks/useAppStore';
import type { Recorder } from '@/hooks/useRecorder';
import { useToolWriter } from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import { useSwimWriter, type SwimWriter } from './useSwimWriter';

export type SwimmingContext = ToolContext<InstanceOf<'swimming'>>;

/** Validates steps on the session's date, and writes each student's Result of the session. */
export function useSessionSwimWriter(
  context: SwimmingContext,
  view: 'student' | 'step',
): SwimWriter {
  const store = useAppStore();
  const writer = useToolWriter(context);
  const { date } = context.session;

  const record: Recorder = (undoLabel, changes) => {
    if (context.instance?.settings.view !== view)
      writer.write([writer.buildInstanceChange({ settings: { view } })]);
    writer.record(undoLabel, changes);
  };

  return useSwimWriter(date, record, (updates) =>
    [...new Set(updates.map((update) => update.studentId))].flatMap((studentId) => {
      const studentUpdates = updates.filter((update) => update.studentId === studentId);
      const unchangedSteps = selectChildRows(store.getState(), 'swimStep', studentId).filter(
        (step) => !studentUpdates.some((update) => update.stepNo === step.stepNo),
      );
      const payload = buildSwimPayload([...unchangedSteps, ...studentUpdates], date);
      return writer.buildResultUpdate(studentId, 'swim', payload);
    }),
  );
}
