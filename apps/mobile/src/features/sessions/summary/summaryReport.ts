import { sortByCreation } from '@chalkline/domain';
import type { Report, ReportBlock } from '@chalkline/reports';
import { selectChildRows, selectSessionResults } from '@chalkline/sync';
import { getEngagementOption, listEngagementOptions } from '@/components/feedback';
import { formatAttendanceCounts } from '@/features/attendance/attendanceFormat';
import { buildInstanceReport } from '@/features/toolHost/instanceReport';
import type { ExportableReport } from '@/hooks/useReportExport';
import type { Locale } from '@/locales';
import type { RootState } from '@/store';
import { buildTableReport, formatReportSubtitle, indexResultsByStudent } from '@/tools/shared';
import type { SessionContext, ToolId } from '@/tools/types';
import { getInstanceTitle } from '../sessionFormat';

export function buildSummaryReport(
  context: SessionContext,
  state: RootState,
  locale: Locale,
): ExportableReport {
  const { t } = locale;
  const { session, roster } = context;
  const results = indexResultsByStudent(selectSessionResults(state, session.id), 'summary');
  const entries = roster.map((entry) => ({
    ...entry,
    feedback: entry.status === 'present' ? results.get(entry.student.id)?.payload : undefined,
  }));
  const instanceTitles = sortByCreation(selectChildRows(state, 'toolInstance', session.id)).map(
    (instance) => getInstanceTitle(instance, locale),
  );

  const { csvTable, ...report } = buildTableReport({ ...context, locale }, t('summary.title'), {
    columns: [
      { label: t('common.student') },
      { label: t('summary.level'), align: 'center' },
      { label: t('summary.engagement') },
      { label: t('summary.note') },
    ],
    rows: entries.map(({ name, status, feedback }) => {
      if (status !== 'present') return [name, null, t(`common.attendance.${status}`), null];
      if (!feedback) return [name, null, null, null];
      const { level, label } = getEngagementOption(feedback.level, locale);
      return [name, level, label, feedback.note ?? null];
    }),
  });

  const overviewLines = [formatAttendanceCounts(roster, locale)];
  if (instanceTitles.length > 0)
    overviewLines.push(t('summary.recordedList', { titles: instanceTitles.join(', ') }));
  const overviewBlocks: ReportBlock[] = [
    {
      type: 'metrics',
      items: listEngagementOptions(locale).map(({ level, label }) => ({
        label,
        value: entries.filter(({ feedback }) => feedback?.level === level).length,
      })),
    },
    ...overviewLines.map((text): ReportBlock => ({ type: 'paragraph', text })),
  ];
  const sections = report.sections.map(({ blocks }) => ({
    blocks: [...overviewBlocks, ...blocks],
  }));
  return { ...report, sections, csvTable };
}

/** Joins the reports of the session's instances of `toolId` into one document, each on its own pages. */
export function buildCombinedReport(
  toolId: ToolId,
  title: string,
  context: SessionContext,
  state: RootState,
  locale: Locale,
): Report {
  const reports = sortByCreation(selectChildRows(state, 'toolInstance', context.session.id))
    .filter(({ tool }) => tool === toolId)
    .map((instance) => buildInstanceReport(instance, context, state, locale));
  return {
    title,
    subtitle: formatReportSubtitle({ ...context, locale }),
    language: locale.language,
    orientation: reports.some(({ orientation }) => orientation === 'landscape')
      ? 'landscape'
      : 'portrait',
    sections: reports.flatMap((report) =>
      report.sections.map((section) => ({
        title: report.title,
        subtitle: report.subtitle,
        ...section,
      })),
    ),
  };
}
