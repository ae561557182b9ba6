import { getCount, sumCounts, type CounterDefinition } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { MetricCard } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useInstanceResults } from '../shared';
import { ClassTable, ScrollArea } from '../shared/marking';
import type { ToolContext } from '../types';
import { CountCardGrid } from './CountCards';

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
  const getCell = (studentId: string, columnId: string): string | undefined => {
    const counts = resultByStudentId.get(studentId)?.payload.counts;
    if (!counts) return undefined;
    return formatNumber(
      columnId === TOTAL_COLUMN_ID ? sumCounts(counts) : getCount(counts, columnId),
    );
  };
  return (
    <ScrollArea>
      <CountCardGrid>
        {counters.map(({ id, label }) => (
          <MetricCard key={id} label={label} value={formatNumber(getCount(classCounts, id))} />
        ))}
      </CountCardGrid>
      <ClassTable
        roster={context.roster}
        columns={
          counters.length > 1
            ? [...counters, { id: TOTAL_COLUMN_ID, label: t('marking.total') }]
            : counters
        }
        getCell={getCell}
        onSelectStudent={onSelectStudent}
      />
    </ScrollArea>
  );
}
