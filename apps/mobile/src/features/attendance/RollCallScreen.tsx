import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ArchivedClassScreen } from '@/components/ArchivedClassScreen';
import { NotFoundScreen } from '@/components/ErrorScreens';
import { StudentGrid, StudentTile } from '@/components/studentGrid';
import { Column, Text } from '@/components/ui';
import { UndoDoneFooter } from '@/components/UndoDoneFooter';
import { RosterScreen } from '@/features/students/RosterScreen';
import { useToday } from '@/hooks/useClockValue';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useLocale } from '@/hooks/useLocale';
import { useRecorder } from '@/hooks/useRecorder';
import { useRoster, type RosterEntry } from '@/hooks/useRoster';
import { useRow } from '@/hooks/useRows';
import { useVisitScopeId } from '@/hooks/useVisitScopeId';
import { formatAttendanceCounts } from './attendanceFormat';
import { useExemptionChanges } from './useExemptionChanges';

/** Marks the absent on the date of the route's `sessionId`, or today without one. */
export function RollCallScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>();
  const session = useRow('session', sessionId);
  const today = useToday();
  const classRow = useCurrentClass();
  const { t } = useLocale();
  if (sessionId && session?.classId !== classRow.id) return <NotFoundScreen />;
  if (classRow.archivedAt)
    return <ArchivedClassScreen classRow={classRow} title={t('attendance.rollCall.title')} />;
  return <RollCall date={session?.date ?? today} />;
}

function RollCall({ date }: { date: string }): ReactElement {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const classRow = useCurrentClass();
  const roster = useRoster(classRow.id, date);
  const scopeId = useVisitScopeId();
  const record = useRecorder(scopeId);
  const { buildAddition, buildRemoval } = useExemptionChanges();

  const toggleAbsence = ({ student, name, status }: RosterEntry): void =>
    record(
      name,
      status === 'absent'
        ? buildRemoval(student.id, 'absent', { fromDate: date, toDate: date })
        : buildAddition(student.id, 'absent', date),
    );

  return (
    <RosterScreen
      title={t('attendance.rollCall.title')}
      overline={`${classRow.name} · ${formatDate(date, 'weekday')}`}
      isWide
      isScrollable={false}
      footer={<UndoDoneFooter scopeId={scopeId} />}
    >
      <Column gap="none">
        <Text variant="value" aria-live="polite">
          {formatAttendanceCounts(roster, locale)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('attendance.rollCall.hint')}
        </Text>
      </Column>
      <StudentGrid>
        {roster.map((entry) => (
          <StudentTile
            key={entry.student.id}
            name={entry.name}
            // An absent student's tile stays enabled, so that a second tap clears the absence.
            {...(entry.status === 'absent'
              ? { tone: 'danger', icon: 'close', caption: t('common.attendance.absent') }
              : { status: entry.status })}
            onPress={() => toggleAbsence(entry)}
          />
        ))}
      </StudentGrid>
    </RosterScreen>
  );
}
