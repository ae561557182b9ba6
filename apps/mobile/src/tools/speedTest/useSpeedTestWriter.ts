import {
  buildProgressivePayload,
  calculateProgressiveMas,
  filterResults,
  getElapsedMs,
  type ProgressiveProtocol,
} from '@chalkline/domain';
import { selectInstanceResults, selectRow, type RowChange } from '@chalkline/sync';
import { useSheets } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { buildDeletions } from '@/state/deletions';
import { undoStackCleared } from '@/state/undoSlice';
import { useToolWriter, type ToolWriter } from '../shared';
import {
  getLapDistanceM,
  isUnrated,
  setUnrated,
  type SpeedTestContext,
  type SpeedTestInstance,
} from './speedTestSettings';

/** A MAS in km/h, a stop with no MAS, or no stop. */
export type StopOutcome = number | 'unrated' | 'running';

interface SpeedTestWriter extends ToolWriter<SpeedTestInstance> {
  /** Each student's tally is a row of its own, so that two devices can count different students. */
  buildTallyChanges: (studentId: string, lapCount: number) => RowChange[];
  buildStopChanges: (
    protocol: ProgressiveProtocol,
    studentId: string,
    outcome: StopOutcome,
  ) => RowChange[];
  /** Returns the MAS of a student who stops now. */
  getCurrentMas: (protocol: ProgressiveProtocol) => number | null;
  /** Asks first, then deletes the instance and its Results, which returns to the set-up. */
  discardTest: () => Promise<void>;
}

/** Each function reads the store when it is called, so a sheet can call it later. */
export function useSpeedTestWriter(context: SpeedTestContext): SpeedTestWriter {
  const { instanceId } = context;
  const { t } = useLocale();
  const { services, store } = useRuntime();
  const sheets = useSheets();
  const writer = useToolWriter(context);

  const readInstance = (): SpeedTestInstance | undefined => {
    const row = selectRow(store.getState(), 'toolInstance', instanceId);
    return row?.tool === 'speedTest' ? row : undefined;
  };

  return {
    ...writer,
    buildTallyChanges(studentId, lapCount) {
      const instance = readInstance();
      if (!instance) return [];
      const payload = { lapDistanceM: getLapDistanceM(instance.settings), lapCount };
      return writer.buildResultUpdate(studentId, 'lapTally', lapCount > 0 ? payload : null);
    },
    buildStopChanges(protocol, studentId, outcome) {
      const changes =
        typeof outcome === 'number'
          ? [writer.buildResultChange(studentId, 'mas', buildProgressivePayload(protocol, outcome))]
          : writer.buildResultDeletion(studentId);
      const instance = readInstance();
      const becomesUnrated = outcome === 'unrated';
      if (!instance || isUnrated(instance.settings, studentId) === becomesUnrated) return changes;
      const settings = setUnrated(instance.settings, studentId, becomesUnrated);
      return [...changes, writer.buildInstanceChange({ settings })];
    },
    getCurrentMas(protocol) {
      const timerState = readInstance()?.timerState;
      if (!timerState) return null;
      return calculateProgressiveMas(protocol, getElapsedMs(timerState, services.getNow()) / 1000);
    },
    async discardTest() {
      const readResults = () => selectInstanceResults(store.getState(), instanceId);
      const count = filterResults(readResults(), 'mas').length;
      const isConfirmed = await sheets.confirm({
        title: t('speedTest.discardTitle'),
        message: count > 0 ? t('speedTest.discardResults', { count }) : t('speedTest.discardClock'),
        confirmLabel: t('speedTest.discard'),
        isDestructive: true,
      });
      const instance = readInstance();
      if (!isConfirmed || !instance) return;
      writer.write([
        ...readResults().flatMap(({ studentId }) => writer.buildResultDeletion(studentId)),
        ...buildDeletions('toolInstance', [{ ...instance, timerState: null }]),
      ]);
      store.dispatch(undoStackCleared(instanceId));
    },
  };
}
