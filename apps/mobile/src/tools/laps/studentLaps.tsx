import type { ResultRow } from '@chalkline/api';
import { filterResults, sortByCreation, type ResultOf } from '@chalkline/domain';
import type { ReportBlock } from '@chalkline/reports';
import { selectChildRows } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { Column, SectionHeader } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import type { Locale } from '@/locales';
import type { RootState } from '@/store';
import { buildLapChart } from './lapChart';
import { formatPace } from './lapFormat';
import { LapOverview } from './LapOverview';

/** Returns the student's runs that have a lap, newest first. */
function listLapResults(results: readonly ResultRow[]): ResultOf<'lap'>[] {
  return sortByCreation(filterResults(results, 'lap'))
    .filter((result) => result.payload.lapTimesS.length > 0)
    .reverse();
}

/** One chart for each of the student's runs. */
export function buildStudentLapBlocks(source: {
  studentId: string;
  state: RootState;
  locale: Locale;
}): ReportBlock[] {
  const { locale } = source;
  const results = listLapResults(selectChildRows(source.state, 'result', source.studentId));
  const charts = results.map(({ payload, createdAt }): ReportBlock => {
    const { title, points, markers, fractionDigits } = buildLapChart(payload, locale);
    return {
      type: 'lineChart',
      title: [locale.formatDate(createdAt, 'medium'), formatPace(payload, locale), title].join(
        ' · ',
      ),
      points,
      referenceLines: markers,
      fractionDigits,
    };
  });
  return charts.length > 0
    ? [{ type: 'heading', text: locale.t('laps.results.lapsHeading') }, ...charts]
    : [];
}

/** The student's latest run. */
export function StudentLapsSection({ studentId }: { studentId: string }): ReactElement | null {
  const locale = useLocale();
  const [result] = listLapResults(useChildRows('result', studentId));
  if (!result) return null;
  return (
    <Column>
      <SectionHeader
        title={locale.t('laps.results.latestRun')}
        subtitle={`${locale.formatDate(result.createdAt, 'medium')} · ${formatPace(result.payload, locale)}`}
      />
      <LapOverview payload={result.payload} />
    </Column>
  );
}
