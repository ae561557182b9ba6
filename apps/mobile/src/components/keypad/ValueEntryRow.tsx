import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RankBadge } from '@/components/RankBadge';
import { Column, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

export const VALUE_ENTRY_ROW_HEIGHT = 58;

export interface ValueEntry {
  id: string;
  name: string;
  /** Shown before the name, such as a team's bib. */
  icon?: ReactNode;
  detail?: string;
  /** The stored value, formatted with its unit. */
  valueText?: string;
  rank?: number;
  /** Greys the row out and replaces its value, for an excused or absent student. */
  unavailableLabel?: string;
}

interface ValueEntryRowProps extends ValueEntry {
  isActive: boolean;
  /** The text being typed, which replaces `valueText`. */
  draftText?: string;
  onSelect: (id: string) => void;
}

export const ValueEntryRow = memo(function ValueEntryRow({
  id,
  name,
  icon,
  detail,
  valueText,
  rank,
  unavailableLabel,
  isActive,
  draftText,
  onSelect,
}: ValueEntryRowProps) {
  const styles = useStyles();
  const { formatRank } = useLocale();
  const isUnavailable = unavailableLabel !== undefined;
  const shownText = draftText ?? valueText;
  const isPlaceholder = shownText === undefined || (isActive && draftText === undefined);
  const label = [name, detail, rank && formatRank(rank), unavailableLabel ?? shownText]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      aria-label={label}
      disabled={isUnavailable}
      onPress={() => onSelect(id)}
      style={styles.row}
    >
      {icon}
      <Column gap="none" fill>
        <Text variant="strong" color={isUnavailable ? 'textSecondary' : 'text'} numberOfLines={1}>
          {name}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {rank !== undefined && <RankBadge rank={rank} />}
      {isUnavailable ? (
        <Text variant="caption" color="textSecondary">
          {unavailableLabel}
        </Text>
      ) : (
        <View style={[styles.cell, isActive && styles.activeCell]}>
          <Text variant="value" color={isPlaceholder ? 'textSecondary' : 'text'}>
            {shownText ?? '–'}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    height: VALUE_ENTRY_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  cell: {
    minWidth: 100,
    height: sizes.target,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeCell: { borderColor: colors.accentFill },
}));
