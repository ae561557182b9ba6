import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readRosterFile } from './readFile';

const TEXT = 'Nom;Prénom\nRoche;Maëlle';
const ROWS = [
  ['Nom', 'Prénom'],
  ['Roche', 'Maëlle'],
];
const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function createRowsXml(rows: string[][]) {
  return rows
    .map((row, rowIndex) => {
      const cells = row.map(
        (text, index) =>
          `<c r="${'ABC'[index]}${rowIndex + 1}" t="inlineStr"><is><t>${text}</t></is></c>`,
      );
      return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
    })
    .join('');
}

function createWorkbook(rowsXmlBySheetName: Record<string, string>) {
  const names = Object.keys(rowsXmlBySheetName);
  const sheets = names.map((name) => `<sheet name="${name}" r:id="${name}"/>`);
  const relationships = names.map(
    (name) =>
      `<Relationship Id="${name}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/${name}.xml"/>`,
  );
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      names.map((name) => [
        `xl/worksheets/${name}.xml`,
        `<worksheet><sheetData>${rowsXmlBySheetName[name]}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}

describe('a text file', () => {
  it.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with decomposed accents', Buffer.from(TEXT.normalize('NFD'))],
    ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ])('is read in %s', async (_, bytes) => {
    expect(await readRosterFile(bytes, 'class.csv')).toEqual([{ sheetName: null, rows: ROWS }]);
  });
});

describe('a workbook', () => {
  it('gives its non-empty sheets, those with a header first', async () => {
    const bytes = createWorkbook({
      Notes: createRowsXml([['Draft']]),
      Empty: '',
      Class: createRowsXml(ROWS),
    });
    expect(await readRosterFile(bytes, 'class.xlsx')).toEqual([
      { sheetName: 'Class', rows: ROWS },
      { sheetName: 'Notes', rows: [['Draft']] },
    ]);
  });

  it('gives a date cell as a calendar date', async () => {
    const bytes = createWorkbook({ Class: '<row r="1"><c r="A1" s="1"><v>41640</v></c></row>' });
    expect((await readRosterFile(bytes, 'class.xlsx'))[0]?.rows).toEqual([['2014-01-01']]);
  });
});

it.each([
  ['fileTooLarge', 'class.csv', new Uint8Array(2 * 1024 * 1024 + 1)],
  ['pdfFile', 'class.csv', strToU8('%PDF-1.7')],
  ['legacyExcelFile', 'class.xls', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0)],
  ['passwordProtectedFile', 'class.xlsx', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0)],
  ['unsupportedFile', 'photo.jpg', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10)],
  ['unsupportedFile', 'class.ods', zipSync({ 'content.xml': strToU8('<document/>') })],
  ['unsupportedFile', 'class.html', strToU8('<!DOCTYPE html><table></table>')],
  ['damagedFile', 'truncated.xlsx', createWorkbook({ Class: createRowsXml(ROWS) }).slice(0, 100)],
  ['tableTooLarge', 'zip-bomb.xlsx', createWorkbook({ Class: ' '.repeat(20_000_000) })],
  [
    'tableTooLarge',
    'sparse.xlsx',
    createWorkbook({ Class: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
  ],
  ['noNamesFound', 'empty.xlsx', createWorkbook({ Class: '' })],
])('rejects with %s for %s', async (code, fileName, bytes) => {
  await expect(readRosterFile(bytes, fileName)).rejects.toMatchObject({ details: { code } });
});
