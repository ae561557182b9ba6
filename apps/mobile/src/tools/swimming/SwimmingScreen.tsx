import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent } from '@/hooks/useRoster';
import { ToolScreen } from '../shared';
import { ScrollArea } from '../shared/marking';
import { ClassOverview, PrintAllButton } from './ClassOverview';
import { selectCurrentStep, StepView, ValidateEveryoneButton } from './StepView';
import { SwimmerScreen } from './SwimmerScreen';
import { useSessionSwimWriter, type SwimmingContext } from './useSwimWriter';

function ClassScreen({ context }: { context: SwimmingContext }): ReactElement {
  const { t } = useLocale();
  const { roster } = context;
  const store = useAppStore();
  const writer = useSessionSwimWriter(context, 'step');
  const [view, setView] = useState(
    (context.instance ?? context.previousInstance)?.settings.view ?? 'student',
  );
  const [stepNo, setStepNo] = useState(() => selectCurrentStep(store.getState(), roster));
  return (
    <ToolScreen
      context={context}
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
        label={t('marking.view')}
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
