import type { ClassRow } from '@chalkline/api';
import { selectChildRows } from '@chalkline/sync';
import { useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useReportExport } from '@/hooks/useReportExport';
import { buildCertificates } from './certificateReport';
import type { Swimmer } from './useSwimWriter';

/** Returns the function that prints the certificates of those `swimmers` who have all ten steps. */
export function usePrintCertificates(): (classRow: ClassRow, swimmers: Swimmer[]) => void {
  const locale = useLocale();
  const store = useAppStore();
  const { printReport } = useReportExport();
  return (classRow, swimmers) => {
    const candidates = swimmers.map(({ id, name }) => ({
      name,
      steps: selectChildRows(store.getState(), 'swimStep', id),
    }));
    void printReport(buildCertificates(classRow, candidates, locale));
  };
}
