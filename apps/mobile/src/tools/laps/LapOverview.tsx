import { summarizeLaps, type LapPayload } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { LineChart } from '@/components/LineChart';
import { Card, Column, MetricCard, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { formatDistance } from '../shared';
import { buildLapChart } from './lapChart';
import { formatIntensity, formatLapTime, getLapTone } from './lapFormat';

/** One student's run: its totals and the chart of its laps. Renders nothing before the first lap. */
export function LapOverview({ payload }: { payload: LapPayload }): ReactElement | null {
  const locale = useLocale();
  const { t } = locale;
  const { laps, meanLap, totalS, distanceM, onTargetCount } = summarizeLaps(payload);
  if (!meanLap) return null;
  const chart = buildLapChart(payload, locale);
  return (
    <Column gap="sm">
      <Row align="stretch">
        <MetricCard
          label={t('laps.results.total')}
          value={formatLapTime(totalS, payload, locale)}
          caption={formatDistance(distanceM, locale)}
        />
        <MetricCard
          label={t('laps.results.meanLap')}
          value={formatLapTime(meanLap.timeS, payload, locale)}
          caption={formatIntensity(meanLap, locale)}
          color={getLapTone(meanLap)}
        />
        {meanLap.comparison && (
          <MetricCard
            label={t('laps.results.onTarget')}
            value={`${onTargetCount}/${laps.length}`}
            caption={t('laps.run.target', {
              time: formatLapTime(meanLap.comparison.targetS, payload, locale),
            })}
          />
        )}
      </Row>
      <Card>
        <Text variant="label" color="textSecondary">
          {chart.title}
        </Text>
        <LineChart label={chart.title} points={chart.points} referenceLines={chart.markers} />
      </Card>
    </Column>
  );
}
