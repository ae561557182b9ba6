/** A printable document. Every string is plain text that the caller has already translated. */
export interface Report {
  title: string;
  subtitle?: string;
  language: ReportLanguage;
  /** Defaults to `portrait`. */
  orientation?: 'portrait' | 'landscape';
  sections: ReportSection[];
}

export type ReportLanguage = 'en' | 'fr';

/** Starts on a new page. `title` and `subtitle` each default to the report's. */
export interface ReportSection {
  title?: string;
  subtitle?: string;
  /** `certificate` frames the section and centres its heading. Its blocks must fit on one page. */
  layout?: 'standard' | 'certificate';
  blocks: ReportBlock[];
}

export type ReportBlock =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string }
  | { type: 'badge'; text: string }
  | { type: 'recipient'; introduction: string; name: string; statement: string }
  | { type: 'metrics'; items: ReportMetric[] }
  | { type: 'lists'; lists: ReportList[] }
  | { type: 'checklist'; items: ReportChecklistItem[] }
  | { type: 'fields'; labels: string[] }
  | { type: 'signatures'; labels: string[] }
  | ReportTable
  | ReportLineChart;

/** A number is formatted in the report's language; `null` leaves the cell empty. */
export type ReportCell = string | number | null;

export interface ReportColumn {
  label: string;
  /** Defaults to `right` for a column that contains numbers, otherwise `left`. */
  align?: 'left' | 'center' | 'right';
  /** Exact number of decimals. Defaults to as many as the value needs, up to 3. */
  fractionDigits?: number;
}

export interface ReportTable {
  type: 'table';
  columns: ReportColumn[];
  rows: ReportCell[][];
  /** `tall` draws a full grid with rows high enough for handwriting. */
  rowHeight?: 'normal' | 'tall';
}

export interface ReportMetric {
  label: string;
  value: string | number;
  unit?: string;
}

export interface ReportList {
  title: string;
  items: string[];
}

export interface ReportChecklistItem {
  label: string;
  isChecked: boolean;
  detail?: string;
}

export interface ReportChartPoint {
  label: string;
  value: number;
}

export interface ReportLineChart {
  type: 'lineChart';
  title: string;
  /** Evenly spaced along the horizontal axis, in array order. */
  points: ReportChartPoint[];
  referenceLines?: ReportChartPoint[];
  fractionDigits?: number;
}
