import { MAX_COUNTER_VALUE } from '@chalkline/domain';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Column, IconButton, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { sizes, spacing } from '@/theme';

const CELL_PADDING = 3;
const LARGE_BUTTON_SIZE = 60;

/** Lays cards out in two columns on a phone, and in four on a tablet. */
export function CountCardGrid({ children }: { children: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  const cellWidth = width >= sizes.contentMaxWidth ? '25%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (card) => (
        <View style={[styles.cell, { width: cellWidth }]}>{card}</View>
      ))}
    </View>
  );
}

interface CountCardProps {
  /** The student's name or the counter's label. */
  label: string;
  value: number;
  /** Takes the whole width, with larger buttons. */
  isLarge?: boolean;
  onAdjust: (delta: number) => void;
}

export function CountCard({ label, value, isLarge, onAdjust }: CountCardProps): ReactElement {
  const { t } = useLocale();
  return (
    <Card style={isLarge ? styles.largeCard : styles.card}>
      {isLarge ? (
        <Text variant="heading" style={styles.largeLabel}>
          {label}
        </Text>
      ) : (
        <Text variant="label" align="center" numberOfLines={2}>
          {label}
        </Text>
      )}
      <Row gap="xxs" style={isLarge && styles.largeControls}>
        <IconButton
          icon="minus"
          label={t('common.decrease', { label })}
          disabled={value === 0}
          onPress={() => onAdjust(-1)}
        />
        <Column fill>
          <Text
            variant={value < 100 ? 'figure' : 'value'}
            color={value > 0 ? 'text' : 'textSecondary'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
        </Column>
        <IconButton
          icon="plus"
          variant="accent"
          size={isLarge ? LARGE_BUTTON_SIZE : sizes.clockTarget}
          label={t('common.increase', { label })}
          disabled={value >= MAX_COUNTER_VALUE}
          onPress={() => onAdjust(1)}
        />
      </Row>
    </Card>
  );
}

export function UnavailableCard({ entry }: { entry: RosterEntry }): ReactElement {
  const { t } = useLocale();
  return (
    <Card accessible style={[styles.card, styles.unavailable]}>
      <Text variant="label" color="textSecondary" align="center" numberOfLines={2}>
        {entry.name}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t(`common.attendance.${entry.status}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs, padding: spacing.sm },
  largeCard: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  largeLabel: { flex: 1 },
  largeControls: { width: 168 },
  unavailable: { justifyContent: 'center', backgroundColor: 'transparent', borderStyle: 'dashed' },
});
