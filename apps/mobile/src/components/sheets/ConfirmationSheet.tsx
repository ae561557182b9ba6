import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheetContext';

export interface Confirmation {
  title: string;
  /** States what the action removes or changes. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: Confirmation & { onConfirm: () => void }): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const confirmAndClose = (): void => {
    onConfirm();
    closeSheet();
  };
  return (
    <Sheet
      title={title}
      message={message}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={confirmAndClose}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={closeSheet}
          />
        </>
      }
    />
  );
}
