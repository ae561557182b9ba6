import type { SessionRow, StudentRow } from '@chalkline/api';
import { findExcludedPairs, formatStudentName } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import { useState, type ReactElement } from 'react';
import { Sheet, useCloseSheet } from '@/components/sheets';
import { Button, Chip, IconButton, ListCard, ListRow, Row } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useRoster } from '@/hooks/useRoster';
import { useSyncEngine } from '@/hooks/useRuntime';

function buildExclusionChange(
  student: StudentRow,
  otherId: string,
  isExcluded: boolean,
): RowChange {
  const otherIds = (student.excludedTeammateIds ?? []).filter((id) => id !== otherId);
  const excludedTeammateIds = isExcluded ? [...otherIds, otherId] : otherIds;
  return { table: 'student', row: { ...student, excludedTeammateIds } };
}

/** Edits the pairs to keep apart. They are stored on the students, so they outlast the session. */
export function ExcludedPairsSheet({ session }: { session: SessionRow }): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const syncEngine = useSyncEngine();
  const students = useRoster(session.classId, session.date).map((entry) => entry.student);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const pairs = findExcludedPairs(students);

  const setExcluded = (first: StudentRow, second: StudentRow, isExcluded: boolean): void =>
    syncEngine.writeRows([
      buildExclusionChange(first, second.id, isExcluded),
      buildExclusionChange(second, first.id, isExcluded),
    ]);

  const selectStudent = (student: StudentRow): void => {
    const selectedStudent = students.find(({ id }) => id === selectedId);
    setSelectedId(selectedStudent ? null : student.id);
    if (selectedStudent && selectedStudent !== student) setExcluded(selectedStudent, student, true);
  };

  const renderPair = ([first, second]: [StudentRow, StudentRow]): ReactElement => {
    const pair = t('teams.pair', {
      first: formatStudentName(first),
      second: formatStudentName(second),
    });
    return (
      <ListRow
        key={first.id + second.id}
        title={pair}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            label={t('teams.removePair', { pair })}
            onPress={() => setExcluded(first, second, false)}
          />
        }
      />
    );
  };

  return (
    <Sheet
      title={`${t('teams.keepApart')} · ${t('teams.pairCount', { count: pairs.length })}`}
      message={t('teams.keepApartHint')}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      {pairs.length > 0 && <ListCard>{pairs.map(renderPair)}</ListCard>}
      <Row wrap>
        {students.map((student) => (
          <Chip
            key={student.id}
            label={formatStudentName(student)}
            isSelected={student.id === selectedId}
            onPress={() => selectStudent(student)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
