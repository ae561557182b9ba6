import { formatStudentName } from '@chalkline/domain';
import type { FailedItem } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Avatar, Button, Card, Column, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useRow } from '@/hooks/useRows';
import { useSyncEngine } from '@/hooks/useRuntime';

export function FailedItemCard({ item }: { item: FailedItem }): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const syncEngine = useSyncEngine();
  const parentStudent = useRow('student', 'studentId' in item.row ? item.row.studentId : null);
  const student = item.table === 'student' ? item.row : parentStudent;
  const name = [
    t(`sync.tables.${item.table}`),
    student && formatStudentName(student),
    'name' in item.row && item.row.name,
  ]
    .filter(Boolean)
    .join(' · ');

  const discardItem = async (): Promise<void> => {
    const isConfirmed = await sheets.confirm({
      title: t('sync.failed.discardTitle'),
      message: t('sync.failed.discardMessage', { name }),
      confirmLabel: t('sync.failed.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await syncEngine.discardItem(item.id);
  };

  return (
    <Card>
      <Row gap="md">
        <Avatar icon="cloud-remove-outline" tone="danger" />
        <Column gap="none" fill>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(
              item.error.code === 'unknown_parent'
                ? 'sync.failed.unknownParent'
                : 'sync.failed.invalid',
            )}
          </Text>
        </Column>
      </Row>
      <Row align="stretch">
        <Button
          fill
          isCompact
          variant="danger"
          label={t('sync.failed.discard')}
          onPress={discardItem}
        />
        <Button
          fill
          isCompact
          variant="secondary"
          label={t('sync.failed.retry')}
          onPress={() => syncEngine.retryItem(item.id)}
        />
      </Row>
    </Card>
  );
}
