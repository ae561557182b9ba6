import {
  adjustCount,
  alignCounts,
  buildCounterPayload,
  getCount,
  sumCounts,
  type CounterDefinition,
} from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { ChipGroup, Column, IconButton } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { useStudentResult, useToolWriter } from '../shared';
import { MarkingScreen, ScrollArea } from '../shared/marking';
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

function CounterView({
  counter,
  onSelect,
  ...sheetProps
}: SheetProps & {
  counter: CounterDefinition;
  onSelect: (counterId: string) => void;
}): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <ChipGroup
        isScrollable
        label={t('counter.action')}
        options={sheetProps.counters.map(({ id, label }) => ({ value: id, label }))}
        value={counter.id}
        onChange={onSelect}
      />
      <ScrollArea>
        <CountCardGrid>
          {sheetProps.context.roster.map((entry) =>
            entry.status === 'present' ? (
              <CountCell
                key={entry.student.id}
                {...sheetProps}
                entry={entry}
                counter={counter}
                view="counter"
              />
            ) : (
              <UnavailableCard key={entry.student.id} entry={entry} />
            ),
          )}
        </CountCardGrid>
      </ScrollArea>
    </>
  );
}

export function CounterSheet({
  onEditCounters,
  ...sheetProps
}: SheetProps & { onEditCounters: () => void }): ReactElement {
  const { context, counters } = sheetProps;
  const { t } = useLocale();
  const [counterId, setCounterId] = useState<string>();
  const selectedCounter = counters.find(({ id }) => id === counterId) ?? counters[0];

  return (
    <MarkingScreen
      context={context}
      tool="counter"
      title={t('counter.name')}
      actions={
        <IconButton icon="tune-variant" label={t('counter.editActions')} onPress={onEditCounters} />
      }
      tabLabels={{ item: t('counter.actionTab'), table: t('counter.totalsTab') }}
      itemView={
        selectedCounter && (
          <CounterView {...sheetProps} counter={selectedCounter} onSelect={setCounterId} />
        )
      }
      renderStudentView={(entry) => (
        <Column gap="sm">
          {counters.map((counter) => (
            <CountCell
              key={counter.id}
              {...sheetProps}
              entry={entry}
              counter={counter}
              view="student"
            />
          ))}
        </Column>
      )}
      renderTable={(openStudent) => <CounterTotals {...sheetProps} onSelectStudent={openStudent} />}
      formatResult={({ payload }) => t('counter.actionCount', { count: sumCounts(payload.counts) })}
    />
  );
}
