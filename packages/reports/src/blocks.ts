import { renderRecipient } from './certificate';
import { escapeHtml, formatCell } from './format';
import { renderLineChart } from './lineChart';
import { advanceCursor, MAX_LISTS_PER_ROW, type PageCursor } from './pagination';
import { renderTable } from './table';
import type {
  ReportBlock,
  ReportChecklistItem,
  ReportLanguage,
  ReportList,
  ReportMetric,
} from './types';

const CHECK_MARK =
  '<svg viewBox="0 0 12 12" fill="none" stroke="#000" stroke-width="1.7">' +
  '<path d="M2.4 6.3l2.4 2.5 4.8-5.6"/></svg>';

function renderMetric(metric: ReportMetric, language: ReportLanguage): string {
  const value = escapeHtml(formatCell(metric.value, language));
  const unit = metric.unit ? ` <small>${escapeHtml(metric.unit)}</small>` : '';
  return `<div><dt>${escapeHtml(metric.label)}</dt><dd>${value}${unit}</dd></div>`;
}

function renderList(list: ReportList): string {
  const items = list.items.map((item) => `<li>${escapeHtml(item)}</li>`);
  return `<div><h3>${escapeHtml(list.title)}</h3><ul>${items.join('')}</ul></div>`;
}

/** Renders one element for each row of lists, so that a page break falls between two rows. */
function renderLists(lists: ReportList[]): string {
  const rowCount = Math.ceil(lists.length / MAX_LISTS_PER_ROW);
  const columnCount = Math.ceil(lists.length / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const row = lists.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    const style = `grid-template-columns:repeat(${columnCount},1fr)`;
    return `<div class="lists" style="${style}">${row.map(renderList).join('')}</div>`;
  }).join('');
}

function renderChecklistItem(item: ReportChecklistItem): string {
  const detail = item.detail ? `<span class="detail">${escapeHtml(item.detail)}</span>` : '';
  return (
    `<li><span class="checkbox">${item.isChecked ? CHECK_MARK : ''}</span>` +
    `<span class="label">${escapeHtml(item.label)}</span>${detail}</li>`
  );
}

function renderLabels(labels: string[]): string {
  return labels.map((label) => `<div>${escapeHtml(label)}</div>`).join('');
}

/** Returns the block's HTML and moves `cursor` past it. */
export function renderBlock(
  block: ReportBlock,
  language: ReportLanguage,
  cursor: PageCursor,
): string {
  if (block.type === 'table') return renderTable(block, language, cursor);
  advanceCursor(cursor, block);
  switch (block.type) {
    case 'heading':
      return `<h2>${escapeHtml(block.text)}</h2>`;
    case 'paragraph':
      return `<p class="paragraph">${escapeHtml(block.text)}</p>`;
    case 'badge':
      return `<p class="badge">${CHECK_MARK}${escapeHtml(block.text)}</p>`;
    case 'recipient':
      return renderRecipient(block);
    case 'metrics':
      return `<dl class="metrics">${block.items.map((item) => renderMetric(item, language)).join('')}</dl>`;
    case 'lists':
      return renderLists(block.lists);
    case 'checklist':
      return `<ul class="checklist">${block.items.map(renderChecklistItem).join('')}</ul>`;
    case 'fields':
      return `<div class="fields">${renderLabels(block.labels)}</div>`;
    case 'signatures':
      return `<div class="signatures">${renderLabels(block.labels)}</div>`;
    case 'lineChart':
      return renderLineChart(block, language, cursor.contentWidth);
  }
}
