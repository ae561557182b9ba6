import type { StudentRow } from '@chalkline/api';
import {
  calculateVo2max,
  formatStudentName,
  MANUAL_MAS_RANGE_KMH,
  toTimestamp,
} from '@chalkline/domain';
import { KeypadSheet } from '@/components/keypad';
import { useSheets } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';

/** Returns the function that opens the keypad for a MAS measured outside the app. */
export function useEnterMas(student: StudentRow): () => void {
  const { t } = useLocale();
  const sheets = useSheets();
  const { services, syncEngine } = useRuntime();

  const saveMas = (masKmh: number): void =>
    syncEngine.writeRows([
      {
        table: 'result',
        row: {
          id: services.generateId(),
          studentId: student.id,
          sessionId: null,
          tool: 'mas',
          payload: { protocol: 'manual', masKmh, vo2max: calculateVo2max(masKmh) },
          createdAt: toTimestamp(services.getNow()),
        },
      },
    ]);

  return () =>
    sheets.open(
      <KeypadSheet
        title={t('records.enterMas')}
        message={t('records.enterMasMessage', { name: formatStudentName(student) })}
        mode="decimal"
        unit={t('common.speedUnit')}
        {...MANUAL_MAS_RANGE_KMH}

        onSave={saveMas}
      />,
    );
}
