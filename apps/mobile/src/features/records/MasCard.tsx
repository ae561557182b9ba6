import { sortByCreation, type ResultOf } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { LineChart } from '@/components/LineChart';
import { Badge, Card, Column, IconButton, ListCard, ListRow, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

function TrendBadge({ changeKmh }: { changeKmh: number }): ReactElement {
  const { t, formatSigned } = useLocale();
  const roundedKmh = Math.round(changeKmh * 10) / 10;
  const label = `${formatSigned(roundedKmh, 1)} ${t('common.speedUnit')}`;
  if (roundedKmh > 0) return <Badge label={label} tone="success" icon="trending-up" />;
  return <Badge label={label} icon={roundedKmh < 0 ? 'trending-down' : 'trending-neutral'} />;
}

interface MasCardProps {
  results: readonly ResultOf<'mas'>[];
  onEnterMas: () => void;
}

/** Charts a student's MAS, from the second Result on. */
export function MasCard({ results, onEnterMas }: MasCardProps): ReactElement {
  const { t, formatDate, formatNumber } = useLocale();
  const history = sortByCreation(results);
  const first = history[0];
  const latest = history.at(-1);
  const enterButton = <IconButton icon="plus" label={t('records.enterMas')} onPress={onEnterMas} />;

  if (!first || !latest || first === latest) {
    return (
      <ListCard>
        <ListRow
          title={t(latest ? 'records.masProgress' : 'records.noMasTitle')}
          subtitle={
            latest
              ? t('records.oneMasMessage', { date: formatDate(latest.createdAt, 'medium') })
              : t('records.noMasMessage')
          }
          trailing={enterButton}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <Row>
        <Column fill>
          <Text role="heading" variant="heading">
            {t('records.masProgress')}
          </Text>
        </Column>
        <TrendBadge changeKmh={latest.payload.masKmh - first.payload.masKmh} />
        {enterButton}
      </Row>
      <LineChart
        label={t('records.masProgress')}
        points={history.map(({ createdAt, payload }) => ({
          label: formatDate(createdAt, 'short'),
          value: payload.masKmh,
          valueText: formatNumber(payload.masKmh, 1),
        }))}
      />
    </Card>
  );
}
