import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheetContext';
import { useSheets } from './useSheets';

interface FormSheetProps {
  title: string;
  message?: string;
  /** When true, dismissing the sheet asks first. */
  isDirty: boolean;
  submitLabel?: string;
  isSubmitting?: boolean;
  /** Closes the sheet itself, once the input is valid and saved. */
  onSubmit: () => void;
  children: ReactNode;
}

export function FormSheet({
  isDirty,
  submitLabel,
  isSubmitting,
  onSubmit,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const closeSheet = useCloseSheet();
  const dismissSheet = async (): Promise<void> => {
    if (!isDirty || (await sheets.confirmDiscard())) closeSheet();
  };
  return (
    <Sheet
      {...sheetProps}
      onDismiss={dismissSheet}
      footer={
        <Button
          label={submitLabel ?? t('common.save')}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      }
    />
  );
}
