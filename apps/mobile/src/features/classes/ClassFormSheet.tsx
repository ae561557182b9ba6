import type { ClassRow } from '@chalkline/api';
import { getSchoolYear } from '@chalkline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { ClassFields } from './ClassFields';
import { buildClassSchema } from './classSchema';

/** Edits `classRow`. Without one, it creates a class and opens the student import. */
export function ClassFormSheet({ classRow }: { classRow?: ClassRow }): ReactElement {
  const { t } = useLocale();
  const { services, syncEngine } = useRuntime();
  const closeSheet = useCloseSheet();
  const today = useToday();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(buildClassSchema(t)),
    defaultValues: {
      name: classRow?.name ?? '',
      level: classRow?.level ?? '',
      schoolYear: classRow?.schoolYear ?? getSchoolYear(today),
    },
  });

  const saveClass = handleSubmit((values) => {
    const id = classRow?.id ?? services.generateId();
    syncEngine.writeRows([{ table: 'class', row: { ...classRow, ...values, id } }]);
    closeSheet();
    if (!classRow) router.push({ pathname: '/import', params: { classId: id } });
  });

  return (
    <FormSheet
      title={t(classRow ? 'classes.form.editTitle' : 'classes.form.newTitle')}
      submitLabel={t(classRow ? 'common.save' : 'classes.form.create')}
      isDirty={formState.isDirty}
      onSubmit={saveClass}
    >
      <ClassFields control={control} />
    </FormSheet>
  );
}
