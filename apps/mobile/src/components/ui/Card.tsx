import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, getTint, radius, spacing, useTheme, type Tone } from '@/theme';

interface CardProps extends ViewProps {
  tone?: Tone;
}

export function Card({ tone, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View {...props} style={[styles.card, tone && getTint(theme, theme.colors[tone]), style]} />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card that draws a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list. Consecutive items look like one ListCard. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.item, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.lg,
    padding: 14,
    gap: spacing.md,
  },
  list: { paddingVertical: spacing.xxs, gap: 0 },
  item: { paddingVertical: 0, gap: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
