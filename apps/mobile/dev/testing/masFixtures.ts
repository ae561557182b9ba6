import { randomUUID } from 'node:crypto';
import { calculateVo2max, toTimestamp } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';

/** Gives each student the MAS at the same index of `masValuesKmh`, if there is one. */
export function buildMasChanges(
  studentIds: readonly string[],
  masValuesKmh: readonly (number | null)[],
): RowChange[] {
  return studentIds.flatMap((studentId, index): RowChange[] => {
    const masKmh = masValuesKmh[index];
    if (!masKmh) return [];
    const row = {
      id: randomUUID(),
      studentId,
      sessionId: null,
      tool: 'mas' as const,
      payload: { protocol: 'manual' as const, masKmh, vo2max: calculateVo2max(masKmh) },
      createdAt: toTimestamp(Date.now()),
    };
    return [{ table: 'result', row }];
  });
}
