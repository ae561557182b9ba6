import { ABILITY_LEVELS } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FormTextField, SegmentedField } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { StudentFields, StudentValues } from './studentSchema';

const SEXES = ['F', 'M', 'other', null] as const;

interface StudentFormFieldsProps {
  control: Control<StudentValues, unknown, StudentFields>;
  autoFocus: boolean;
  onFirstNameSubmit: () => void;
}

export function StudentFormFields({
  control,
  autoFocus,
  onFirstNameSubmit,
}: StudentFormFieldsProps): ReactElement {
  const { t } = useLocale();
  const { field: sexField } = useController({ control, name: 'sex' });
  const { field: abilityField } = useController({ control, name: 'ability' });
  return (
    <>
      <FormTextField
        control={control}
        name="firstName"
        label={t('students.firstName')}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={onFirstNameSubmit}
      />
      <FormTextField
        control={control}
        name="lastInitial"
        label={t('students.lastInitial')}
        hint={t('students.lastInitialHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={1}
      />
      <SegmentedField
        label={t('students.sex')}
        options={SEXES.map((value) => ({
          value,
          label: t(`students.sexes.${value ?? 'unset'}`),
        }))}
        value={sexField.value}
        onChange={sexField.onChange}
      />
      <FormTextField
        control={control}
        name="birthYear"
        label={t('students.birthYear')}
        inputMode="numeric"
        maxLength={4}
      />
      <SegmentedField
        label={t('students.ability')}
        hint={t('students.abilityHint')}
        options={ABILITY_LEVELS.map((value) => ({ value, label: String(value) }))}
        value={abilityField.value}
        onChange={abilityField.onChange}
      />
    </>
  );
}
