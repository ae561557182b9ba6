import { sizes } from '@/theme';

export const TILE_GAP = 6;

const MIN_COLUMN_COUNT = 2;
const MIN_TILE_WIDTH = 76;
const MAX_TILE_HEIGHT = 120;
const MAX_ASPECT_RATIO = 2;

export interface TileSize {
  width: number;
  height: number;
}

/** Returns the largest tile with which `tileCount` tiles fit the area, or the smallest allowed one. */
export function calculateTileSize(
  tileCount: number,
  areaWidth: number,
  areaHeight: number,
): TileSize {
  const divideLength = (length: number, count: number): number =>
    Math.floor((length - TILE_GAP * (count - 1)) / count);
  const maxColumnCount = Math.floor((areaWidth + TILE_GAP) / (MIN_TILE_WIDTH + TILE_GAP));
  for (let columnCount = MIN_COLUMN_COUNT; ; columnCount++) {
    const width = divideLength(areaWidth, columnCount);
    const rowCount = Math.max(1, Math.ceil(tileCount / columnCount));
    const height = Math.min(MAX_TILE_HEIGHT, divideLength(areaHeight, rowCount));
    const fits = height >= sizes.clockTarget && width / height <= MAX_ASPECT_RATIO;
    if (fits || columnCount >= maxColumnCount)
      return { width, height: Math.max(sizes.clockTarget, height) };
  }
}
