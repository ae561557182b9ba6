import type { ClassRow } from '@chalkline/api';
import {
  compareNames,
  getSchoolYear,
  listAdjacentSchoolYears,
  planStudentCopies,
  sortStudents,
  toggleMember,
} from '@chalkline/domain';
import { selectRootRows } from '@chalkline/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useSheets } from '@/components/sheets';
import {
  Banner,
  Button,
  ChipGroup,
  EmptyState,
  Field,
  ListCard,
  navigateBack,
  Screen,
  SectionHeader,
} from '@/components/ui';
import { ClassValuesSheet } from '@/features/classes/ClassValuesSheet';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClockValue';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { selectClassMembers } from './copyChanges';
import { CopyStudentRow } from './CopyStudentRow';
import { useCopyStudents } from './useCopyStudents';

/** A class of this year is copied for the next year, and an older one for this year. */
function getDefaultSchoolYear(sourceClass: ClassRow, today: string): string {
  const currentYear = getSchoolYear(today);
  if (sourceClass.schoolYear < currentYear) return currentYear;
  return listAdjacentSchoolYears(today).at(-1) ?? currentYear;
}

function listTargets(classes: readonly ClassRow[], sourceClass: ClassRow): ClassRow[] {
  return classes
    .filter(({ id, archivedAt }) => id !== sourceClass.id && !archivedAt)
    .sort(
      (left, right) =>
        compareNames(right.schoolYear, left.schoolYear) || compareNames(left.name, right.name),
    );
}

/** Copies the class's students or, with the route's `studentId`, that student alone. */
export function ClassCopyScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId?: string }>();
  const { t } = useLocale();
  const sheets = useSheets();
  const today = useToday();
  const sourceClass = useCurrentClass();
  const classStudents = useChildRows('student', sourceClass.id);
  const classes = useAppSelector((state) => selectRootRows(state, 'class'));
  const [targetId, setTargetId] = useState<string | null>(null);
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const [isCopying, setIsCopying] = useState(false);
  const members = useAppSelector(
    (state) => (targetId ? selectClassMembers(state, targetId) : null),
    shallowEqual,
  );

  const targets = listTargets(classes, sourceClass);
  const target = targets.find(({ id }) => id === targetId);
  const students = sortStudents(classStudents.filter(({ id }) => !studentId || id === studentId));
  const selectedIds = new Set(students.map(({ id }) => id).filter((id) => !excludedIds.has(id)));
  const plans = members ? planStudentCopies(students, members) : [];
  const { copyToClass, copyToNewClass } = useCopyStudents(sourceClass, selectedIds);

  const finishCopy = async (copying: Promise<boolean>): Promise<void> => {
    setIsCopying(true);
    const isCopied = await copying;
    setIsCopying(false);
    if (!isCopied) return;
    if (studentId) navigateBack();
    else router.dismissTo('/');
  };
  const openNewClassSheet = (): void =>
    sheets.open(
      <ClassValuesSheet
        defaultValues={{
          name: '',
          level: '',
          schoolYear: getDefaultSchoolYear(sourceClass, today),
        }}
        submitLabel={t('classCopy.createAndCopy')}
        onSubmit={(values) => void finishCopy(copyToNewClass(values))}
      />,
    );

  const header = { title: t('classCopy.title'), overline: sourceClass.name };
  if (students.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="content-copy"
          title={t('classCopy.emptyTitle')}
          message={t('classCopy.emptyMessage')}
        >
          <Button label={t('common.back')} variant="secondary" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }

  const isEveryoneSelected = selectedIds.size === students.length;
  return (
    <Screen
      {...header}
      footer={
        <Button
          fill
          icon="content-copy"
          label={t('classCopy.submit', { count: selectedIds.size })}
          disabled={selectedIds.size === 0}
          isLoading={isCopying}
          onPress={() => (target ? void finishCopy(copyToClass(target)) : openNewClassSheet())}
        />
      }
    >
      <Banner
        tone="info"
        icon="information-outline"
        message={t('classCopy.explanation', { name: sourceClass.name })}
      />
      <Field label={t('classCopy.target')}>
        <ChipGroup
          label={t('classCopy.target')}
          options={[
            { value: null, label: t('classCopy.newClass') },
            ...targets.map(({ id, name, schoolYear }) => ({
              value: id,
              label: schoolYear === getSchoolYear(today) ? name : `${name} · ${schoolYear}`,
            })),
          ]}
          value={target?.id ?? null}
          onChange={setTargetId}
        />
      </Field>
      {students.length > 1 && (
        <SectionHeader
          title={t('common.students')}
          subtitle={t('classCopy.selectedCount', {
            selected: selectedIds.size,
            total: students.length,
          })}
          action={
            <Button
              variant="link"
              label={t(isEveryoneSelected ? 'tools.selectNone' : 'tools.selectAll')}
              onPress={() => setExcludedIds(isEveryoneSelected ? selectedIds : new Set())}
            />
          }
        />
      )}
      <ListCard>
        {students.map((student, index) => (
          <CopyStudentRow
            key={student.id}
            student={student}
            copiedToName={plans[index]?.isCopied ? target?.name : undefined}
            isSelected={selectedIds.has(student.id)}
            onToggle={() => setExcludedIds(toggleMember(excludedIds, student.id))}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
