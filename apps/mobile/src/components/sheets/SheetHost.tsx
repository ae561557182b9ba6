import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CloseSheetContext, OpenSheetContext, type OpenSheet } from './sheetContext';

interface SheetEntry {
  id: number;
  element: ReactElement;
  close: () => void;
}

/**
 * Renders the stack of open sheets above `children`. Sheets are plain views because iOS refuses
 * to present a Modal, a print dialog or a share dialog while another Modal is being dismissed.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const nextId = useRef(0);

  const openSheet: OpenSheet = (element, onClosed) => {
    const id = nextId.current;
    nextId.current = id + 1;
    const closeSheet = (): void => {
      setEntries((current) => current.filter((entry) => entry.id !== id));
      onClosed?.();
    };
    Keyboard.dismiss();
    setEntries((current) => [...current, { id, element, close: closeSheet }]);
  };

  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={entries.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map((entry, index) => (
        <View
          key={entry.id}
          aria-hidden={index < entries.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <CloseSheetContext value={entry.close}>{entry.element}</CloseSheetContext>
        </View>
      ))}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
