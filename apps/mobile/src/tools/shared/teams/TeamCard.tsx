import type { TeamRow } from '@chalkline/api';
import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, getTint, radius, sizes, spacing, useTheme } from '@/theme';
import { getBibFillColor } from './bibColors';
import { TeamLabel } from './TeamLabel';

const CARD_MARGIN = spacing.xs;

/** Lays TeamCards out in two columns, or up to four on a tablet. */
export function TeamGrid({ children }: { children: readonly ReactElement[] }): ReactElement {
  const styles = useStyles();
  const isTablet = useWindowDimensions().width >= sizes.contentMaxWidth;
  const rowCount = Math.ceil(children.length / (isTablet ? 4 : 2));
  const columnCount = Math.ceil(children.length / rowCount);
  return (
    <View style={styles.grid}>
      {children.map((card) => (
        <View
          key={card.key}
          style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          {card}
        </View>
      ))}
    </View>
  );
}

interface TeamCardProps {
  team: Pick<TeamRow, 'name' | 'color'>;
  playerCount: number;
  /** Makes the header a button. */
  action?: { label: string; icon: IconName; onPress: () => void };
  isHighlighted?: boolean;
  ref?: Ref<ComponentRef<typeof View>>;
  children: ReactNode;
}

export function TeamCard({
  team,
  playerCount,
  action,
  isHighlighted,
  ref,
  children,
}: TeamCardProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const countLabel = useLocale().t('savedTeams.playerCount', { count: playerCount });
  const color = theme.colors[getBibFillColor(team) ?? 'team'];
  const header = (
    <Row gap="xs" style={styles.header}>
      <Row fill>
        <TeamLabel team={team} />
      </Row>
      <Text variant="label" color="textSecondary">
        {playerCount}
      </Text>
      {action && <Icon name={action.icon} size={16} color="textSecondary" />}
    </Row>
  );
  return (
    <View
      ref={ref}
      collapsable={false}
      role="group"
      aria-label={`${team.name}, ${countLabel}`}
      style={[styles.card, isHighlighted && getTint(theme, color), { borderTopColor: color }]}
    >
      {action ? (
        <Touchable aria-label={`${action.label}, ${countLabel}`} onPress={action.onPress}>
          {header}
        </Touchable>
      ) : (
        header
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CARD_MARGIN },
  cell: { padding: CARD_MARGIN },
  card: {
    flexGrow: 1,
    gap: 3,
    paddingHorizontal: 6,
    paddingBottom: 6,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderTopWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { minHeight: sizes.target, paddingHorizontal: 6 },
}));
