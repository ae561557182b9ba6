import type { ToolInstanceRow } from '@chalkline/api';
import { selectInstanceResults } from '@chalkline/sync';
import type { ExportableReport } from '@/hooks/useReportExport';
import type { Locale } from '@/locales';
import type { RootState } from '@/store';
import { findTool } from '@/tools/registry';
import type { SessionContext } from '@/tools/types';

/** Requires a tool whose definition has `buildReport`. */
export function buildInstanceReport(
  instance: ToolInstanceRow,
  sessionContext: SessionContext,
  state: RootState,
  locale: Locale,
): ExportableReport {
  const results = selectInstanceResults(state, instance.id);
  const report = findTool(instance.tool)?.buildReport?.({
    ...sessionContext,
    instance,
    results,
    state,
    locale,
  });
  if (!report) throw new Error(`tool=${instance.tool} defines no buildReport`);
  return report;
}
