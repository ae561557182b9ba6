import { countAttendance, type Attendance, type DateRange } from '@chalkline/domain';
import type { Locale } from '@/locales';

/** "28 present · 2 excused" */
export function formatAttendanceCounts(attendances: readonly Attendance[], { t }: Locale): string {
  const counts = countAttendance(attendances);
  return (['present', 'excused', 'absent'] as const)
    .filter((status) => status === 'present' || counts[status] > 0)
    .map((status) => t(`attendance.counts.${status}`, { count: counts[status] }))
    .join(' · ');
}

/** Returns undefined for a present student. The text never includes the exemption's reason. */
export function formatTodayStatus(
  { status, exemption }: Attendance,
  today: string,
  { t, formatDate }: Locale,
): string | undefined {
  if (status === 'present') return undefined;
  if (status === 'absent') return t('attendance.absentToday');
  return exemption && exemption.toDate > today
    ? t('attendance.excusedUntil', { date: formatDate(exemption.toDate, 'short') })
    : t('attendance.excusedToday');
}

export function formatDateRange(
  { fromDate, toDate }: DateRange,
  { t, formatDate }: Locale,
): string {
  const to = formatDate(toDate, 'short');
  return fromDate === toDate
    ? to
    : t('attendance.exemptions.range', { from: formatDate(fromDate, 'short'), to });
}
