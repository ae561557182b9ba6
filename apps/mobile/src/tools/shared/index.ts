export { formatReportSubtitle, formatSessionLabel } from './sessionLabel';
export { buildTableReport } from './tableReport';
export * from './teams';
export { ToolScreen } from './ToolScreen';
export { indexResultsByStudent, useInstanceResults, useStudentResult } from './useInstanceResults';
export { useToolWriter, type ToolWriter } from './useToolWriter';
export { getToolHref } from './toolHref';
export { useToolClock, type ToolClock } from './useToolClock';
