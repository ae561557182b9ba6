import type { ExemptionRow } from '@chalkline/api';

export type AttendanceStatus = 'present' | 'excused' | 'absent';

export interface Attendance {
  status: AttendanceStatus;
  /** The exemption that determines `status`. */
  exemption?: ExemptionRow;
}

export function coversDate(exemption: ExemptionRow, date: string): boolean {
  return exemption.fromDate <= date && date <= exemption.toDate;
}

/** Derives one student's attendance on `date`. An excusal takes precedence over an absence. */
export function getAttendance(exemptions: readonly ExemptionRow[], date: string): Attendance {
  const current = exemptions
    .filter((exemption) => coversDate(exemption, date))
    .sort((left, right) => right.toDate.localeCompare(left.toDate));
  const excusal = current.find((exemption) => exemption.kind !== 'absent');
  if (excusal) return { status: 'excused', exemption: excusal };
  return current[0] ? { status: 'absent', exemption: current[0] } : { status: 'present' };
}

export function countAttendance(
  attendances: readonly Attendance[],
): Record<AttendanceStatus, number> {
  const counts = { present: 0, excused: 0, absent: 0 };
  for (const { status } of attendances) counts[status] += 1;
  return counts;
}
