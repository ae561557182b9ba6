import { parseDate, toCalendarDate } from '@chalkline/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Sheet } from '@/components/sheets';
import { Button, Column } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/theme';
import type { DatePickerProps } from '../types';

/** Android shows its own dialog; iOS shows its calendar in a sheet. */
export function DeviceDatePicker({
  label,
  value,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t, languageTag } = useLocale();
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(() => parseDate(value));
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={date}
        onValueChange={(_event, selectedDate) => onSelect(toCalendarDate(selectedDate))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet
      title={label}
      onDismiss={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onSelect(toCalendarDate(date))} />}
    >
      <Column align="center">
        <DateTimePicker
          value={date}
          display="inline"
          locale={languageTag}
          themeVariant={scheme}
          accentColor={colors.accent}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        />
      </Column>
    </Sheet>
  );
}
