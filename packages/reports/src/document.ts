import { renderBlock } from './blocks';
import { CERTIFICATE_SEAL } from './certificate';
import { escapeHtml } from './format';
import { getPageSize } from './page';
import { createPageCursor } from './pagination';
import { renderStylesheet } from './stylesheet';
import type { Report, ReportSection } from './types';

const BRAND_MARK =
  '<div class="brand"><svg viewBox="0 0 24 16" fill="none" stroke="#000" stroke-width="1.5">' +
  '<rect x="1" y="1" width="22" height="14" rx="7"/><rect x="5" y="5" width="14" height="6" rx="3"/>' +
  '</svg>Chalkline</div>';

function renderSection(section: ReportSection, report: Report): string {
  const title = section.title ?? report.title;
  const subtitle = section.subtitle ?? report.subtitle;
  const subtitleHtml = subtitle ? `<p class="subtitle">${escapeHtml(subtitle)}</p>` : '';
  const cursor = createPageCursor(report, title, subtitle);
  const blocks = section.blocks.map((block) => renderBlock(block, report.language, cursor));
  const heading = `<h1>${escapeHtml(title)}</h1>${subtitleHtml}`;
  if (section.layout === 'certificate') {
    return `<section class="certificate"><header>${CERTIFICATE_SEAL}${heading}</header>${blocks.join('')}</section>`;
  }
  return `<section><header><div>${heading}</div>${BRAND_MARK}</header>${blocks.join('')}</section>`;
}

/** Returns a self-contained HTML document: no script, and no font or image to load. */
export function renderReportHtml(report: Report): string {
  const sections = report.sections.length > 0 ? report.sections : [{ blocks: [] }];
  return (
    `<!DOCTYPE html><html lang="${report.language}"><head><meta charset="utf-8">` +
    '<meta name="viewport" content="width=device-width, initial-scale=1">' +
    `<title>${escapeHtml(report.title)}</title>` +
    `<style>${renderStylesheet(getPageSize(report))}</style></head>` +
    `<body>${sections.map((section) => renderSection(section, report)).join('')}</body></html>`
  );
}
