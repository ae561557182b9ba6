import type { ExemptionRow } from '@chalkline/api';
import { coversDate, subtractDateRange, type DateRange } from '@chalkline/domain';
import { selectChildRows, type RowChange } from '@chalkline/sync';
import { useRuntime } from '@/hooks/useRuntime';
import { buildDeletions } from '@/state/deletions';

type ExemptionKind = NonNullable<ExemptionRow['kind']>;

interface ExemptionChanges {
  /** Creates a one-day exemption. */
  buildAddition: (studentId: string, kind: ExemptionKind, date: string) => RowChange[];
  /** Takes `removed` out of each exemption of `kind` that covers its first day. Other days stay. */
  buildRemoval: (studentId: string, kind: ExemptionKind, removed: DateRange) => RowChange[];
}

export function useExemptionChanges(): ExemptionChanges {
  const { services, store } = useRuntime();

  const buildRemainder = (exemption: ExemptionRow, removed: DateRange): RowChange[] => {
    const ranges = subtractDateRange(exemption, removed);
    if (ranges.length === 0) return buildDeletions('exemption', [exemption]);
    return ranges.map((range, index) => ({
      table: 'exemption',
      row: { ...exemption, ...range, id: index === 0 ? exemption.id : services.generateId() },
    }));
  };

  return {
    buildAddition: (studentId, kind, date) => [
      {
        table: 'exemption',
        row: { id: services.generateId(), studentId, kind, fromDate: date, toDate: date },
      },
    ],
    buildRemoval: (studentId, kind, removed) =>
      selectChildRows(store.getState(), 'exemption', studentId)
        .filter((row) => (row.kind ?? 'excused') === kind && coversDate(row, removed.fromDate))
        .flatMap((row) => buildRemainder(row, removed)),
  };
}
