export { renderCsv } from './csv';
export { renderReportHtml } from './document';
export { preventWrapping } from './format';
export { getPageSize, PAGE_MARGINS, type PageSize } from './page';
export type * from './types';
