import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '@/theme';
import { Card } from './Card';
import { Text } from './Text';

interface MetricCardProps {
  label: string;
  value: string;
  caption?: string;
  color?: ColorName;
  children?: ReactNode;
}

/** One large figure. Cards in a `<Row align="stretch">` share its width. */
export function MetricCard({
  label,
  value,
  caption,
  color,
  children,
}: MetricCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <Text variant="overline" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <Text
        variant="figure"
        style={styles.value}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      {children}
      {caption ? (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: spacing.md, gap: spacing.xxs },
  // Five characters, such as "100 %", fit a third of a 360 pt screen.
  value: { fontSize: 24, marginRight: -spacing.xs },
});
