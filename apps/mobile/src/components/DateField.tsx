import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';
import { useCloseSheet, useSheets } from './sheets';
import { Field, Icon, Text, Touchable } from './ui';

interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD. */
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

export function DatePickerSheet({ label, value, onChange }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const closeSheet = useCloseSheet();
  const selectDate = (date: string): void => {
    closeSheet();
    onChange(date);
  };
  return <DatePicker label={label} value={value} onSelect={selectDate} onCancel={closeSheet} />;
}

export function DateField(props: DateFieldProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useLocale();
  const sheets = useSheets();
  const dateText = formatDate(props.value, 'medium');
  return (
    <Field label={props.label} error={props.error}>
      <Touchable
        aria-label={`${props.label}, ${dateText}`}
        onPress={() => sheets.open(<DatePickerSheet {...props} />)}
        style={styles.box}
      >
        <Icon name="calendar-blank-outline" size={20} color="textSecondary" />
        <Text style={styles.date}>{dateText}</Text>
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  date: { flexShrink: 1 },
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.control,
  },
}));
