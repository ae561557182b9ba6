import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card, Row, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { createThemedStyles, sizes, spacing } from '@/theme';

const MIN_COLUMN_WIDTH = 76;
const HEADER_HEIGHT = 60;

interface ClassTableProps {
  roster: readonly RosterEntry[];
  columns: readonly { id: string; label: string }[];
  /** Returns undefined for an empty cell. */
  getCell: (studentId: string, columnId: string) => string | undefined;
  onSelectStudent: (studentId: string) => void;
}

/** A read-only table of the class, whose names stay in view while its columns scroll sideways. */
export function ClassTable({
  roster,
  columns,
  getCell,
  onSelectStudent,
}: ClassTableProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  // Names and cells are separate columns of views, which only equal heights keep aligned.
  const headerSize = { height: HEADER_HEIGHT * Math.max(1, fontScale) };
  const rowSize = { height: sizes.target * Math.max(1, fontScale) };

  return (
    <Card style={styles.card}>
      <View style={styles.names}>
        <View style={[styles.name, headerSize]}>
          <Text variant="small" color="textSecondary">
            {t('common.student')}
          </Text>
        </View>
        {roster.map(({ student, name, status }) => (
          <Touchable
            key={student.id}
            disabled={status !== 'present'}
            onPress={() => onSelectStudent(student.id)}
            style={[styles.name, styles.row, rowSize]}
          >
            <Text
              variant="label"
              color={status === 'present' ? 'text' : 'textSecondary'}
              numberOfLines={status === 'present' ? 2 : 1}
            >
              {name}
            </Text>
            {status !== 'present' && (
              <Text variant="caption" color="textSecondary">
                {t(`common.attendance.${status}`)}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
      <ScrollView horizontal style={styles.scrollView} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.scrollContent, { width: columns.length * MIN_COLUMN_WIDTH }]}>
          <Row gap="none" style={headerSize}>
            {columns.map(({ id, label }) => (
              <Text
                key={id}
                variant="small"
                color="textSecondary"
                align="center"
                numberOfLines={3}
                style={styles.cell}
              >
                {label}
              </Text>
            ))}
          </Row>
          {roster.map(({ student, name }) => (
            <Row key={student.id} gap="none" style={[styles.row, rowSize]}>
              {columns.map(({ id, label }) => {
                const cell = getCell(student.id, id);
                return (
                  <Text
                    key={id}
                    accessibilityLabel={`${name}, ${label}, ${cell ?? '–'}`}
                    variant="value"
                    color={cell ? 'text' : 'textSecondary'}
                    align="center"
                    style={styles.cell}
                  >
                    {cell ?? '–'}
                  </Text>
                );
              })}
            </Row>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  names: { width: '30%', maxWidth: 220, borderRightWidth: 1, borderRightColor: colors.divider },
  name: { justifyContent: 'center', paddingLeft: spacing.md, paddingRight: spacing.xs },
  row: { borderTopWidth: 1, borderTopColor: colors.divider },
  scrollView: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  cell: { flex: 1 },
}));
