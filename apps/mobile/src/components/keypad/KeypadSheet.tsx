import { applyKeypadKey, parseKeypadInput, type KeypadMode } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { Sheet, useCloseSheet } from '@/components/sheets';
import { Button, Column, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { NumericKeypad } from './NumericKeypad';

interface KeypadSheetProps {
  title: string;
  message?: string;
  mode: KeypadMode;
  unit?: string;
  /** Shown until the first key, which replaces it. */
  initialValue?: number | null;
  min: number;
  max: number;
  onSave: (value: number) => void;
}

/** Edits one number within `min` and `max`. In time mode the values are seconds. */
export function KeypadSheet({
  title,
  message,
  mode,
  unit,
  initialValue,
  min,
  max,
  onSave,
}: KeypadSheetProps): ReactElement {
  const { t, decimalSeparator, formatDuration, formatNumber } = useLocale();
  const closeSheet = useCloseSheet();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const formatValue = (value: number): string =>
    mode === 'time' ? formatDuration(value, Number.isInteger(value) ? 0 : 2) : formatNumber(value);
  const placeholder = initialValue == null ? '–' : formatValue(initialValue);

  const saveValue = (): void => {
    const value = text === '' ? initialValue : parseKeypadInput(text);
    if (value == null && mode === 'time') {
      setError(t('common.keypad.invalidTime'));
    } else if (value == null || value < min || value > max) {
      setError(t('common.keypad.outOfRange', { min: formatValue(min), max: formatValue(max) }));
    } else {
      closeSheet();
      onSave(value);
    }
  };

  return (
    <Sheet
      title={title}
      message={message}
      footer={<Button label={t('common.save')} onPress={saveValue} />}
    >
      <Column gap="none" align="center">
        <Row align="baseline" aria-live="polite">
          <Text variant="display" color={text === '' ? 'textSecondary' : 'text'}>
            {text === '' ? placeholder : text.replace('.', decimalSeparator)}
          </Text>
          {unit ? (
            <Text variant="heading" color="textSecondary">
              {unit}
            </Text>
          ) : null}
        </Row>
        {error ? (
          <Text role="alert" variant="caption" color="danger" align="center">
            {error}
          </Text>
        ) : null}
      </Column>
      <NumericKeypad
        mode={mode}
        onKeyPress={(key) => {
          setError(null);
          setText((current) => applyKeypadKey(current, key, mode));
        }}
      />
    </Sheet>
  );
}
