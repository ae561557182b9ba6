import type { ResultOf, ResultTool } from '@chalkline/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { MenuItem } from '@/components/sheets';
import { SegmentedControl } from '@/components/ui';
import { UndoDoneFooter } from '@/components/UndoDoneFooter';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import type { ToolContext } from '../../types';
import { ToolScreen } from '../ToolScreen';
import { NobodyPresent } from './NobodyPresent';
import { ScrollArea } from './ScrollArea';
import { StudentSelector } from './StudentSelector';
import { useSelectedStudent } from './useSelectedStudent';

interface MarkingScreenProps<Tool extends ResultTool> {
  context: ToolContext;
  tool: Tool;
  title: string;
  actions: ReactNode;
  exportItems?: MenuItem[];
  tabLabels: { item: string; table: string };
  /** One item, such as a criterion, for the whole class. */
  itemView: ReactNode;
  /** Every item for one student. */
  renderStudentView: (entry: RosterEntry) => ReactNode;
  renderTable: (openStudent: (studentId: string) => void) => ReactNode;
  formatResult: (result: ResultOf<Tool>) => string;
}

/** A grid of items by students, in three views: by item, by student, and the whole table. */
export function MarkingScreen<Tool extends ResultTool>({
  tool,
  tabLabels,
  itemView,
  renderStudentView,
  renderTable,
  formatResult,
  ...screenProps
}: MarkingScreenProps<Tool>): ReactElement {
  const { context } = screenProps;
  const { t } = useLocale();
  const [view, setView] = useState<'item' | 'student' | 'table'>('item');
  const [entry, selectStudent] = useSelectedStudent(context.roster);
  const openStudent = (studentId: string): void => {
    selectStudent(studentId);
    setView('student');
  };

  return (
    <ToolScreen
      {...screenProps}
      isScrollable={false}
      isWide={view === 'table'}
      footer={<UndoDoneFooter scopeId={context.instanceId} />}
    >
      <SegmentedControl
        label={t('common.view')}
        options={[
          { value: 'item', label: tabLabels.item },
          { value: 'student', label: t('marking.byStudent') },
          { value: 'table', label: tabLabels.table },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'item' && itemView}
      {view === 'student' && !entry && <NobodyPresent />}
      {view === 'student' && entry && (
        <>
          <StudentSelector
            context={context}
            tool={tool}
            selectedId={entry.student.id}
            formatResult={formatResult}
            onSelect={selectStudent}
          />
          <ScrollArea>{renderStudentView(entry)}</ScrollArea>
        </>
      )}
      {view === 'table' && renderTable(openStudent)}
    </ToolScreen>
  );
}
