import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/sheets';
import { Button, TextField } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { DatePickerProps } from '@/services/types';

/** Takes the date as YYYY-MM-DD text, in the browser and in screen tests. */
export function BrowserDatePicker({
  label,
  value,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useLocale();
  const [text, setText] = useState(value);
  const isValid = /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(Date.parse(text));
  return (
    <Sheet
      title={label}
      onDismiss={onCancel}
      footer={
        <Button label={t('common.done')} disabled={!isValid} onPress={() => onSelect(text)} />
      }
    >
      <TextField label="YYYY-MM-DD" value={text} onChangeText={setText} />
    </Sheet>
  );
}
