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
  /** Returns the message that refuses the trimmed text, or undefined to accept it. */
  getError?: (text: string) => string | undefined;
  /** Receives the trimmed text. */
  onSave: (text: string) => void;
}

/** Edits one text value, such as a name or a note. */
export function TextInputSheet({
  title,
  initialText = '',
  isOptional,
  getError,
  onSave,
  ...fieldProps
}: TextInputSheetProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isMissing = !isOptional && text.trim() === '';
  const error = isMissing ? t('common.required') : getError?.(text.trim());
  const submitForm = (): void => {
    setWasSubmitted(true);
    if (error) return;
    closeSheet();
    onSave(text.trim());
  };
  return (
    <FormSheet title={title} isDirty={text !== initialText} onSubmit={submitForm}>
      <TextField
        {...fieldProps}
        autoFocus
        value={text}
        error={wasSubmitted ? error : undefined}
        onChangeText={setText}
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
