import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme';

/** Scrolls below the pinned controls of a screen that has `isScrollable={false}`. */
export function ScrollArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView style={styles.area} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 }, content: { gap: spacing.md } });
