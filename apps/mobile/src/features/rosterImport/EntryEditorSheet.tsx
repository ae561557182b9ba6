import {
  formatStudentName,
  listNameReadings,
  parseDate,
  type ImportedStudent,
  type ImportEntry,
} from '@chalkline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { ChipGroup, Field } from '@/components/ui';
import { StudentFormFields } from '@/features/students/StudentFormFields';
import { buildStudentSchema, toStudentValues } from '@/features/students/studentSchema';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';

interface EntryEditorSheetProps {
  entry: ImportEntry;
  onSave: (student: ImportedStudent) => void;
}

/** Corrects one student of the preview, with every reading of their name one tap away. */
export function EntryEditorSheet({ entry, onSave }: EntryEditorSheetProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const currentYear = parseDate(useToday()).getFullYear();
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(buildStudentSchema(t, currentYear)),
    defaultValues: toStudentValues(entry.student),
  });
  const [firstName, lastInitial] = useWatch({ control, name: ['firstName', 'lastInitial'] });
  const readingByName = new Map(
    listNameReadings(entry.line.sourceName).map((reading) => [formatStudentName(reading), reading]),
  );

  const selectReading = (name: string): void => {
    const reading = readingByName.get(name);
    if (!reading) return;
    setValue('firstName', reading.firstName, { shouldDirty: true, shouldValidate: true });
    setValue('lastInitial', reading.lastInitial, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <FormSheet
      title={t('rosterImport.editor.title')}
      message={t('rosterImport.editor.source', { name: entry.line.sourceName })}
      isDirty={formState.isDirty}
      onSubmit={handleSubmit((student) => {
        closeSheet();
        onSave(student);
      })}
    >
      {readingByName.size > 1 && (
        <Field label={t('rosterImport.editor.readings')}>
          <ChipGroup
            label={t('rosterImport.editor.readings')}
            options={[...readingByName.keys()].map((name) => ({ value: name, label: name }))}
            value={formatStudentName({ firstName, lastInitial })}
            onChange={selectReading}
          />
        </Field>
      )}
      <StudentFormFields
        control={control}
        autoFocus={false}
        onFirstNameSubmit={() => setFocus('lastInitial')}
      />
    </FormSheet>
  );
}
