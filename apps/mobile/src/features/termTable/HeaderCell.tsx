import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, spacing, type ColorName } from '@/theme';

interface HeaderCellProps {
  title: string;
  caption?: string;
  color?: ColorName;
  height: number;
  isNameColumn?: boolean;
  /** Undefined when the table is sorted by another column. */
  isDescending: boolean | undefined;
  /** The table's vertical offset, which the cell follows to stay at the top. */
  scrollOffset: SharedValue<number>;
  onPress: () => void;
}

export function HeaderCell({
  title,
  caption,
  color,
  height,
  isNameColumn,
  isDescending,
  scrollOffset,
  onPress,
}: HeaderCellProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: scrollOffset.get() }] }));
  const label = caption ? `${title} (${caption})` : title;
  const isSorted = isDescending !== undefined;
  const sortedKey = isDescending ? 'termTable.sortedDescending' : 'termTable.sortedAscending';
  return (
    <Animated.View style={[styles.cell, { height }, pinnedStyle]}>
      <Touchable
        aria-label={t(isSorted ? sortedKey : 'termTable.sortBy', { label })}
        onPress={onPress}
        style={[styles.button, isNameColumn && styles.nameButton]}
      >
        <Text
          variant="small"
          color={color}
          align="center"
          numberOfLines={2}
          style={isNameColumn && styles.nameTitle}
        >
          {title}
        </Text>
        <Row gap="xxs">
          {caption ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.caption}>
              {caption}
            </Text>
          ) : null}
          {isSorted && <Icon name={isDescending ? 'arrow-down' : 'arrow-up'} size={14} />}
        </Row>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    zIndex: 1,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  nameButton: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  nameTitle: { flexShrink: 1 },
  caption: { flexShrink: 1, fontSize: 11, lineHeight: 15 },
}));
