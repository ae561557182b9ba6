import { ENGAGED_LEVEL } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { NotFoundScreen } from '@/components/ErrorScreens';
import { Button, IconButton, ListCard, Screen, SegmentedControl } from '@/components/ui';
import { UndoDoneFooter } from '@/components/UndoDoneFooter';
import { NoStudentsState } from '@/features/students/NoStudentsState';
import { useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { useReportExport } from '@/hooks/useReportExport';
import { filterPresent, listStudentIds } from '@/hooks/useRoster';
import { useChildRows } from '@/hooks/useRows';
import { useVisitScopeId } from '@/hooks/useVisitScopeId';
import { TOOLS } from '@/tools/registry';
import { formatSessionLabel } from '@/tools/shared';
import type { SessionContext } from '@/tools/types';
import { RecordedList } from '../RecordedList';
import { useSessionContext } from '../useSessionContext';
import { EngagementCounts } from './EngagementCounts';
import { FeedbackRow } from './FeedbackRow';
import { buildCombinedReport, buildSummaryReport } from './summaryReport';
import { useFeedbackRecorder, useSessionFeedback } from './useFeedback';

export function SummaryScreen(): ReactElement {
  const context = useSessionContext();
  return context ? <SummaryContent context={context} /> : <NotFoundScreen />;
}

function SummaryContent({ context }: { context: SessionContext }): ReactElement {
  const { classRow, session, roster } = context;
  const locale = useLocale();
  const { t } = locale;
  const store = useAppStore();
  const { openExportMenu } = useReportExport();
  const [view, setView] = useState<'feedback' | 'recorded'>('feedback');
  const scopeId = useVisitScopeId();
  const recordFeedback = useFeedbackRecorder(session, scopeId);
  const results = useSessionFeedback(session.id);
  const instanceCount = useChildRows('toolInstance', session.id).length;

  const presentIds = listStudentIds(filterPresent(roster));
  const unratedIds = presentIds.filter((id) => !results.has(id));
  const ratedCount = presentIds.length - unratedIds.length;
  const bulkTarget = ratedCount === 0 ? 'everyone' : 'remaining';

  const feedbackView = (
    <>
      <EngagementCounts levels={presentIds.map((id) => results.get(id)?.payload.level)} />
      <Button
        isCompact
        variant="secondary"
        icon="check-all"
        label={t(unratedIds.length > 0 ? `summary.setEngaged.${bulkTarget}` : 'summary.complete')}
        disabled={unratedIds.length === 0}
        onPress={() =>
          recordFeedback(t(`summary.undoLabels.${bulkTarget}`), unratedIds, {
            level: ENGAGED_LEVEL,
          })
        }
      />
      <ListCard>
        {roster.map((entry) => (
          <FeedbackRow
            key={entry.student.id}
            entry={entry}
            feedback={results.get(entry.student.id)?.payload}
            recordFeedback={recordFeedback}
          />
        ))}
      </ListCard>
    </>
  );

  return (
    <Screen
      title={t('summary.title')}
      overline={formatSessionLabel(context)}
      actions={
        <IconButton
          icon="printer-outline"
          label={t('common.export.open')}
          onPress={() => openExportMenu(buildSummaryReport(context, store.getState(), locale))}
        />
      }
      footer={<UndoDoneFooter scopeId={scopeId} />}
    >
      <SegmentedControl
        label={t('common.view')}
        options={[
          {
            value: 'feedback',
            label: t('summary.feedbackTab', { rated: ratedCount, total: presentIds.length }),
          },
          { value: 'recorded', label: t('summary.recordedTab', { total: instanceCount }) },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'recorded' && <RecordedView context={context} />}
      {view === 'feedback' &&
        (roster.length > 0 ? feedbackView : <NoStudentsState classId={classRow.id} />)}
    </Screen>
  );
}

function RecordedView({ context }: { context: SessionContext }): ReactElement {
  const locale = useLocale();
  const store = useAppStore();
  const { printReport } = useReportExport();
  const instances = useChildRows('toolInstance', context.session.id);
  return (
    <>
      <RecordedList context={context} />
      <Button
        variant="secondary"
        icon="printer-outline"
        label={locale.t('summary.printSummary')}
        onPress={() => printReport(buildSummaryReport(context, store.getState(), locale))}
      />
      {TOOLS.map((tool) => {
        const labels = tool.getCombinedReportLabels?.(locale);
        if (!labels || !instances.some((instance) => instance.tool === tool.id)) return null;
        return (
          <Button
            key={tool.id}
            variant="secondary"
            icon="printer-eye"
            label={labels.button}
            onPress={() =>
              printReport(
                buildCombinedReport(tool.id, labels.title, context, store.getState(), locale),
              )
            }
          />
        );
      })}
    </>
  );
}
