import {
  adjustCount,
  alignCounts,
  buildCounterPayload,
  getCount,
  sumCounts,
  type CounterDefinition,
} from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { ChipGroup, Column, IconButton, SegmentedControl } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { ToolScreen, useStudentResult, useToolWriter } from '../shared';
import {
  MarkingFooter,
  NobodyPresent,
  ScrollArea,
  StudentSelector,
  useSelectedStudent,
} from '../shared/marking';
import type { InstanceOf, ToolContext } from '../types';
import { CountCard, CountCardGrid, UnavailableCard } from './CountCards';
import { CounterTotals } from './CounterTotals';

interface SheetProps {
  context: ToolContext<InstanceOf<'counter'>>;
  counters: CounterDefinition[];
}

interface CountCellProps extends SheetProps {
  entry: RosterEntry;
  counter: CounterDefinition;
  view: 'counter' | 'student';
}

function CountCell({ context, counters, entry, counter, view }: CountCellProps): ReactElement {
  const { formatSigned } = useLocale();
  const writer = useToolWriter(context);
  const studentId = entry.student.id;
  const counts = useStudentResult(context.instanceId, studentId, 'counter')?.payload.counts ?? [];
  const recordAdjustment = (delta: number): void => {
    const payload = buildCounterPayload(
      adjustCount(alignCounts(counters, counts), counter.id, delta),
    );
    writer.record(
      `${entry.name}, ${formatSigned(delta)}\u00A0${counter.label}`,
      writer.buildResultUpdate(studentId, 'counter', payload),
    );
  };
  return (
    <CountCard
      label={view === 'student' ? counter.label : entry.name}
      isLarge={view === 'student'}
      value={getCount(counts, counter.id)}
      onAdjust={recordAdjustment}
    />
  );
}

export function CounterSheet({
  onEditCounters,
  ...sheetProps
}: SheetProps & { onEditCounters: () => void }): ReactElement {
  const { context, counters } = sheetProps;
  const { t } = useLocale();
  const [view, setView] = useState<'counter' | 'student' | 'totals'>('counter');
  const [counterId, setCounterId] = useState<string>();
  const [selectedEntry, selectStudent] = useSelectedStudent(context.roster);
  const selectedCounter = counters.find(({ id }) => id === counterId) ?? counters[0];

  const openStudent = (studentId: string): void => {
    selectStudent(studentId);
    setView('student');
  };

  return (
    <ToolScreen
      context={context}
      title={t('counter.name')}
      isScrollable={false}
      actions={
        <IconButton icon="tune-variant" label={t('counter.editActions')} onPress={onEditCounters} />
      }
      footer={<MarkingFooter instanceId={context.instanceId} />}
    >
      <SegmentedControl
        label={t('marking.view')}
        options={[
          { value: 'counter', label: t('counter.actionTab') },
          { value: 'student', label: t('marking.byStudent') },
          { value: 'totals', label: t('counter.totalsTab') },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'counter' && selectedCounter && (
        <>
          <ChipGroup
            isScrollable
            label={t('counter.action')}
            options={counters.map(({ id, label }) => ({ value: id, label }))}
            value={selectedCounter.id}
            onChange={setCounterId}
          />
          <ScrollArea>
            <CountCardGrid>
              {context.roster.map((entry) =>
                entry.status === 'present' ? (
                  <CountCell
                    key={entry.student.id}
                    {...sheetProps}
                    entry={entry}
                    counter={selectedCounter}
                    view={view}
                  />
                ) : (
                  <UnavailableCard key={entry.student.id} entry={entry} />
                ),
              )}
            </CountCardGrid>
          </ScrollArea>
        </>
      )}
      {view === 'student' && !selectedEntry && <NobodyPresent />}
      {view === 'student' && selectedEntry && (
        <>
          <StudentSelector
            context={context}
            tool="counter"
            selectedId={selectedEntry.student.id}
            formatResult={({ payload }) =>
              t('counter.actionCount', { count: sumCounts(payload.counts) })
            }
            onSelect={selectStudent}
          />
          <ScrollArea>
            <Column gap="sm">
              {counters.map((counter) => (
                <CountCell
                  key={counter.id}
                  {...sheetProps}
                  entry={selectedEntry}
                  counter={counter}
                  view={view}
                />
              ))}
            </Column>
          </ScrollArea>
        </>
      )}
      {view === 'totals' && <CounterTotals {...sheetProps} onSelectStudent={openStudent} />}
    </ToolScreen>
  );
}
