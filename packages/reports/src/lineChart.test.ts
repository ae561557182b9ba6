import { expect, it } from 'vitest';
import { renderLineChart } from './lineChart';
import type { ReportChartPoint } from './types';

function renderValues(values: number[], referenceLines: ReportChartPoint[] = []) {
  const points = values.map((value, index) => ({ label: `Day ${index + 1}`, value }));
  return renderLineChart(
    { type: 'lineChart', title: 'MAS', points, referenceLines, fractionDigits: 1 },
    'fr',
    515,
  );
}

it('draws the lowest value at the bottom and the highest at the top', () => {
  expect(renderValues([10, 12])).toContain('points="64,130 481,14"');
});

it('centers a single point', () => {
  expect(renderValues([12])).toContain('points="272.5,72"');
});

it('extends the axis to a reference line', () => {
  expect(renderValues([10, 12], [{ label: 'Target', value: 14 }])).toContain(
    'class="reference" d="M30 14H515"',
  );
});

it('formats values in the language of the report', () => {
  expect(renderValues([10, 12])).toContain('>12,0<');
});

it('omits labels that would overlap, and keeps the latest', () => {
  const html = renderValues(Array.from({ length: 60 }, (_, index) => index));
  expect(html).toContain('>Day 60<');
  expect(html).not.toContain('>Day 59<');
});

it('renders nothing without a finite value', () => {
  expect(renderValues([NaN])).toBe('');
});
