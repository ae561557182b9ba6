import { listAdjacentSchoolYears } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ChipGroup, Field, FormTextField } from '@/components/ui';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import type { ClassValues } from './classSchema';

/** The name, level and school year of a form that validates with `buildClassSchema`. */
export function ClassFields({ control }: { control: Control<ClassValues> }): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  const { field, formState } = useController({ control, name: 'schoolYear' });
  const initialYear = formState.defaultValues?.schoolYear;
  const schoolYears = [
    ...new Set([...listAdjacentSchoolYears(today), ...(initialYear ? [initialYear] : [])]),
  ].sort();
  return (
    <>
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('classes.form.name')}
        placeholder={t('classes.form.namePlaceholder')}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="level"
        label={t('classes.form.level')}
        placeholder={t('classes.form.levelPlaceholder')}
      />
      <Field label={t('classes.form.schoolYear')}>
        <ChipGroup
          label={t('classes.form.schoolYear')}
          options={schoolYears.map((value) => ({ value, label: value }))}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
    </>
  );
}
