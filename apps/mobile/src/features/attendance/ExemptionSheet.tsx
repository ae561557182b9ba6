import type { ExemptionRow, StudentRow } from '@chalkline/api';
import { addCalendarDays, countCalendarDays, formatStudentName } from '@chalkline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '@/components/DateField';
import { FormSheet, useCloseSheet, useSheets } from '@/components/sheets';
import { Button, ChipGroup, Column, FormTextField, Row } from '@/components/ui';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { buildDeletions } from '@/state/deletions';
import { formatDateRange } from './attendanceFormat';

const MAX_REASON_LENGTH = 200;
const DAYS_PER_WEEK = 7;
const SUGGESTED_WEEK_COUNTS = [1, 2, 3, 4, 6];

interface ExemptionSheetProps {
  student: StudentRow;
  /** Omitted for a new exemption. */
  exemption?: ExemptionRow;
}

export function ExemptionSheet({ student, exemption }: ExemptionSheetProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { services, syncEngine } = useRuntime();
  const sheets = useSheets();
  const closeSheet = useCloseSheet();
  const today = useToday();
  const name = formatStudentName(student);

  const schema = z
    .object({ fromDate: z.string(), toDate: z.string(), reason: z.string().trim() })
    .refine(({ fromDate, toDate }) => fromDate <= toDate, {
      path: ['toDate'],
      message: t('attendance.exemptions.invalidRange'),
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      fromDate: exemption?.fromDate ?? today,
      toDate: exemption?.toDate ?? today,
      reason: exemption?.reason ?? '',
    },
  });
  const { field: fromField } = useController({ control, name: 'fromDate' });
  const { field: toField, fieldState: toState } = useController({ control, name: 'toDate' });

  const setFromDate = (fromDate: string): void => {
    fromField.onChange(fromDate);
    toField.onChange(fromDate > toField.value ? fromDate : toField.value);
  };

  const saveExemption = handleSubmit(({ reason, ...range }) => {
    const id = exemption?.id ?? services.generateId();
    syncEngine.writeRows([
      {
        table: 'exemption',
        row: { id, studentId: student.id, kind: 'excused', ...range, reason: reason || null },
      },
    ]);
    closeSheet();
  });

  const deleteExemption = async (row: ExemptionRow): Promise<void> => {
    const isConfirmed = await sheets.confirmDeletion({
      title: t('attendance.exemptions.deleteTitle'),
      message: t('attendance.exemptions.deleteMessage', {
        name,
        range: formatDateRange(row, locale),
      }),
    });
    if (!isConfirmed) return;
    syncEngine.writeRows(buildDeletions('exemption', [row]));
    closeSheet();
  };

  return (
    <FormSheet
      title={t('attendance.exemptions.formTitle', { name })}
      isDirty={formState.isDirty}
      onSubmit={saveExemption}
    >
      <Row align="flex-start">
        <Column fill>
          <DateField label={t('common.fromDate')} value={fromField.value} onChange={setFromDate} />
        </Column>
        <Column fill>
          <DateField
            label={t('common.toDate')}
            value={toField.value}
            error={toState.error?.message}
            onChange={toField.onChange}
          />
        </Column>
      </Row>
      <ChipGroup
        isScrollable
        label={t('attendance.exemptions.duration')}
        options={[
          { value: 1, label: t('attendance.exemptions.dayCount', { count: 1 }) },
          ...SUGGESTED_WEEK_COUNTS.map((count) => ({
            value: count * DAYS_PER_WEEK,
            label: t('attendance.exemptions.weekCount', { count }),
          })),
        ]}
        value={countCalendarDays(fromField.value, toField.value)}
        onChange={(dayCount) => toField.onChange(addCalendarDays(fromField.value, dayCount - 1))}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('attendance.exemptions.reason')}
        placeholder={t('attendance.exemptions.reasonPlaceholder')}
        hint={t('attendance.exemptions.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
      />
      {exemption && (
        <Button
          isCompact
          variant="danger"
          icon="trash-can-outline"
          label={t('attendance.exemptions.delete')}
          onPress={() => deleteExemption(exemption)}
        />
      )}
    </FormSheet>
  );
}
