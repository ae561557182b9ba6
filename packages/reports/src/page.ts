import type { Report } from './types';

/** Dimensions in points (1/72 inch). */
export interface PageSize {
  width: number;
  height: number;
}

const A4_SHORT_EDGE = 595;
const A4_LONG_EDGE = 842;

/**
 * Margins in points, for expo-print's `margins` option. iOS takes its printable area from that
 * option; Android ignores it and applies the stylesheet's `@page` rule, which has the same values.
 */
export const PAGE_MARGINS = { top: 40, right: 40, bottom: 44, left: 40 } as const;

/** Returns the `width` and `height` options for expo-print, whose default is US Letter. */
export function getPageSize(report: Pick<Report, 'orientation'>): PageSize {
  return report.orientation === 'landscape'
    ? { width: A4_LONG_EDGE, height: A4_SHORT_EDGE }
    : { width: A4_SHORT_EDGE, height: A4_LONG_EDGE };
}

/** Returns the width between the margins, in points. */
export function getContentWidth(report: Pick<Report, 'orientation'>): number {
  return getPageSize(report).width - PAGE_MARGINS.left - PAGE_MARGINS.right;
}
