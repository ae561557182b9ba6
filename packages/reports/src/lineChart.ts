import { escapeHtml, formatCell } from './format';
import { CHART_HEIGHT } from './pagination';
import type { ReportChartPoint, ReportLanguage, ReportLineChart } from './types';

const PLOT_TOP = 14;
const PLOT_BOTTOM = 130;
const PLOT_LEFT = 30;
/** Keeps the first and last labels inside the chart. */
const POINT_INSET = 34;
const LABEL_CHARACTER_WIDTH = 5;
const LABEL_GAP = 12;
const TICK_INTERVAL_COUNT = 4;

interface Axis {
  ticks: number[];
  getY: (value: number) => number;
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns a vertical axis that covers `values`, with ticks 1, 2 or 5 times a power of ten apart. */
function createAxis(values: number[]): Axis {
  const padding = Math.max(...values) === Math.min(...values) ? 1 : 0;
  const minimum = Math.min(...values) - padding;
  const maximum = Math.max(...values) + padding;
  const exactStep = Math.max((maximum - minimum) / TICK_INTERVAL_COUNT, 0.01);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= exactStep) ?? 10);
  const firstTickIndex = Math.floor(minimum / step);
  const intervalCount = Math.max(1, Math.ceil(maximum / step) - firstTickIndex);
  const intervalHeight = (PLOT_BOTTOM - PLOT_TOP) / intervalCount;
  return {
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => (firstTickIndex + index) * step),
    getY: (value) =>
      roundCoordinate(PLOT_BOTTOM - (value / step - firstTickIndex) * intervalHeight),
  };
}

function renderText(text: string, x: number, y: number, className: string): string {
  return `<text class="${className}" x="${x}" y="${roundCoordinate(y)}">${escapeHtml(text)}</text>`;
}

function renderHorizontalLine(y: number, width: number, className: string): string {
  return `<path class="${className}" d="M${PLOT_LEFT} ${y}H${width}"/>`;
}

function hasFiniteValue(point: ReportChartPoint): boolean {
  return Number.isFinite(point.value);
}

/** Returns the chart as inline SVG, `width` points wide, or an empty string if it has no point. */
export function renderLineChart(
  chart: ReportLineChart,
  language: ReportLanguage,
  width: number,
): string {
  const points = chart.points.filter(hasFiniteValue);
  if (points.length === 0) return '';
  const referenceLines = chart.referenceLines?.filter(hasFiniteValue) ?? [];
  const { ticks, getY } = createAxis([...points, ...referenceLines].map((point) => point.value));

  const spanWidth = width - PLOT_LEFT - 2 * POINT_INSET;
  const spacing = spanWidth / Math.max(1, points.length - 1);
  const firstX = PLOT_LEFT + POINT_INSET + (points.length === 1 ? spanWidth / 2 : 0);
  const getX = (index: number): number => roundCoordinate(firstX + index * spacing);
  const labelLength = Math.max(4, ...points.map((point) => point.label.length));
  const labelInterval = Math.ceil((labelLength * LABEL_CHARACTER_WIDTH + LABEL_GAP) / spacing);

  const grid = ticks.map(
    (tick) =>
      renderHorizontalLine(getY(tick), width, 'grid') +
      renderText(formatCell(tick, language), PLOT_LEFT - 5, getY(tick) + 2.5, 'end'),
  );
  const references = referenceLines.map(
    ({ label, value }) =>
      renderHorizontalLine(getY(value), width, 'reference') +
      renderText(label, width, getY(value) - 3, 'end'),
  );
  const coordinates = points.map((point, index) => `${getX(index)},${getY(point.value)}`);
  const markers = points.map(({ label, value }, index) => {
    const marker = `<circle cx="${getX(index)}" cy="${getY(value)}" r="2.4"/>`;
    // Counting from the end always labels the latest point.
    if ((points.length - 1 - index) % labelInterval !== 0) return marker;
    const valueText = formatCell(value, language, chart.fractionDigits);
    return (
      marker +
      renderText(valueText, getX(index), getY(value) - 6, 'value') +
      renderText(label, getX(index), PLOT_BOTTOM + 14, 'middle')
    );
  });
  return (
    `<figure><h3>${escapeHtml(chart.title)}</h3><svg viewBox="0 0 ${width} ${CHART_HEIGHT}">` +
    `${grid.join('')}${references.join('')}<polyline points="${coordinates.join(' ')}"/>` +
    `${markers.join('')}</svg></figure>`
  );
}
