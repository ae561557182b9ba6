import type { StudentRow } from '@chalkline/api';
import { getAttendance } from '@chalkline/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Sheet, useCloseSheet, useSheets } from '@/components/sheets';
import { Avatar, Button, Column, ListCard, ListRow } from '@/components/ui';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { describeExemptions } from './recordFormat';

function openExemptions(classId: string): void {
  router.push({ pathname: '/classes/[classId]/exemptions', params: { classId } });
}

function ExemptionHistorySheet({ student }: { student: StudentRow }): ReactElement {
  const locale = useLocale();
  const closeSheet = useCloseSheet();
  const exemptions = useChildRows('exemption', student.id);
  return (
    <Sheet
      title={locale.t('records.exemptions')}
      footer={
        <Button
          label={locale.t('records.manageExemptions')}
          variant="secondary"
          onPress={() => {
            closeSheet();
            openExemptions(student.classId);
          }}
        />
      }
    >
      <Column gap="none">
        {describeExemptions(exemptions, locale).map(({ id, dates, status, reason }) => (
          <ListRow key={id} title={dates} subtitle={reason ? `${status} · ${reason}` : status} />
        ))}
      </Column>
    </Sheet>
  );
}

function ExemptionSummaryRow({ student }: { student: StudentRow }): ReactElement {
  const { t, formatDate } = useLocale();
  const sheets = useSheets();
  const exemptions = useChildRows('exemption', student.id);
  const { status, exemption } = getAttendance(exemptions, useToday());
  const absenceCount = exemptions.filter(({ kind }) => kind === 'absent').length;
  const excusalCount = exemptions.length - absenceCount;
  const counts = [
    excusalCount > 0 && t('records.exemptionCount', { count: excusalCount }),
    absenceCount > 0 && t('records.absenceCount', { count: absenceCount }),
  ].filter(Boolean);

  const getTitle = (): string => {
    if (!exemption) return t('records.exemptions');
    if (status === 'absent') return t('attendance.absentToday');
    return t('attendance.excusedUntil', { date: formatDate(exemption.toDate, 'short') });
  };

  return (
    <ListRow
      title={getTitle()}
      subtitle={exemption?.reason || counts.join(' · ') || t('records.noExemptions')}
      leading={<Avatar icon="medical-bag" tone={exemption ? 'warning' : 'neutral'} />}
      hasChevron
      onPress={() =>
        exemptions.length > 0
          ? sheets.open(<ExemptionHistorySheet student={student} />)
          : openExemptions(student.classId)
      }
    />
  );
}

interface StudentDetailsCardProps {
  student: StudentRow;
  onEdit: () => void;
}

export function StudentDetailsCard({ student, onEdit }: StudentDetailsCardProps): ReactElement {
  const { t } = useLocale();
  const details = [
    student.sex && t(`students.sexes.${student.sex}`),
    student.birthYear && t('records.birthYear', { year: student.birthYear }),
  ].filter(Boolean);
  return (
    <ListCard>
      <ListRow
        title={t('records.ability', { level: student.ability })}
        subtitle={details.join(' · ')}
        leading={<Avatar icon="account-edit-outline" />}
        hasChevron
        onPress={onEdit}
      />
      <ExemptionSummaryRow student={student} />
    </ListCard>
  );
}
