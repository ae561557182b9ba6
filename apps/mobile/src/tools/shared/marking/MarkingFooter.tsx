import type { ReactElement } from 'react';
import { Button, navigateBack } from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useLocale } from '@/hooks/useLocale';

/** Undo and Done, for the `footer` of a screen that stores each tap at once. */
export function MarkingFooter({ instanceId }: { instanceId: string }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <UndoButton scopeId={instanceId} />
      <Button fill icon="check" label={t('common.done')} onPress={navigateBack} />
    </>
  );
}
