import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listEngagementOptions } from '@/components/feedback';
import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { spacing } from '@/theme';

interface EngagementCountsProps {
  /** One entry for each present student; undefined when the student has no level yet. */
  levels: readonly (number | undefined)[];
}

/** The number of students at each level, which is also the legend of the rows' numbers. */
export function EngagementCounts({ levels }: EngagementCountsProps): ReactElement {
  const locale = useLocale();
  return (
    <Card style={styles.card}>
      {listEngagementOptions(locale).map(({ level, label, color }) => {
        const count = levels.filter((value) => value === level).length;
        return (
          <Column key={level} accessible gap="xs" style={styles.cell}>
            <Row justify="space-between" gap="xs">
              <Text variant="label" color={color} style={styles.label}>
                {`${level} · ${label}`}
              </Text>
              <Text variant="value">{count}</Text>
            </Row>
            <ProgressBar fraction={count / Math.max(1, levels.length)} color={color} />
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  cell: { flexBasis: '40%', flexGrow: 1 },
  label: { flexShrink: 1 },
});
