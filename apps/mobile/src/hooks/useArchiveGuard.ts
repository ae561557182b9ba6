import { selectRow } from '@chalkline/sync';
import { useSheets } from '@/components/sheets';
import { useLocale } from './useLocale';
import { useRuntime } from './useRuntime';

type ArchiveGuard = <Arguments extends unknown[]>(
  edit: (...values: Arguments) => unknown,
) => (...values: Arguments) => void;

/** Returns a wrapper for edits. In an archived class, an edit runs only if the teacher restores it. */
export function useArchiveGuard(classId: string): ArchiveGuard {
  const { t } = useLocale();
  const sheets = useSheets();
  const { store, syncEngine } = useRuntime();

  const runEdit = async (edit: () => unknown): Promise<void> => {
    const classRow = selectRow(store.getState(), 'class', classId);
    if (classRow?.archivedAt) {
      const isConfirmed = await sheets.confirm({
        title: t('classes.archive.lockedTitle', { name: classRow.name }),
        message: t('classes.archive.lockedMessage'),
        confirmLabel: t('classes.archive.restore'),
      });
      if (!isConfirmed) return;
      syncEngine.writeRows([{ table: 'class', row: { ...classRow, archivedAt: null } }]);
    }
    edit();
  };

  return (edit) =>
    (...values) =>
      void runEdit(() => edit(...values));
}
