import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import { ClassFields } from './ClassFields';
import { buildClassSchema, type ClassValues } from './classSchema';

interface ClassValuesSheetProps {
  defaultValues: ClassValues;
  submitLabel?: string;
  onSubmit: (values: ClassValues) => void;
}

/** Collects the values of a class that the caller creates together with its students. */
export function ClassValuesSheet({
  defaultValues,
  submitLabel,
  onSubmit,
}: ClassValuesSheetProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const { control, formState, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(buildClassSchema(t)),
  });
  return (
    <FormSheet
      title={t('classes.form.newTitle')}
      isDirty={formState.isDirty}
      submitLabel={submitLabel}
      onSubmit={handleSubmit((values) => {
        closeSheet();
        onSubmit(values);
      })}
    >
      <ClassFields control={control} />
    </FormSheet>
  );
}
