import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '@/theme';
import { calculateTileSize, TILE_GAP, type TileSize } from './gridLayout';

const TileSizeContext = createContext<TileSize>({
  width: sizes.clockTarget,
  height: sizes.clockTarget,
});

/** Returns the size of the enclosing grid's tiles, so that a larger tile can show more. */
export function useTileSize(): TileSize {
  return use(TileSizeContext);
}

/**
 * Sizes its StudentTile children to fill the remaining height of a screen that has
 * `isScrollable={false}`, and scrolls only when the smallest tiles overflow.
 */
export function StudentGrid({ children }: { children: readonly ReactNode[] }): ReactElement {
  const window = useWindowDimensions();
  const [area, setArea] = useState({
    width: window.width - 2 * spacing.lg,
    height: window.height / 2,
  });
  const tileSize = calculateTileSize(children.length, area.width, area.height);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.grid}
      contentContainerStyle={styles.tiles}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setArea(layout)}
    >
      <TileSizeContext value={tileSize}>{children}</TileSizeContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
