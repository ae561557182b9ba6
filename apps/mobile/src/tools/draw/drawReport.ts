import type { ExportableReport } from '@/hooks/useReportExport';
import { buildTableReport, buildTeamsReport } from '../shared';
import type { InstanceOf, ReportSource } from '../types';
import { buildGroupTeams } from './drawSettings';

export function buildDrawReport(source: ReportSource<InstanceOf<'draw'>>): ExportableReport {
  const { instance, roster, locale } = source;
  const { t } = locale;
  const groups = buildGroupTeams(instance, locale);
  if (instance.settings.mode === 'groups' && groups.length > 0)
    return buildTeamsReport(source, t('draw.title'), groups);
  const drawnEntries = (instance.settings.drawnStudentIds ?? []).flatMap((id) =>
    roster.filter((entry) => entry.student.id === id),
  );
  return buildTableReport(source, t('draw.title'), {
    columns: [{ label: t('draw.orderColumn'), align: 'center' }, { label: t('common.student') }],
    rows: drawnEntries.map((entry, index) => [index + 1, entry.name]),
  });
}
