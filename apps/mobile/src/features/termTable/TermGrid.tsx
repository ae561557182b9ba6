import type { ReactElement } from 'react';
import { FlatList, Text as NativeText, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { Text, Touchable } from '@/components/ui';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, radius, sizes, spacing, typography } from '@/theme';
import { HeaderCell } from './HeaderCell';
import type { TermColumn, TermRow, TermSort } from './termModel';

// Sizes at a font scale of 1.
const HEADER_HEIGHT = 62;
const COLUMN_WIDTH = 92;
const NAME_WIDTH_RATIO = 0.3;
const MAX_NAME_WIDTH = 200;

interface TermGridProps {
  rows: readonly TermRow[];
  columns: readonly TermColumn[];
  sort: TermSort;
  onSort: (columnKey: string | null) => void;
  onStudentPress: (studentId: string) => void;
}

/**
 * A table whose names and headers stay in view. A year has few rows and many columns, so the
 * columns are the items of the virtualized list.
 */
export function TermGrid({
  rows,
  columns,
  sort,
  onSort,
  onStudentPress,
}: TermGridProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const columnWidth = COLUMN_WIDTH * scale;
  const nameWidth = Math.min(width * NAME_WIDTH_RATIO, MAX_NAME_WIDTH) * scale;
  const rowHeight = Math.round(sizes.target * scale);
  const valueSize = {
    height: rowHeight,
    lineHeight: rowHeight,
    fontSize: typography.label.fontSize * scale,
  };

  const getHeaderProps = (columnKey: string | null) => ({
    height: HEADER_HEIGHT * scale,
    isDescending: sort.columnKey === columnKey ? sort.isDescending : undefined,
    scrollOffset,
    onPress: () => onSort(columnKey),
  });

  const renderColumn = ({ item: column }: { item: TermColumn }): ReactElement => {
    const title = column.getTitle();
    return (
      <View style={{ width: columnWidth }}>
        <HeaderCell
          title={title}
          caption={column.getCaption()}
          color={column.tone}
          {...getHeaderProps(column.key)}
        />
        {rows.map((row, index) => {
          const text = column.getText(row) ?? '–';
          // One native element for each cell: their number decides how fast the table opens.
          return (
            <NativeText
              key={row.student.id}
              accessibilityLabel={`${row.name}, ${title}, ${text}`}
              allowFontScaling={false}
              numberOfLines={1}
              style={[
                styles.value,
                valueSize,
                index % 2 === 1 && styles.stripe,
                (text === '–' || text === '0') && styles.emptyValue,
              ]}
            >
              {text}
            </NativeText>
          );
        })}
      </View>
    );
  };

  return (
    <View style={styles.frame}>
      <Animated.ScrollView
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.nameColumn, { width: nameWidth }]}>
          <HeaderCell isNameColumn title={t('common.student')} {...getHeaderProps(null)} />
          {rows.map(({ student, name }, index) => (
            <Touchable
              key={student.id}
              onPress={() => onStudentPress(student.id)}
              style={[styles.nameCell, { height: rowHeight }, index % 2 === 1 && styles.stripe]}
            >
              <Text variant="label" numberOfLines={2}>
                {name}
              </Text>
            </Touchable>
          ))}
        </View>
        <FlatList
          horizontal
          data={columns}
          renderItem={renderColumn}
          getItemLayout={(_, index) => ({
            index,
            length: columnWidth,
            offset: index * columnWidth,
          })}
          initialNumToRender={Math.ceil((width - nameWidth) / columnWidth)}
          maxToRenderPerBatch={2}
          windowSize={3}
          style={styles.columns}
        />
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  content: { flexDirection: 'row' },
  nameColumn: { borderRightWidth: 1, borderColor: colors.border },
  columns: { flex: 1 },
  nameCell: { justifyContent: 'center', paddingLeft: spacing.md, paddingRight: spacing.xs },
  stripe: { backgroundColor: colors.background },
  value: { ...typography.value, color: colors.text, textAlign: 'center' },
  emptyValue: { color: colors.textSecondary },
}));
