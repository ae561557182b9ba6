import { getContentWidth, getPageSize, PAGE_MARGINS } from './page';
import type { Report, ReportBlock, ReportTable } from './types';

/**
 * An estimate of the position on the page, in points. WebKit (iOS) neither repeats a table's header
 * nor keeps a row whole across pages, so long tables are split beforehand from this estimate.
 */
export interface PageCursor {
  readonly contentWidth: number;
  readonly contentHeight: number;
  offset: number;
}

export const BLOCK_GAP = 12;
export const CHART_HEIGHT = 150;
export const MAX_LISTS_PER_ROW = 4;
/** WebKit prints a CSS pixel at 0.8 pt and Chromium at 0.75 pt, so its pages hold less. */
const WEBKIT_SCALE = 0.8 / 0.75;
const AVERAGE_CHARACTER_WIDTH_RATIO = 0.52;
const BRAND_WIDTH = 82;

export function estimateLineCount(text: string, fontSize: number, width: number): number {
  const lineLength = Math.max(1, width / (fontSize * AVERAGE_CHARACTER_WIDTH_RATIO));
  if (text.length <= lineLength && !text.includes('\n')) return 1;
  return text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / lineLength)), 0);
}

/** Returns a cursor below the heading of a section. */
export function createPageCursor(report: Report, title: string, subtitle?: string): PageCursor {
  const contentWidth = getContentWidth(report);
  const pageHeight = getPageSize(report).height - PAGE_MARGINS.top - PAGE_MARGINS.bottom;
  const titleWidth = contentWidth - BRAND_WIDTH;
  const subtitleHeight = subtitle ? 3 + 14.3 * estimateLineCount(subtitle, 11, titleWidth) : 0;
  return {
    contentWidth,
    contentHeight: pageHeight / WEBKIT_SCALE,
    offset: 10.5 + 23 * estimateLineCount(title, 20, titleWidth) + subtitleHeight,
  };
}

export function hasSpace(cursor: PageCursor, height: number): boolean {
  return cursor.offset + height <= cursor.contentHeight;
}

function estimateListHeight(items: string[], width: number): number {
  return items.reduce((height, item) => height + 8 + 13 * estimateLineCount(item, 10, width), 0);
}

/** The constants are the sizes that stylesheet.ts gives to each block. */
function estimateBlockHeight(block: Exclude<ReportBlock, ReportTable>, width: number): number {
  switch (block.type) {
    case 'heading':
      return 16 * estimateLineCount(block.text, 12, width) - 3;
    case 'paragraph':
      return 13 * estimateLineCount(block.text, 10, width);
    case 'badge':
      return 32;
    case 'recipient':
      return 34 + 30 * estimateLineCount(block.name, 26, width);
    case 'metrics':
      return 57 * Math.ceil(block.items.length / Math.floor(width / 98));
    case 'lists': {
      const listWidth = width / Math.min(block.lists.length, MAX_LISTS_PER_ROW) - 12;
      const heights = block.lists.map((list) => estimateListHeight(list.items, listWidth));
      return (30 + Math.max(0, ...heights)) * Math.ceil(block.lists.length / MAX_LISTS_PER_ROW);
    }
    case 'checklist':
      return estimateListHeight(
        block.items.map((item) => item.label + (item.detail ?? '')),
        width - 27,
      );
    case 'fields':
      return 38 * Math.ceil(block.labels.length / 2);
    case 'signatures':
      return 73 * Math.ceil(block.labels.length / 2);
    case 'lineChart':
      return block.points.length > 0 ? CHART_HEIGHT + 16 : 0;
  }
}

export function advanceCursor(cursor: PageCursor, block: Exclude<ReportBlock, ReportTable>): void {
  const height = BLOCK_GAP + estimateBlockHeight(block, cursor.contentWidth);
  cursor.offset = hasSpace(cursor, height) ? cursor.offset + height : height % cursor.contentHeight;
}
