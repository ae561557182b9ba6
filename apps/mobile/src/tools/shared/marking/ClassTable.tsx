import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ScrollViewInstance } from 'react-native';
import { Card, Row, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { createThemedStyles, sizes, spacing } from '@/theme';

const MIN_COLUMN_WIDTH = 88;

interface ClassTableProps {
  roster: readonly RosterEntry[];
  columns: readonly { id: string; label: string }[];
  /** Returns undefined for an empty cell. */
  getCell: (studentId: string, columnId: string) => string | undefined;
  /** Adds the class's totals to the header. */
  getClassTotal?: (columnId: string) => string;
  onSelectStudent: (studentId: string) => void;
}

function NameCell({
  entry,
  height,
  onPress,
}: {
  entry: RosterEntry;
  height: number;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const isPresent = entry.status === 'present';
  return (
    <Touchable
      disabled={!isPresent}
      onPress={onPress}
      style={[styles.name, styles.row, { height }]}
    >
      <Text
        variant="label"
        color={isPresent ? 'text' : 'textSecondary'}
        numberOfLines={isPresent ? 2 : 1}
      >
        {entry.name}
      </Text>
      {!isPresent && (
        <Text variant="caption" color="textSecondary">
          {t(`common.attendance.${entry.status}`)}
        </Text>
      )}
    </Touchable>
  );
}

/**
 * A read-only table of the class, for a screen that has `isScrollable={false}`. The header and the
 * names stay in view while the cells scroll.
 */
export function ClassTable({
  roster,
  columns,
  getCell,
  getClassTotal,
  onSelectStudent,
}: ClassTableProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const headerRef = useRef<ScrollViewInstance>(null);
  // Names and cells are separate columns of views, which only equal heights keep aligned.
  const rowHeight = sizes.target * Math.max(1, fontScale);
  const cellsStyle = [
    styles.grow,
    { width: columns.length * MIN_COLUMN_WIDTH * Math.max(1, fontScale) },
  ];

  const renderCells = (
    rowName: string,
    getText: (columnId: string) => string | undefined,
  ): ReactNode =>
    columns.map(({ id, label }) => {
      const text = getText(id);
      return (
        <Text
          key={id}
          accessibilityLabel={`${rowName}, ${label}, ${text ?? '–'}`}
          variant="value"
          color={text ? 'text' : 'textSecondary'}
          align="center"
          style={styles.fill}
        >
          {text ?? '–'}
        </Text>
      );
    });

  return (
    <Card style={styles.card}>
      <Row gap="none" align="stretch" style={styles.header}>
        <View style={[styles.names, styles.corner]}>
          {getClassTotal && (
            <View style={[styles.name, { height: rowHeight }]}>
              <Text variant="strong">{t('marking.wholeClass')}</Text>
            </View>
          )}
        </View>
        <ScrollView
          ref={headerRef}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
          style={styles.fill}
          contentContainerStyle={styles.grow}
        >
          <View style={cellsStyle}>
            <Row gap="none" style={styles.labels}>
              {columns.map(({ id, label }) => (
                <Text
                  key={id}
                  variant="small"
                  color="textSecondary"
                  align="center"
                  numberOfLines={3}
                  style={styles.fill}
                >
                  {label}
                </Text>
              ))}
            </Row>
            {getClassTotal && (
              <Row gap="none" style={{ height: rowHeight }}>
                {renderCells(t('marking.wholeClass'), getClassTotal)}
              </Row>
            )}
          </View>
        </ScrollView>
      </Row>
      <ScrollView contentContainerStyle={styles.body}>
        <View style={styles.names}>
          {roster.map((entry) => (
            <NameCell
              key={entry.student.id}
              entry={entry}
              height={rowHeight}
              onPress={() => onSelectStudent(entry.student.id)}
            />
          ))}
        </View>
        <ScrollView
          horizontal
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            headerRef.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
          }
          style={styles.fill}
          contentContainerStyle={styles.grow}
        >
          <View style={cellsStyle}>
            {roster.map(({ student, name }) => (
              <Row key={student.id} gap="none" style={[styles.row, { height: rowHeight }]}>
                {renderCells(name, (columnId) => getCell(student.id, columnId))}
              </Row>
            ))}
          </View>
        </ScrollView>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  header: { backgroundColor: colors.control },
  corner: { justifyContent: 'flex-end' },
  labels: { paddingVertical: spacing.sm },
  body: { flexDirection: 'row' },
  names: { width: '30%', maxWidth: 220, borderRightWidth: 1, borderRightColor: colors.divider },
  name: { justifyContent: 'center', paddingLeft: spacing.md, paddingRight: spacing.xs },
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
}));
