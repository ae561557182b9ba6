import type { ReportCell, ReportColumn, ReportTable } from '@chalkline/reports';
import type { ReportSource } from '../../types';

/** Builds a table with one row per student, and an attendance column if anyone is not present. */
export function buildRosterTable(
  { roster, locale: { t } }: Pick<ReportSource, 'roster' | 'locale'>,
  columns: ReportColumn[],
  getCells: (studentId: string) => ReportCell[],
): ReportTable {
  const hasAttendanceColumn = roster.some(({ status }) => status !== 'present');
  return {
    type: 'table',
    columns: [
      { label: t('common.student') },
      ...columns,
      ...(hasAttendanceColumn ? [{ label: t('marking.attendanceColumn') }] : []),
    ],
    rows: roster.map(({ student, name, status }) => {
      const attendance = status === 'present' ? null : t(`common.attendance.${status}`);
      return [name, ...getCells(student.id), ...(hasAttendanceColumn ? [attendance] : [])];
    }),
  };
}
