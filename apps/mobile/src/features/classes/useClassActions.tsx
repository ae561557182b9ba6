import type { ClassRow } from '@chalkline/api';
import { toTimestamp } from '@chalkline/domain';
import { useSheets, type MenuItem } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { ClassFormSheet } from './ClassFormSheet';
import { DeleteClassSheet } from './DeleteClassSheet';

interface ClassActions {
  /** Rename, archive or restore, and delete. */
  menuItems: MenuItem[];
  restoreClass: () => void;
}

/** `onRemove` runs just before the class is archived or deleted. */
export function useClassActions(classRow: ClassRow, onRemove?: () => void): ClassActions {
  const { t } = useLocale();
  const { services, syncEngine } = useRuntime();
  const sheets = useSheets();
  const showToast = useToast();
  const { name } = classRow;

  const updateClass = (fields: Partial<ClassRow>, toastMessage: string): void => {
    syncEngine.writeRows([{ table: 'class', row: { ...classRow, ...fields } }]);
    showToast(toastMessage);
  };
  const archiveClass = (): void => {
    onRemove?.();
    updateClass(
      { archivedAt: toTimestamp(services.getNow()) },
      t('classes.archive.done', { name }),
    );
  };
  const restoreClass = (): void =>
    updateClass({ archivedAt: null }, t('classes.archive.restored', { name }));
  const deleteClass = (): void => {
    onRemove?.();
    updateClass({ deleted: true }, t('classes.deletion.done', { name }));
  };

  return {
    restoreClass,
    menuItems: [
      {
        label: t('common.rename'),
        icon: 'pencil-outline',
        onPress: () => sheets.open(<ClassFormSheet classRow={classRow} />),
      },
      classRow.archivedAt
        ? {
            label: t('classes.archive.restore'),
            icon: 'archive-arrow-up-outline',
            onPress: restoreClass,
          }
        : {
            label: t('classes.archive.action'),
            description: t('classes.archive.description'),
            icon: 'archive-outline',
            onPress: archiveClass,
          },
      {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () =>
          sheets.open(
            <DeleteClassSheet
              classRow={classRow}
              onArchive={archiveClass}
              onDelete={deleteClass}
            />,
          ),
      },
    ],
  };
}
