import type { ClassRow } from '@chalkline/api';
import type { ReactElement, ReactNode } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { useSyncEngine } from '@/hooks/useRuntime';
import { Button, EmptyState, Screen } from './ui';

interface ArchivedClassScreenProps {
  classRow: ClassRow;
  title: string;
  /** Buttons for what can be done without restoring the class. */
  children?: ReactNode;
}

/** Replaces a screen that only edits, while its class is archived. */
export function ArchivedClassScreen({
  classRow,
  title,
  children,
}: ArchivedClassScreenProps): ReactElement {
  const { t } = useLocale();
  const syncEngine = useSyncEngine();
  const restoreClass = (): void =>
    syncEngine.writeRows([{ table: 'class', row: { ...classRow, archivedAt: null } }]);
  return (
    <Screen title={title} overline={classRow.name}>
      <EmptyState
        icon="archive-outline"
        tone="info"
        title={t('classes.archive.lockedTitle', { name: classRow.name })}
        message={t('classes.archive.lockedMessage')}
      >
        {children}
        <Button
          variant="secondary"
          icon="archive-arrow-up-outline"
          label={t('classes.archive.restore')}
          onPress={restoreClass}
        />
      </EmptyState>
    </Screen>
  );
}
