import {
  MAX_CONTROL_CODE_LENGTH,
  MAX_CONTROL_COUNT,
  parseControlCodes,
  validateControlCodes,
} from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { TextField } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

const MAX_TEXT_LENGTH = 400;

interface ControlCodesSheetProps {
  /** When given, the sheet changes this one code instead of adding controls. */
  editedCode?: string;
  otherCodes: readonly string[];
  onSave: (codes: string[]) => void;
}

export function ControlCodesSheet({
  editedCode,
  otherCodes,
  onSave,
}: ControlCodesSheetProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const initialText = editedCode ?? '';
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isAdding = editedCode === undefined;
  const codes = isAdding ? parseControlCodes(text) : [text.trim().toUpperCase()].filter(Boolean);
  const error = validateControlCodes(codes, otherCodes);
  const errorText =
    error &&
    t(`orienteering.controls.errors.${error.kind}`, {
      code: error.kind === 'duplicate' ? error.code : '',
      maxLength: MAX_CONTROL_CODE_LENGTH,
      maxCount: MAX_CONTROL_COUNT,
    });

  const submitForm = (): void => {
    setWasSubmitted(true);
    if (error) return;
    closeSheet();
    onSave(codes);
  };

  return (
    <FormSheet
      title={t(isAdding ? 'orienteering.controls.add' : 'orienteering.controls.edit')}
      isDirty={text !== initialText}
      onSubmit={submitForm}
    >
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        label={t(isAdding ? 'orienteering.controls.codes' : 'orienteering.controls.code')}
        placeholder={isAdding ? t('orienteering.controls.codesPlaceholder') : undefined}
        hint={isAdding ? t('orienteering.controls.codesHint') : undefined}
        error={wasSubmitted && errorText ? errorText : undefined}
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
