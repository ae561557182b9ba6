import { describe, expect, it } from 'vitest';
import { getPageSize, renderReportHtml, type Report } from '.';
import { readPdf, renderPdf } from '../dev';
import {
  createCertificateSection,
  createClassTable,
  createReport,
  LONG_NAME,
  MARKUP_NAME,
  STUDENT_NAMES,
} from '../dev/sampleReports';

async function printReport(report: Report) {
  return readPdf(await renderPdf(renderReportHtml(report)));
}

describe('a printed report', () => {
  it.each([
    ['portrait', { width: 595, height: 842 }],
    ['landscape', { width: 842, height: 595 }],
  ] as const)('is A4 in %s', async (orientation, expectedSize) => {
    const report = createReport([], { orientation });
    expect(getPageSize(report)).toEqual(expectedSize);
    expect((await printReport(report)).pageSize).toEqual(expectedSize);
  });

  it('fits 40 students on one page, with their names as typed', async () => {
    const { pageTexts } = await printReport(createReport([createClassTable(3)]));
    expect(pageTexts).toHaveLength(1);
    for (const name of STUDENT_NAMES) expect(pageTexts[0]).toContain(name);
  });

  it('repeats the table header on each page', async () => {
    const table = { ...createClassTable(1), rowHeight: 'tall' as const };
    const { pageTexts } = await printReport(createReport([table]));
    expect(pageTexts).toHaveLength(2);
    for (const text of pageTexts) expect(text).toContain('Rang Prénom Essai 1');
  });

  it('repeats the table header in an engine that enlarges text and repeats no thead', async () => {
    const table = createClassTable(1);
    const report = createReport([
      { type: 'metrics', items: [{ label: 'VMA', value: 12 }] },
      { ...table, rows: [...table.rows, ...table.rows, ...table.rows] },
    ]);
    const webKitStyle = '<style>body { zoom: 1.066 } thead { display: table-row-group }</style>';
    const { pageTexts } = await readPdf(await renderPdf(renderReportHtml(report) + webKitStyle));
    expect(pageTexts).toHaveLength(3);
    for (const text of pageTexts) expect(text).toContain('Rang Prénom Essai 1');
  });

  it('keeps all lines of a row on one page', async () => {
    const rows = STUDENT_NAMES.map((_, index) => [`start${index}\na\nb\nc\nd\nend${index}`]);
    const { pageTexts } = await printReport(
      createReport([{ type: 'table', columns: [{ label: 'Note' }], rows }]),
    );
    expect(pageTexts.join('\n').match(/start(\d+) a b c d end\1/g)).toHaveLength(40);
  });

  it('prints every value of a table that is wider than the page', async () => {
    const { pageTexts } = await printReport(createReport([createClassTable(30)]));
    expect(pageTexts.join(' ').match(/\b1\d\d,\d\b/g)).toHaveLength(40 * 30);
  });

  it('fits each certificate on a page of its own', async () => {
    const sections = [LONG_NAME, MARKUP_NAME].map(createCertificateSection);
    const { pageTexts } = await printReport(createReport([], { sections }));
    expect(pageTexts).toEqual([
      expect.stringContaining(LONG_NAME),
      expect.stringContaining(MARKUP_NAME),
    ]);
  });

  it('fits a certificate on one page in an engine that enlarges text', async () => {
    const report = createReport([], { sections: [createCertificateSection(LONG_NAME)] });
    const webKitStyle = '<style>body { zoom: 1.066 } .certificate { min-height: 0 }</style>';
    const { pageCount } = await readPdf(await renderPdf(renderReportHtml(report) + webKitStyle));
    expect(pageCount).toBe(1);
  });
});

describe('renderReportHtml', () => {
  it('uses the heading of the report for a section that has none', () => {
    const html = renderReportHtml(createReport([]));
    expect(html).toContain('<h1>Bilan du trimestre</h1>');
    expect(html).toContain('5e B · Demi-fond');
  });

  it('escapes the text of every block type', () => {
    const text = '<img src="x">';
    const points = [{ label: text, value: 1 }];
    const report = createReport(
      [
        { type: 'heading', text },
        { type: 'paragraph', text },
        { type: 'badge', text },
        { type: 'recipient', introduction: text, name: text, statement: text },
        { type: 'metrics', items: [{ label: text, value: text, unit: text }] },
        { type: 'lists', lists: [{ title: text, items: [text] }] },
        { type: 'checklist', items: [{ label: text, isChecked: true, detail: text }] },
        { type: 'fields', labels: [text] },
        { type: 'signatures', labels: [text] },
        { type: 'table', columns: [{ label: text }], rows: [[text]] },
        { type: 'lineChart', title: text, points, referenceLines: points },
      ],
      { title: text, subtitle: text },
    );
    expect(renderReportHtml(report)).not.toContain('<img');
  });

  it('repeats rank and name in each part of a split table', () => {
    const tables = renderReportHtml(createReport([createClassTable(30)]))
      .split('<table')
      .slice(1);
    expect(tables.length).toBeGreaterThan(1);
    for (const table of tables) expect(table).toMatch(/Rang.*Prénom/);
  });
});
