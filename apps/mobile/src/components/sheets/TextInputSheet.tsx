import { useState, type ReactElement } from 'react';
import { TextField } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { FormSheet } from './FormSheet';
import { useCloseSheet } from './sheetContext';

interface TextInputSheetProps {
  title: string;
  label: string;
  initialText?: string;
  placeholder?: string;
  maxLength: number;
  isOptional?: boolean;
  multiline?: boolean;
  /** Receives the trimmed text. */
  onSave: (text: string) => void;
}

/** Edits one text value, such as a name or a note. */
export function TextInputSheet({
  title,
  initialText = '',
  isOptional,
  onSave,
  ...fieldProps
}: TextInputSheetProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isMissing = !isOptional && text.trim() === '';
  const submit = (): void => {
    setWasSubmitted(true);
    if (isMissing) return;
    closeSheet();
    onSave(text.trim());
  };
  return (
    <FormSheet title={title} isDirty={text !== initialText} onSubmit={submit}>
      <TextField
        {...fieldProps}
        autoFocus
        value={text}
        error={wasSubmitted && isMissing ? t('common.required') : undefined}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
