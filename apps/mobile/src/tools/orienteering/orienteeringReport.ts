import { rankOrienteering, resolveCourses } from '@chalkline/domain';
import type { ReportBlock, ReportTable } from '@chalkline/reports';
import { selectChildRows } from '@chalkline/sync';
import type { ExportableReport } from '@/hooks/useReportExport';
import { buildTableReport } from '../shared';
import type { InstanceOf, ReportSource } from '../types';
import { filterInstanceControls } from './eventSetup';
import { formatCourseCodes, formatCourseNames, listRemarks } from './orienteeringFormat';
import { listStartedParticipants } from './participants';

type OrienteeringSource = ReportSource<InstanceOf<'orienteering'>>;

/** One row for each student. A spreadsheet gets seconds, since it reads m:ss as hours. */
function buildRankingTable(source: OrienteeringSource, target: 'print' | 'csv'): ReportTable {
  const { locale } = source;
  const { t } = locale;
  const { settings } = source.instance;
  const hasTeams = Boolean(settings.teamIds);
  const hasPoints = settings.mode === 'relayScore';
  const ranking = rankOrienteering(listStartedParticipants(source.results, source.roster));
  return {
    type: 'table',
    columns: [
      { label: t('common.rankColumn'), align: 'center' },
      ...(hasTeams ? [{ label: t('savedTeams.team') }] : []),
      { label: t('common.student') },
      { label: t('orienteering.courses.title') },
      ...(hasPoints ? [{ label: t('orienteering.controls.points') }] : []),
      { label: t('orienteering.report.found') },
      { label: t('orienteering.controls.title') },
      {
        label: t(target === 'csv' ? 'orienteering.report.timeSeconds' : 'orienteering.report.time'),
        align: 'right',
      },
      { label: t('orienteering.report.remarks') },
    ],
    rows: ranking.flatMap(({ item: { name, memberNames, payload, summary }, rank }) => {
      const time = target === 'csv' ? summary.durationS : locale.formatDuration(summary.durationS);
      const remarks = [
        ...(summary.isFinished ? [] : [t('orienteering.notFinished')]),
        ...listRemarks(summary, locale),
      ];
      return memberNames.map((memberName) => [
        rank,
        ...(hasTeams ? [name] : []),
        memberName,
        formatCourseNames(payload),
        ...(hasPoints ? [summary.points] : []),
        summary.foundCount,
        summary.controlCount,
        summary.isFinished ? time : null,
        remarks.join(' · '),
      ]);
    }),
  };
}

function buildCourseBlocks({ instance, state, locale }: OrienteeringSource): ReportBlock[] {
  const { t } = locale;
  const rows = selectChildRows(state, 'orienteeringControl', instance.sessionId);
  const courses = resolveCourses(
    instance.settings.courses,
    filterInstanceControls(rows, instance.id),
  );
  return courses.map((course) => ({
    type: 'paragraph',
    text: t('orienteering.labelledCodes', {
      label: t('orienteering.course', { name: course.name }),
      codes: formatCourseCodes(course, instance.settings.mode),
    }),
  }));
}

export function buildOrienteeringReport(source: OrienteeringSource): ExportableReport {
  const { t } = source.locale;
  const title = `${t('orienteering.name')} · ${t(`orienteering.modes.${source.instance.settings.mode}`)}`;
  return {
    ...buildTableReport(
      source,
      title,
      buildRankingTable(source, 'print'),
      buildCourseBlocks(source),
    ),
    csvTable: buildRankingTable(source, 'csv'),
  };
}
