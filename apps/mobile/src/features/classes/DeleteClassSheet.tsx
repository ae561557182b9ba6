import type { ClassRow } from '@chalkline/api';
import type { ReactElement } from 'react';
import { Sheet, useCloseSheet } from '@/components/sheets';
import { Banner, Button } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';

interface DeleteClassSheetProps {
  classRow: ClassRow;
  onDelete: () => void;
  onArchive: () => void;
}

export function DeleteClassSheet({
  classRow,
  onDelete,
  onArchive,
}: DeleteClassSheetProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const canArchive = !classRow.archivedAt;
  // The students of an archived class may not be loaded.
  const studentCount = useChildRows('student', classRow.id).length;
  return (
    <Sheet
      title={t('classes.deletion.title', { name: classRow.name })}
      message={
        studentCount > 1
          ? t('classes.deletion.countedMessage', { studentCount })
          : t('classes.deletion.message')
      }
      footer={
        <>
          {canArchive && (
            <Button
              label={t('classes.deletion.archiveInstead')}
              onPress={() => {
                closeSheet();
                onArchive();
              }}
            />
          )}
          <Button
            variant="danger"
            label={t('classes.deletion.confirm')}
            onPress={() => {
              closeSheet();
              onDelete();
            }}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
        </>
      }
    >
      {canArchive && (
        <Banner tone="info" icon="archive-outline" message={t('classes.deletion.archiveHint')} />
      )}
    </Sheet>
  );
}
