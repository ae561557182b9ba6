import { calculateAccuracy, IMPACT_ZONES, type Impact } from '@chalkline/domain';
import type { ReportTable } from '@chalkline/reports';
import type { ExportableReport } from '@/hooks/useReportExport';
import { buildTableReport, indexResultsByStudent } from '../shared';
import { buildRosterTable } from '../shared/marking';
import type { InstanceOf, ReportSource } from '../types';
import { formatAccuracy, getImpactsTitle } from './impactFormat';

type ImpactsSource = ReportSource<InstanceOf<'impacts'>>;
type GetImpacts = (studentId: string) => readonly Impact[];

/** The three zones, then the whole court. */
const SCOPES = [...IMPACT_ZONES, undefined];

function getScopeLabels({ locale: { t } }: ImpactsSource): string[] {
  return SCOPES.map((zone) => (zone ? t(`impacts.zones.${zone}`) : t('marking.total')));
}

/** One cell for each scope, such as "75% (3/4)". */
function buildPrintedTable(source: ImpactsSource, getImpacts: GetImpacts): ReportTable {
  const columns = getScopeLabels(source).map((label) => ({ label, align: 'center' as const }));
  return buildRosterTable(source, columns, (studentId) =>
    SCOPES.map((zone) => {
      const accuracy = calculateAccuracy(getImpacts(studentId), zone);
      const counts =
        accuracy.shotCount > 0 ? `\u00A0(${accuracy.inCount}/${accuracy.shotCount})` : '';
      return formatAccuracy(accuracy, source.locale) + counts;
    }),
  );
}

/** Three numeric cells for each scope. */
function buildCsvTable(source: ImpactsSource, getImpacts: GetImpacts): ReportTable {
  const columns = getScopeLabels(source).flatMap((zone) =>
    (['in', 'out', 'percent'] as const).map((key) => ({
      label: source.locale.t(`impacts.columns.${key}`, { zone }),
    })),
  );
  return buildRosterTable(source, columns, (studentId) =>
    SCOPES.flatMap((zone) => {
      const { inCount, shotCount, percent } = calculateAccuracy(getImpacts(studentId), zone);
      return [inCount, shotCount - inCount, percent];
    }),
  );
}

export function buildImpactsReport(source: ImpactsSource): ExportableReport {
  const resultByStudentId = indexResultsByStudent(source.results, 'impact');
  const getImpacts: GetImpacts = (studentId) =>
    resultByStudentId.get(studentId)?.payload.impacts ?? [];
  const title = getImpactsTitle(source.instance.settings, source.locale);
  return {
    ...buildTableReport(source, title, buildPrintedTable(source, getImpacts)),
    csvTable: buildCsvTable(source, getImpacts),
  };
}
