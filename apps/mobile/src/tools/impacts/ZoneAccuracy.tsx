import { calculateAccuracy, IMPACT_ZONES, type Impact } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { MetricCard, ProgressBar, Row } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { formatAccuracy } from './impactFormat';

export function ZoneAccuracy({ impacts }: { impacts: readonly Impact[] }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Row align="stretch">
      {IMPACT_ZONES.map((zone) => {
        const accuracy = calculateAccuracy(impacts, zone);
        const { inCount, shotCount, percent } = accuracy;
        return (
          <MetricCard
            key={zone}
            label={t(`impacts.zones.${zone}`)}
            value={formatAccuracy(accuracy, locale)}
            caption={
              shotCount > 0 ? t('impacts.inCount', { inCount, shotCount }) : t('impacts.noShot')
            }
          >
            <ProgressBar fraction={(percent ?? 0) / 100} color="success" />
          </MetricCard>
        );
      })}
    </Row>
  );
}
