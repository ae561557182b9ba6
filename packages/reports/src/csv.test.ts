import { expect, it } from 'vitest';
import { renderCsv, type ReportCell, type ReportLanguage } from '.';

const table = {
  columns: [{ label: 'Élève' }, { label: 'VMA', fractionDigits: 1 }, { label: 'Distance' }],
  rows: [
    ['Léa M.', 12, 2400],
    ['Hugo B.', null],
  ],
};

function renderCell(cell: ReportCell, language: ReportLanguage) {
  return renderCsv({ columns: [{ label: 'A' }], rows: [[cell]] }, language).slice(4, -2);
}

it('uses commas and a decimal point in English', () => {
  expect(renderCsv(table, 'en')).toBe(
    '\uFEFFÉlève,VMA,Distance\r\nLéa M.,12.0,2400\r\nHugo B.,,\r\n',
  );
});

it('uses semicolons and a decimal comma in French', () => {
  expect(renderCsv(table, 'fr')).toBe(
    '\uFEFFÉlève;VMA;Distance\r\nLéa M.;12,0;2400\r\nHugo B.;;\r\n',
  );
});

it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1', '-1\n+1'])(
  'escapes the formula %j',
  (text) => {
    expect(renderCell(text, 'en')).toBe(`"'${text}"`);
  },
);

it('keeps a negative number numeric', () => {
  expect(renderCell(-1.5, 'en')).toBe('-1.5');
  expect(renderCell(-1.5, 'fr')).toBe('-1,5');
});

it('drops the sign of a number that rounds to zero', () => {
  expect(renderCell(-0.0001, 'en')).toBe('0');
});

it('quotes delimiters and quotation marks', () => {
  expect(renderCell('a;"b"', 'fr')).toBe('"a;""b"""');
});
