import { getCount, sumCounts, type CounterDefinition, type CounterValue } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { useInstanceResults } from '../shared';
import { ClassTable } from '../shared/marking';
import type { ToolContext } from '../types';

const TOTAL_COLUMN_ID = 'total';

interface CounterTotalsProps {
  context: ToolContext;
  counters: CounterDefinition[];
  onSelectStudent: (studentId: string) => void;
}

/** The class's total for each counter, then each student's counts and their sum. */
export function CounterTotals({
  context,
  counters,
  onSelectStudent,
}: CounterTotalsProps): ReactElement {
  const { t, formatNumber } = useLocale();
  const resultByStudentId = useInstanceResults(context.instanceId, 'counter');
  const classCounts = [...resultByStudentId.values()].flatMap(({ payload }) => payload.counts);
  const formatCount = (counts: readonly CounterValue[], columnId: string): string =>
    formatNumber(columnId === TOTAL_COLUMN_ID ? sumCounts(counts) : getCount(counts, columnId));
  const totalColumns =
    counters.length > 1 ? [{ id: TOTAL_COLUMN_ID, label: t('marking.total') }] : [];
  return (
    <ClassTable
      roster={context.roster}
      columns={[...counters, ...totalColumns]}
      getCell={(studentId, columnId) => {
        const counts = resultByStudentId.get(studentId)?.payload.counts;
        return counts && formatCount(counts, columnId);
      }}
      getClassTotal={(columnId) => formatCount(classCounts, columnId)}
      onSelectStudent={onSelectStudent}
    />
  );
}
