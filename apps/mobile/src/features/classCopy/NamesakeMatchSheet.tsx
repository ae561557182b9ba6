import type { ClassRow, StudentRow } from '@chalkline/api';
import { formatStudentName, toggleMember } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { Column, ToggleRow } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { appendClassName } from './copyChanges';

interface NamesakeMatchSheetProps {
  /** The students of `sourceClass` whose name is already in the target class. */
  students: readonly StudentRow[];
  sourceClass: ClassRow;
  targetName: string;
  /** Receives the ids of the students who only share a name. */
  onConfirm: (distinctIds: ReadonlySet<string>) => void;
}

/** Asks which students are the same person as their namesake in the target class. */
export function NamesakeMatchSheet({
  students,
  sourceClass,
  targetName,
  onConfirm,
}: NamesakeMatchSheetProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const [distinctIds, setDistinctIds] = useState<ReadonlySet<string>>(new Set());
  return (
    <FormSheet
      title={t('classCopy.namesakes.title', { name: targetName })}
      message={t('classCopy.namesakes.message')}
      isDirty={false}
      submitLabel={t('classCopy.namesakes.submit')}
      onSubmit={() => {
        onConfirm(distinctIds);
        closeSheet();
      }}
    >
      <Column gap="none">
        {students.map((student) => {
          const name = formatStudentName(student);
          const firstName = appendClassName(student.firstName, sourceClass);
          const isSame = !distinctIds.has(student.id);
          return (
            <ToggleRow
              key={student.id}
              title={name}
              subtitle={
                isSame
                  ? t('classCopy.namesakes.same')
                  : t('classCopy.namesakes.different', {
                      name: formatStudentName({ ...student, firstName }),
                    })
              }
              toggleLabel={t('classCopy.namesakes.toggle', { name })}
              value={isSame}
              onChange={() => setDistinctIds(toggleMember(distinctIds, student.id))}
            />
          );
        })}
      </Column>
    </FormSheet>
  );
}
