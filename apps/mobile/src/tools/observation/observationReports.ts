import {
  calculateObservationScore,
  getMarkValue,
  usesStars,
  type ObservationSettings,
} from '@chalkline/domain';
import type { Report, ReportCell, ReportColumn, ReportTable } from '@chalkline/reports';
import type { ExportableReport } from '@/hooks/useReportExport';
import { filterPresent } from '@/hooks/useRoster';
import { buildTableReport, formatReportSubtitle, indexResultsByStudent } from '../shared';
import { buildRosterTable } from '../shared/marking';
import type { InstanceOf, ReportSource } from '../types';
import { formatMark, getObservationTitle } from './observationFormat';

const MAX_PORTRAIT_CRITERION_COUNT = 6;

function getOrientation({ criteria }: ObservationSettings): Report['orientation'] {
  return criteria.length > MAX_PORTRAIT_CRITERION_COUNT ? 'landscape' : 'portrait';
}

function buildCriterionColumns({ criteria }: ObservationSettings): ReportColumn[] {
  return criteria.map(({ label }) => ({ label, align: 'center' }));
}

/** The filled sheet. The printed table draws stars, and the CSV table has numbers. */
export function buildObservationReport(
  source: ReportSource<InstanceOf<'observation'>>,
): ExportableReport {
  const { settings } = source.instance;
  const { t } = source.locale;
  const hasStars = usesStars(settings.mode);
  const resultByStudentId = indexResultsByStudent(source.results, 'observation');
  const scoreColumn: ReportColumn = hasStars
    ? { label: t('observation.average'), align: 'center', fractionDigits: 1 }
    : { label: t('marking.total'), align: 'center' };

  const buildTable = (formatValue: (value: number) => ReportCell): ReportTable =>
    buildRosterTable(source, [...buildCriterionColumns(settings), scoreColumn], (studentId) => {
      const payload = resultByStudentId.get(studentId)?.payload;
      const cells = settings.criteria.map(({ id }) => {
        const value = getMarkValue(payload?.marks ?? [], id);
        return value === null ? null : formatValue(value);
      });
      return [...cells, payload ? calculateObservationScore(payload) : null];
    });

  const printedTable = buildTable((value) => (hasStars ? formatMark(value, settings.mode) : value));
  return {
    ...buildTableReport(source, getObservationTitle(settings, source.locale), printedTable),
    orientation: getOrientation(settings),
    csvTable: buildTable((value) => value),
  };
}

/** A sheet that student observers fill in by hand. It lists the present students and no mark. */
export function buildBlankSheet(
  source: Pick<ReportSource, 'classRow' | 'session' | 'roster' | 'locale'>,
  settings: ObservationSettings,
): Report {
  const { t, language } = source.locale;
  const hasStars = usesStars(settings.mode);
  const table = buildRosterTable(
    { ...source, roster: filterPresent(source.roster) },
    buildCriterionColumns(settings),
    () => settings.criteria.map(() => null),
  );
  return {
    title: getObservationTitle(settings, source.locale),
    subtitle: formatReportSubtitle(source),
    language,
    orientation: getOrientation(settings),
    sections: [
      {
        blocks: [
          { type: 'fields', labels: [t('observation.observer')] },
          {
            type: 'paragraph',
            text: t(`observation.blankInstructions.${hasStars ? 'star' : 'multi'}`),
          },
          { ...table, rowHeight: 'tall' },
        ],
      },
    ],
  };
}
