import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { Button, navigateBack } from './ui';
import { UndoButton } from './UndoButton';

interface UndoDoneFooterProps {
  scopeId: string;
  /** Defaults to leaving the screen. */
  onDone?: () => void;
}

/** The `footer` of a screen that stores each tap at once. */
export function UndoDoneFooter({
  scopeId,
  onDone = navigateBack,
}: UndoDoneFooterProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <UndoButton scopeId={scopeId} />
      <Button fill icon="check" label={t('common.done')} onPress={onDone} />
    </>
  );
}
