import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import type { ExportableReport } from '@/hooks/useReportExport';
import { filterPresent } from '@/hooks/useRoster';
import { ToolScreen } from '../shared';
import { ScrollArea } from '../shared/marking';
import { ClassOverview, PrintAllButton } from './ClassOverview';
import { selectCurrentStep, StepView, ValidateEveryoneButton } from './StepView';
import { SwimmerScreen } from './SwimmerScreen';
import { buildSwimmingReport } from './swimmingReports';
import { useSessionSwimWriter, type SwimmingContext } from './useSessionSwimWriter';

function ClassScreen({ context }: { context: SwimmingContext }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { roster } = context;
  const store = useAppStore();
  const writer = useSessionSwimWriter(context, 'step');
  const [view, setView] = useState(
    (context.instance ?? context.previousInstance)?.settings.view ?? 'student',
  );
  const [stepNo, setStepNo] = useState(() => selectCurrentStep(store.getState(), roster));
  // Steps outlive a session, so the class table prints before this session has an instance.
  const buildReport = (): ExportableReport =>
    buildSwimmingReport({ ...context, state: store.getState(), locale });
  return (
    <ToolScreen
      context={{ ...context, buildReport }}
      title={t('swimming.title')}
      isScrollable={false}
      footer={
        view === 'student' ? (
          <PrintAllButton context={context} />
        ) : (
          <>
            <UndoButton scopeId={context.instanceId} />
            <ValidateEveryoneButton roster={roster} stepNo={stepNo} writer={writer} />
          </>
        )
      }
    >
      <SegmentedControl
        label={t('common.view')}
        options={[
          { value: 'student', label: t('marking.byStudent') },
          { value: 'step', label: t('swimming.stepTab') },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'student' ? (
        <ScrollArea>
          <ClassOverview context={context} />
        </ScrollArea>
      ) : (
        <StepView roster={roster} stepNo={stepNo} writer={writer} onChangeStep={setStepNo} />
      )}
    </ToolScreen>
  );
}

/** Shows the class, or the checklist of the route's `studentId`, which is a screen of its own. */
export function SwimmingScreen({ context }: { context: SwimmingContext }): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId?: string }>();
  const entry = filterPresent(context.roster).find(({ student }) => student.id === studentId);
  return entry ? (
    <SwimmerScreen context={context} entry={entry} />
  ) : (
    <ClassScreen context={context} />
  );
}
