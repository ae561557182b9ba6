import type { ResultOf, ResultTool } from '@chalkline/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';
import { Sheet, useCloseSheet, useSheets } from '@/components/sheets';
import { StudentGrid, StudentTile } from '@/components/studentGrid';
import { Chip, IconButton, Row } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { formatNameWithStatus } from '@/hooks/useRoster';
import { sizes } from '@/theme';
import type { ToolContext } from '../../types';
import { useInstanceResults } from '../useInstanceResults';

const PICKER_HEIGHT_RATIO = 0.68;

interface StudentSelectorProps<Tool extends ResultTool> {
  context: ToolContext;
  tool: Tool;
  selectedId: string;
  /** Summarises a student's Result in the sheet that shows the whole class. */
  formatResult: (result: ResultOf<Tool>) => string;
  onSelect: (studentId: string) => void;
}

function StudentPickerSheet<Tool extends ResultTool>({
  context,
  tool,
  selectedId,
  formatResult,
  onSelect,
}: StudentSelectorProps<Tool>): ReactElement {
  const { t } = useLocale();
  const { height } = useWindowDimensions();
  const closeSheet = useCloseSheet();
  const resultByStudentId = useInstanceResults(context.instanceId, tool);
  return (
    <Sheet title={t('marking.chooseStudent')}>
      <View style={{ height: height * PICKER_HEIGHT_RATIO }}>
        <StudentGrid>
          {context.roster.map(({ student, name, status }) => {
            const result = resultByStudentId.get(student.id);
            return (
              <StudentTile
                key={student.id}
                name={name}
                status={status}
                tone={student.id === selectedId ? 'accent' : result && 'info'}
                caption={result && formatResult(result)}
                onPress={() => {
                  closeSheet();
                  onSelect(student.id);
                }}
              />
            );
          })}
        </StudentGrid>
      </View>
    </Sheet>
  );
}

/** A line of names that follows the selection, and a button that shows the whole class at once. */
export function StudentSelector<Tool extends ResultTool>(
  props: StudentSelectorProps<Tool>,
): ReactElement {
  const { context, selectedId, onSelect } = props;
  const { t } = useLocale();
  const sheets = useSheets();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [offsetById, setOffsetById] = useState<Record<string, number>>({});
  const selectedOffset = offsetById[selectedId];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - sizes.target) });
  }, [selectedOffset]);

  return (
    <Row>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.names}
      >
        <Row role="radiogroup" aria-label={t('common.student')}>
          {context.roster.map(({ student, name, status }) => (
            <View
              key={student.id}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsetById((offsets) => ({ ...offsets, [student.id]: layout.x }))
              }
            >
              <Chip
                role="radio"
                label={formatNameWithStatus({ name, status }, { t })}
                disabled={status !== 'present'}
                isSelected={student.id === selectedId}
                onPress={() => onSelect(student.id)}
              />
            </View>
          ))}
        </Row>
      </ScrollView>
      <IconButton
        icon="view-grid-outline"
        label={t('marking.chooseStudent')}
        onPress={() => sheets.open(<StudentPickerSheet {...props} />)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ names: { flex: 1 } });
