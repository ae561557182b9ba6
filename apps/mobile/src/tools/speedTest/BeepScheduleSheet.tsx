import { buildStages, type ProgressiveProtocol } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '@/components/sheets';
import { Column, Divider, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { spacing } from '@/theme';
import { formatSpeed } from '../shared';

const COLUMNS = ['stage', 'start', 'speed', 'interval'] as const;

export function BeepScheduleSheet({ protocol }: { protocol: ProgressiveProtocol }): ReactElement {
  const locale = useLocale();
  const { t, formatDuration, formatNumber } = locale;
  return (
    <Sheet title={t('speedTest.schedule')} message={t('speedTest.scheduleHint')}>
      <Column gap="none">
        <Row style={styles.row}>
          {COLUMNS.map((column, index) => (
            <Text
              key={column}
              variant="label"
              color="textSecondary"
              style={index === 0 ? styles.firstCell : styles.cell}
            >
              {t(`speedTest.scheduleColumns.${column}`)}
            </Text>
          ))}
        </Row>
        {buildStages(protocol).map((stage) => (
          <Column key={stage.number} gap="none" accessible>
            <Divider />
            <Row style={styles.row}>
              <Text style={styles.firstCell}>{stage.number}</Text>
              <Text style={styles.cell}>{formatDuration(stage.startS)}</Text>
              <Text variant="strong" style={styles.cell}>
                {formatSpeed(stage.speedKmh, locale)}
              </Text>
              <Text style={styles.cell}>
                {t('common.seconds', { value: formatNumber(stage.beepIntervalS, 2) })}
              </Text>
            </Row>
          </Column>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  firstCell: { flex: 3 },
  cell: { flex: 5, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
