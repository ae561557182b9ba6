import { escapeHtml } from './format';
import type { ReportBlock } from './types';

const SEAL_SCALLOP_COUNT = 28;
const SEAL_RADIUS = 46;
const LONG_NAME_LENGTH = 28;

function buildSealOutline(): string {
  const points = Array.from({ length: SEAL_SCALLOP_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / SEAL_SCALLOP_COUNT;
    return [Math.cos(angle), Math.sin(angle)].map((ratio) => (SEAL_RADIUS * ratio).toFixed(2));
  });
  return `M${points.join('A6.4 6.4 0 0 1 ')}`;
}

/** A swimmer above two waves, inside a scalloped ring. */
export const CERTIFICATE_SEAL =
  '<svg class="seal" viewBox="-52 -52 104 104" fill="none" stroke="#000" stroke-width="1.3" ' +
  `stroke-linecap="round" stroke-linejoin="round"><path d="${buildSealOutline()}"/>` +
  '<circle r="40"/><circle r="37" stroke-width="0.6"/><circle cx="15" cy="-7" r="5.5" fill="#000"/>' +
  '<path d="M-18 1l16-9 8 9M-2-8l-5-9 15-6" stroke-width="4"/>' +
  '<path d="M-25 9q5-4 10 0t10 0 10 0 10 0 10 0M-20 19q5 4 10 0t10 0 10 0 10 0" stroke-width="2.4"/>' +
  '</svg>';

export function renderRecipient(block: Extract<ReportBlock, { type: 'recipient' }>): string {
  const nameClass = block.name.length > LONG_NAME_LENGTH ? 'name long' : 'name';
  return (
    `<div class="recipient"><p>${escapeHtml(block.introduction)}</p>` +
    `<p class="${nameClass}">${escapeHtml(block.name)}</p>` +
    `<p>${escapeHtml(block.statement)}</p></div>`
  );
}

// Only iOS supports -webkit-touch-callout. It prints larger (see pagination.ts), so its frame is shorter.
export const CERTIFICATE_RULES = `
.recipient, .certificate h1 { font-family: Georgia, "Noto Serif", "Times New Roman", serif; text-align: center; }
.recipient { font-size: 10.5pt; font-style: italic; }
.recipient .name { font-size: 27pt; font-style: normal; font-weight: 700; line-height: 1.2; }
.recipient .long { font-size: 17pt; }

.certificate {
  position: relative; display: flex; flex-direction: column;
  min-height: 754pt; padding: 17pt 26pt 22pt; border: 2.25pt solid; font-size: 9pt;
}
@supports (-webkit-touch-callout: none) { .certificate { min-height: 704pt; } }
.certificate::before { content: ""; position: absolute; top: 3pt; right: 3pt; bottom: 3pt; left: 3pt; border: 0.5pt solid; }
.certificate > * + * { margin-top: 7pt; }
.certificate header { flex-direction: column; align-items: center; gap: 3pt; padding: 0; border: 0; }
.certificate .seal { width: 66pt; height: 66pt; }
.certificate h1 { font-size: 23pt; font-weight: 400; letter-spacing: 0; }
.certificate .subtitle { margin: 0; font-size: 8.5pt; text-align: center; letter-spacing: 0.5pt; }
.certificate .badge { align-self: center; margin-bottom: auto; padding-top: 2pt; padding-bottom: 2pt; font-size: 10.5pt; }
.certificate .badge svg { width: 12pt; height: 12pt; }
.certificate h2 { margin-top: 10pt; padding-bottom: 3pt; border-bottom: 0.75pt solid; font-size: 10pt; }
.certificate h2 + * { margin-top: 0; }
.certificate .recipient { margin-top: auto; padding: 6pt 0 4pt; }
.certificate .checklist li { align-items: center; padding: 2.5pt 0; }
.certificate .checkbox { margin: 0; }
.certificate .fields { gap: 4pt 18pt; }
.certificate .fields div { padding-bottom: 15pt; }
.certificate .signatures { margin-top: 11pt; }
.certificate .signatures div { min-height: 56pt; }
`;
