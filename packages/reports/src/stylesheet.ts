import { CERTIFICATE_RULES } from './certificate';
import { PAGE_MARGINS, type PageSize } from './page';
import { BLOCK_GAP } from './pagination';
import { CELL_PADDING } from './tableLayout';

// Shapes are borders and strokes, because web views omit backgrounds when they print.
const CONTENT_RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; }
body {
  font: 10pt/1.3 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums; color: #000; overflow-wrap: anywhere;
}
ul { list-style: none; }
section + section { break-before: page; }
section > * + * { margin-top: ${BLOCK_GAP}pt; }
header, tr, li, figure, .metrics, .lists, .fields, .signatures { break-inside: avoid; }

header {
  display: flex; justify-content: space-between; align-items: flex-start; gap: 20pt;
  padding-bottom: 9pt; border-bottom: 1.5pt solid;
}
h1 { font-size: 20pt; line-height: 1.15; letter-spacing: -0.3pt; }
h2 { font-size: 12pt; margin-top: 16pt; break-after: avoid; }
h2 + * { margin-top: 5pt; }
h3 { font-size: 10pt; }
.subtitle { margin-top: 3pt; font-size: 11pt; color: #444; }
.brand { flex: none; display: flex; align-items: center; gap: 4pt; margin-top: 6pt; font-size: 9pt; font-weight: 700; }
.brand svg { width: 15pt; height: 10pt; }
.paragraph, td { white-space: pre-line; }

table { width: 100%; table-layout: fixed; border-collapse: collapse; }
table[data-new-page] { break-inside: avoid; }
th, td { padding: 1.6pt ${CELL_PADDING}pt; line-height: 1.2; }
th { font-size: 0.9em; vertical-align: bottom; padding-bottom: 3.5pt; border-bottom: 0.75pt solid; }
td { vertical-align: top; border-bottom: 0.5pt solid #ccc; }
.tall { width: calc(100% - 1pt); }
.tall th { padding-top: 3.5pt; }
.tall th, .tall td { border: 0.5pt solid #666; }
.tall td { height: 28pt; vertical-align: middle; }
.left { text-align: left; }
.center { text-align: center; }
.right { text-align: right; }
.normal .right + .left { padding-left: ${2 * CELL_PADDING}pt; padding-right: 0; }

.metrics { display: flex; flex-wrap: wrap; gap: 8pt; }
.metrics div { flex: 1 1 90pt; max-width: 200pt; padding: 7pt 9pt; border: 0.75pt solid #999; border-radius: 4pt; }
.metrics dt { font-size: 8.5pt; color: #444; }
.metrics dd { font-size: 17pt; font-weight: 700; }
.metrics small { font-size: 9pt; font-weight: 400; white-space: nowrap; }

.lists { display: grid; gap: 16pt; }
.lists + .lists { margin-top: 20pt; }
.lists h3 { font-size: 11pt; padding-bottom: 4pt; border-bottom: 0.75pt solid; }
.lists li, .checklist li { padding: 3.5pt 0; border-bottom: 0.5pt solid #ccc; }

.checklist li { display: flex; gap: 8pt; }
.checklist .label { flex: 1; }
.checklist .detail { max-width: 40%; text-align: right; color: #444; }
.checkbox { flex: none; width: 11pt; height: 11pt; margin-top: 1pt; border: 0.75pt solid; border-radius: 2pt; }
.checkbox svg { display: block; }

.badge {
  display: flex; align-items: center; gap: 6pt; width: fit-content; padding: 4pt 14pt 4pt 10pt;
  border: 3pt double; border-radius: 6pt; font-size: 14pt; font-weight: 700; letter-spacing: 1.5pt;
}
.badge svg { flex: none; width: 15pt; height: 15pt; }

.fields, .signatures { display: grid; grid-template-columns: 1fr 1fr; gap: 7pt 18pt; font-size: 8.5pt; color: #444; }
.fields div { padding-bottom: 19pt; border-bottom: 0.75pt solid #000; }
.signatures { margin-top: 16pt; }
.signatures div { min-height: 66pt; padding: 6pt 8pt; border: 0.75pt solid #000; border-radius: 4pt; }

figure svg { display: block; width: 100%; margin-top: 3pt; overflow: visible; }
figure text { font-size: 8px; fill: #444; }
figure .end { text-anchor: end; }
figure .middle, figure .value { text-anchor: middle; }
figure .value { font-weight: 700; fill: #000; }
figure .grid { stroke: #ddd; stroke-width: 0.5; }
figure .reference { stroke: #444; stroke-width: 0.75; stroke-dasharray: 4 3; }
figure polyline { fill: none; stroke: #000; stroke-width: 1.3; stroke-linejoin: round; }
`;

export function renderStylesheet({ width, height }: PageSize): string {
  const { top, right, bottom, left } = PAGE_MARGINS;
  const margin = `${top}pt ${right}pt ${bottom}pt ${left}pt`;
  return `@page { size: ${width}pt ${height}pt; margin: ${margin}; }${CONTENT_RULES}${CERTIFICATE_RULES}`;
}
