import { getCount, sumCounts, type CounterValue } from '@chalkline/domain';
import type { ReportCell } from '@chalkline/reports';
import type { ExportableReport } from '@/hooks/useReportExport';
import { buildTableReport, indexResultsByStudent } from '../shared';
import { buildRosterTable } from '../shared/marking';
import type { InstanceOf, ReportSource } from '../types';

/** The printed table ends with the class's totals; the CSV table omits them, so that it can be sorted. */
export function buildCounterReport(source: ReportSource<InstanceOf<'counter'>>): ExportableReport {
  const { counters } = source.instance.settings;
  const { t } = source.locale;
  const resultByStudentId = indexResultsByStudent(source.results, 'counter');
  const buildCells = (counts: readonly CounterValue[] | undefined): ReportCell[] => [
    ...counters.map(({ id }) => (counts ? getCount(counts, id) : null)),
    counts ? sumCounts(counts) : null,
  ];
  const table = buildRosterTable(
    source,
    [...counters, { label: t('marking.total') }].map(({ label }) => ({ label, align: 'center' })),
    (studentId) => buildCells(resultByStudentId.get(studentId)?.payload.counts),
  );
  const classCounts = [...resultByStudentId.values()].flatMap(({ payload }) => payload.counts);
  const rows = [...table.rows, [t('counter.classTotal'), ...buildCells(classCounts)]];
  return { ...buildTableReport(source, t('counter.title'), { ...table, rows }), csvTable: table };
}
