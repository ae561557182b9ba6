import type { ClassRow, ExemptionRow, ResultRow, StudentRow } from '@chalkline/api';
import { filterResults, formatStudentName, sortByCreation } from '@chalkline/domain';
import {
  preventWrapping,
  type Report,
  type ReportBlock,
  type ReportSection,
} from '@chalkline/reports';
import { selectChildRows, selectInstanceResults } from '@chalkline/sync';
import type { Locale } from '@/locales';
import type { RootState } from '@/store';
import { RESULT_DEFINITIONS, TOOLS } from '@/tools/registry';
import { buildRecordMetrics, describeExemptions } from './recordFormat';

interface RecordSource {
  student: StudentRow;
  classRow: ClassRow;
  state: RootState;
  locale: Locale;
}

function buildMasChart(results: readonly ResultRow[], { t, formatDate }: Locale): ReportBlock[] {
  const points = filterResults(results, 'mas').map((result) => ({
    label: formatDate(result.createdAt, 'medium'),
    value: result.payload.masKmh,
  }));
  if (points.length < 2) return [];
  const title = `${t('records.masProgress')} (${t('common.speedUnit')})`;
  return [{ type: 'lineChart', title, points, fractionDigits: 1 }];
}

/** One table for all tools. Its header, which repeats on every page, names the student. */
function buildResultTable(
  results: readonly ResultRow[],
  { student, state, locale }: RecordSource,
): ReportBlock[] {
  const { t } = locale;
  const rows = RESULT_DEFINITIONS.flatMap((definition) =>
    filterResults(results, definition.tool).map((result, index) => {
      const instanceResults = selectInstanceResults(state, result.toolInstanceId ?? '');
      const { title, detail, value } = definition.describe(result, locale, instanceResults);
      return [
        index === 0 ? definition.getName(locale) : null,
        preventWrapping(locale.formatDate(result.createdAt, 'medium')),
        detail ? `${title} · ${detail}` : title,
        preventWrapping(value),
      ];
    }),
  );
  if (rows.length === 0) return [{ type: 'paragraph', text: t('records.noResultsTitle') }];
  const columns = [
    { label: t('records.report.tool') },
    { label: t('records.report.date') },
    { label: t('records.report.result', { name: formatStudentName(student) }) },
    { label: t('records.report.value'), align: 'right' as const },
  ];
  return [
    { type: 'heading', text: t('records.results') },
    { type: 'table', columns, rows },
  ];
}

function buildExemptionTable(exemptions: readonly ExemptionRow[], locale: Locale): ReportBlock[] {
  if (exemptions.length === 0) return [];
  const { t } = locale;
  return [
    { type: 'heading', text: t('records.exemptions') },
    {
      type: 'table',
      columns: [
        { label: t('records.report.dates') },
        { label: t('records.report.status') },
        { label: t('records.report.reason') },
      ],
      rows: describeExemptions(exemptions, locale).map(({ dates, status, reason }) => [
        dates,
        status,
        reason,
      ]),
    },
  ];
}

/** The pages of one student. They are handed to families, so they omit the ability level. */
export function buildRecordSection(source: RecordSource): ReportSection {
  const { student, classRow, state, locale } = source;
  const studentId = student.id;
  const results = sortByCreation(selectChildRows(state, 'result', studentId));
  const swimSteps = selectChildRows(state, 'swimStep', studentId);
  return {
    title: formatStudentName(student),
    subtitle: [locale.t('records.title'), classRow.name, classRow.schoolYear].join(' · '),
    blocks: [
      { type: 'metrics', items: buildRecordMetrics(results, swimSteps, locale) },
      ...buildMasChart(results, locale),
      ...TOOLS.flatMap((tool) => tool.buildStudentBlocks?.({ studentId, state, locale }) ?? []),
      ...buildResultTable(results, source),
      ...buildExemptionTable(selectChildRows(state, 'exemption', studentId), locale),
    ],
  };
}

export function buildRecordReport(source: RecordSource): Report {
  const section = buildRecordSection(source);
  return {
    title: formatStudentName(source.student),
    subtitle: section.subtitle,
    language: source.locale.language,
    sections: [section],
  };
}
