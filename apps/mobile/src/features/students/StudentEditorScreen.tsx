import type { StudentRow } from '@chalkline/api';
import { formatStudentName, parseDate } from '@chalkline/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ArchivedClassScreen } from '@/components/ArchivedClassScreen';
import { NotFoundScreen } from '@/components/ErrorScreens';
import { useSheets } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { Button, Column, IconButton, navigateBack, Screen } from '@/components/ui';
import { useToday } from '@/hooks/useClockValue';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows, useRow } from '@/hooks/useRows';
import { useRuntime } from '@/hooks/useRuntime';
import { buildDeletions } from '@/state/deletions';
import { StudentFormFields } from './StudentFormFields';
import { buildStudentSchema, toStudentValues, type StudentFields } from './studentSchema';
import { useNamesakeCheck } from './useNamesakeCheck';

/** Edits the route's `studentId`, or adds a student without one. */
export function StudentEditorScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId?: string }>();
  const student = useRow('student', studentId);
  const classRow = useCurrentClass();
  const { t } = useLocale();
  if (studentId && student?.classId !== classRow.id) return <NotFoundScreen />;
  if (classRow.archivedAt)
    return <ArchivedClassScreen classRow={classRow} title={t('common.student')} />;
  return <StudentEditor key={studentId} student={student} />;
}

function StudentEditor({ student }: { student: StudentRow | undefined }): ReactElement {
  const { t } = useLocale();
  const { services, syncEngine } = useRuntime();
  const sheets = useSheets();
  const showToast = useToast();
  const checkNamesake = useNamesakeCheck();
  const classRow = useCurrentClass();
  const students = useChildRows('student', classRow.id);
  const currentYear = parseDate(useToday()).getFullYear();
  const { control, handleSubmit, formState, reset, setFocus } = useForm({
    resolver: zodResolver(buildStudentSchema(t, currentYear)),
    defaultValues: toStudentValues(student),
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = (onSaved: (fields: StudentFields) => void): Promise<void> =>
    handleSubmit((fields) => {
      const saveStudent = (): void => {
        const id = student?.id ?? services.generateId();
        const row = { ...student, ...fields, id, classId: classRow.id };
        syncEngine.writeRows([{ table: 'student', row }]);
        onSaved(fields);
      };
      const isNameUnchanged = student && formatStudentName(student) === formatStudentName(fields);
      if (isNameUnchanged) return saveStudent();
      checkNamesake({
        student: fields,
        classmates: students.filter(({ id }) => id !== student?.id),
        onAccept: saveStudent,
        onRename: () => setFocus('firstName'),
      });
    })();

  const closeEditor = (): void => {
    disableDiscardGuard();
    navigateBack();
  };

  const startNextStudent = (saved: StudentFields): void => {
    showToast(t('students.added', { name: formatStudentName(saved) }));
    // Classmates usually share a birth year. `keepFieldsRef` keeps the inputs focusable.
    reset(toStudentValues({ birthYear: saved.birthYear }), { keepFieldsRef: true });
    setFocus('firstName');
  };

  const deleteStudent = async (row: StudentRow): Promise<void> => {
    const name = formatStudentName(row);
    const isConfirmed = await sheets.confirmDeletion({
      title: t('students.deletion.title', { name }),
      message: t('students.deletion.message'),
    });
    if (!isConfirmed) return;
    disableDiscardGuard();
    router.dismissTo(`/classes/${classRow.id}`);
    syncEngine.writeRows(buildDeletions('student', [row]));
    showToast(t('students.deletion.done', { name }));
  };

  return (
    <Screen
      title={student ? formatStudentName(student) : t('students.newTitle')}
      overline={`${classRow.name} · ${t('common.studentCount', { count: students.length })}`}
      actions={
        student && (
          <IconButton
            icon="trash-can-outline"
            label={t('students.deletion.action')}
            onPress={() => deleteStudent(student)}
          />
        )
      }
      footer={
        <>
          {!student && (
            <Button
              fill
              variant="secondary"
              label={t('students.saveAndAdd')}
              onPress={() => submitForm(startNextStudent)}
            />
          )}
          <Button
            fill
            icon="check"
            label={t('common.save')}
            onPress={() => submitForm(closeEditor)}
          />
        </>
      }
    >
      <Column gap="lg">
        <StudentFormFields
          control={control}
          autoFocus={!student}
          onFirstNameSubmit={() => setFocus('lastInitial')}
        />
      </Column>
    </Screen>
  );
}
