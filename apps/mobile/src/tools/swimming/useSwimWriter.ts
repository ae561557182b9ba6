import {
  deriveSwimStepId,
  getStepDate,
  SWIM_STEP_NUMBERS,
  type SwimStepNumber,
} from '@chalkline/domain';
import { selectChildRows, type RowChange } from '@chalkline/sync';
import { useSheets } from '@/components/sheets';
import { useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import type { Recorder } from '@/hooks/useRecorder';

export interface Swimmer {
  id: string;
  name: string;
}

interface StepUpdate {
  studentId: string;
  stepNo: SwimStepNumber;
  /** Null revokes the step. */
  validatedAt: string | null;
}

export interface SwimWriter {
  /** Asks first if it would revoke a step that was validated on another date. */
  toggleStep: (swimmer: Swimmer, stepNo: SwimStepNumber) => Promise<void>;
  setStepDate: (swimmer: Swimmer, stepNo: SwimStepNumber, validatedAt: string) => void;
  /** Steps that are already validated keep their date. */
  validateAllSteps: (swimmer: Swimmer) => void;
  /** Steps that are already validated keep their date. */
  validateForStudents: (studentIds: string[], stepNo: SwimStepNumber) => void;
}

/** Validates steps on `date`. `buildAdditionalChanges` returns the rows that are written with them. */
export function useSwimWriter(
  date: string,
  record: Recorder,
  buildAdditionalChanges?: (updates: StepUpdate[]) => RowChange[],
): SwimWriter {
  const { t, formatDate } = useLocale();
  const store = useAppStore();
  const sheets = useSheets();

  const getStoredDate = (studentId: string, stepNo: number): string | null =>
    getStepDate(selectChildRows(store.getState(), 'swimStep', studentId), stepNo);

  const recordUpdates = (undoLabel: string, updates: StepUpdate[]): void => {
    if (updates.length === 0) return;
    const stepChanges = updates.map((update): RowChange => ({
      table: 'swimStep',
      row: { id: deriveSwimStepId(update.studentId, update.stepNo), ...update },
    }));
    record(undoLabel, [...stepChanges, ...(buildAdditionalChanges?.(updates) ?? [])]);
  };
  const setStep = (
    { id, name }: Swimmer,
    stepNo: SwimStepNumber,
    validatedAt: string | null,
  ): void =>
    recordUpdates(t('swimming.undoStep', { name, number: stepNo }), [
      { studentId: id, stepNo, validatedAt },
    ]);
  const validateMissing = (undoLabel: string, steps: Omit<StepUpdate, 'validatedAt'>[]): void =>
    recordUpdates(
      undoLabel,
      steps
        .filter(({ studentId, stepNo }) => getStoredDate(studentId, stepNo) === null)
        .map((step) => ({ ...step, validatedAt: date })),
    );

  return {
    setStepDate: setStep,
    async toggleStep(swimmer, stepNo) {
      const storedDate = getStoredDate(swimmer.id, stepNo);
      if (storedDate === null) return setStep(swimmer, stepNo, date);
      const isConfirmed =
        storedDate === date ||
        (await sheets.confirm({
          title: t('swimming.revokeTitle', { number: stepNo, name: swimmer.name }),
          message: t('swimming.revokeMessage', {
            step: t(`swimming.steps.step${stepNo}`),
            date: formatDate(storedDate, 'long'),
          }),
          confirmLabel: t('swimming.revoke'),
          isDestructive: true,
        }));
      if (isConfirmed) setStep(swimmer, stepNo, null);
    },
    validateAllSteps: ({ id, name }) =>
      validateMissing(
        t('swimming.undoAllSteps', { name }),
        SWIM_STEP_NUMBERS.map((stepNo) => ({ studentId: id, stepNo })),
      ),
    validateForStudents: (studentIds, stepNo) =>
      validateMissing(
        t('swimming.undoEveryone', { number: stepNo }),
        studentIds.map((studentId) => ({ studentId, stepNo })),
      ),
  };
}
