import type { KeypadMode } from '@chalkline/domain';
import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner, Button, Card, Column, IconButton, Row } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { sizes } from '@/theme';
import { NumericKeypad } from './NumericKeypad';
import { useValueEntry, type CommitValue } from './useValueEntry';
import { VALUE_ENTRY_ROW_HEIGHT, ValueEntryRow, type ValueEntry } from './ValueEntryRow';

interface ValueEntryListProps {
  entries: readonly ValueEntry[];
  mode: KeypadMode;
  onCommit: CommitValue;
  /** The buttons shown while the keypad is closed. */
  footer: ReactNode;
}

/**
 * One number for each student or team, typed on the in-app keypad. It opens on the first row
 * without a value and fills a screen that has `isScrollable={false}` and no footer.
 */
export function ValueEntryList({
  entries,
  mode,
  onCommit,
  footer,
}: ValueEntryListProps): ReactElement {
  const { t, decimalSeparator } = useLocale();
  const firstEmptyEntry = entries.find((entry) => !entry.unavailableLabel && !entry.valueText);
  const { activeId, draft, isInvalid, pressKey, selectRow } = useValueEntry(
    mode,
    firstEmptyEntry?.id ?? null,
    onCommit,
  );
  const activeIndex = entries.findIndex((entry) => entry.id === activeId);
  const nextEntry = entries.slice(activeIndex + 1).find((entry) => !entry.unavailableLabel);

  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [listHeight, setListHeight] = useState(0);
  useEffect(() => {
    if (activeIndex < 0 || listHeight === 0) return;
    const centeredOffset = (activeIndex + 0.5) * VALUE_ENTRY_ROW_HEIGHT - listHeight / 2;
    scrollView.current?.scrollTo({ y: Math.max(0, centeredOffset) });
  }, [activeIndex, listHeight]);

  return (
    <Column fill justify="space-between">
      <Card style={styles.card}>
        <ScrollView
          ref={scrollView}
          contentContainerStyle={styles.rows}
          onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        >
          {entries.map((entry) => (
            <ValueEntryRow
              key={entry.id}
              {...entry}
              isActive={entry.id === activeId}
              draftText={entry.id === activeId ? draft?.replace('.', decimalSeparator) : undefined}
              onSelect={selectRow}
            />
          ))}
        </ScrollView>
      </Card>
      {activeIndex < 0 ? (
        <Row align="stretch">{footer}</Row>
      ) : (
        <Column gap="sm">
          {isInvalid && <Banner tone="danger" message={t('common.keypad.invalidTime')} />}
          <NumericKeypad mode={mode} onKeyPress={pressKey} />
          <Row>
            <IconButton
              icon="keyboard-close-outline"
              size={sizes.button}
              label={t('common.keypad.hide')}
              onPress={() => selectRow(null)}
            />
            <Button
              fill
              icon={nextEntry ? 'arrow-down' : 'check'}
              label={
                nextEntry ? t('common.keypad.next', { name: nextEntry.name }) : t('common.save')
              }
              onPress={() => selectRow(nextEntry?.id ?? null)}
            />
          </Row>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, paddingVertical: 0, paddingHorizontal: 0, overflow: 'hidden' },
  // The negative margin hides the first row's divider.
  rows: { paddingHorizontal: 14, marginTop: -1 },
});
