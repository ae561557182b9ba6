import type { ClassRow } from '@chalkline/api';
import { sortStudents } from '@chalkline/domain';
import { selectChildRows } from '@chalkline/sync';
import { useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useReportExport } from '@/hooks/useReportExport';
import { buildRecordSection } from './recordReport';

/** Returns the function that exports the record of every student of a loaded class. */
export function usePrintClassRecords(classRow: ClassRow): () => void {
  const locale = useLocale();
  const store = useAppStore();
  const { openExportMenu } = useReportExport();
  return () => {
    const state = store.getState();
    const students = sortStudents(selectChildRows(state, 'student', classRow.id));
    openExportMenu({
      title: locale.t('records.allTitle'),
      subtitle: classRow.name,
      language: locale.language,
      sections: students.map((student) => buildRecordSection({ student, classRow, state, locale })),
    });
  };
}
