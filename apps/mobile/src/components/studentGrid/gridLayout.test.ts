import { calculateTileSize, TILE_GAP } from './gridLayout';

test('32 tiles fit the area below a clock on a 390 pt wide screen', () => {
  const { width, height } = calculateTileSize(32, 358, 440);
  const rowCount = Math.ceil(32 / Math.floor((358 + TILE_GAP) / (width + TILE_GAP)));
  expect(rowCount * (height + TILE_GAP) - TILE_GAP).toBeLessThanOrEqual(440);
});

test('tiles grow when there are fewer', () => {
  expect(calculateTileSize(12, 358, 440).height).toBeGreaterThan(
    calculateTileSize(32, 358, 440).height,
  );
});

test('tiles keep a height of 48 pt when the area is too small', () => {
  expect(calculateTileSize(40, 328, 200).height).toBe(48);
});
