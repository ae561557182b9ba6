import type { Schemas } from '@chalkline/api';
import {
  buildObservationPayload,
  getMarkValue,
  setMark,
  type ObservationSettings,
} from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { IconButton, ListCard } from '@/components/ui';
import { UnavailableStudentRow } from '@/components/UnavailableStudentRow';
import { useLocale } from '@/hooks/useLocale';
import { useReportExport } from '@/hooks/useReportExport';
import type { RosterEntry } from '@/hooks/useRoster';
import { useInstanceResults, useStudentResult, useToolWriter } from '../shared';
import { ClassTable, ItemPager, MarkingScreen, ScrollArea } from '../shared/marking';
import { MarkRow } from './MarkRow';
import { formatMark, formatObservationScore, type ObservationContext } from './observationFormat';
import { buildBlankSheet } from './observationReports';
import { useGridSnapshot } from './useGridSnapshot';

interface SheetProps {
  context: ObservationContext;
  settings: ObservationSettings;
}

interface MarkCellProps extends SheetProps {
  entry: RosterEntry;
  criterion: Schemas['ObservationCriterion'];
  label: string;
}

function MarkCell({ context, settings, entry, criterion, label }: MarkCellProps): ReactElement {
  const writer = useToolWriter(context);
  const studentId = entry.student.id;
  const marks = useStudentResult(context.instanceId, studentId, 'observation')?.payload.marks ?? [];
  const recordMark = (value: number | null): void => {
    const payload = buildObservationPayload(settings, setMark(marks, criterion, value));
    writer.record(
      `${entry.name}, ${criterion.label}`,
      writer.buildResultUpdate(studentId, 'observation', payload),
    );
  };
  return (
    <MarkRow
      label={label}
      mode={settings.mode}
      value={getMarkValue(marks, criterion.id)}
      onChange={recordMark}
    />
  );
}

function CriterionView({
  criterionIndex,
  onChangeIndex,
  ...sheetProps
}: SheetProps & {
  criterionIndex: number;
  onChangeIndex: (index: number) => void;
}): ReactElement | null {
  const { t } = useLocale();
  const sheets = useSheets();
  const { criteria } = sheetProps.settings;
  // Another device may have removed criteria.
  const index = Math.min(criterionIndex, criteria.length - 1);
  const criterion = criteria[index];
  if (!criterion) return null;

  const openCriterionList = (): void =>
    sheets.openMenu({
      title: t('observation.chooseCriterion'),
      items: criteria.map(({ label }, itemIndex) => ({
        label,
        icon: itemIndex === index ? 'radiobox-marked' : 'radiobox-blank',
        onPress: () => onChangeIndex(itemIndex),
      })),
    });
  return (
    <>
      <ItemPager
        overline={t('observation.criterionOf', { number: index + 1, total: criteria.length })}
        title={criterion.label}
        index={index}
        itemCount={criteria.length}
        onChange={onChangeIndex}
        onOpenList={openCriterionList}
      />
      <ScrollArea>
        <ListCard>
          {sheetProps.context.roster.map((entry) =>
            entry.status === 'present' ? (
              <MarkCell
                key={entry.student.id}
                {...sheetProps}
                entry={entry}
                criterion={criterion}
                label={entry.name}
              />
            ) : (
              <UnavailableStudentRow key={entry.student.id} entry={entry} />
            ),
          )}
        </ListCard>
      </ScrollArea>
    </>
  );
}

function GridView({
  context,
  settings,
  onSelectStudent,
}: SheetProps & { onSelectStudent: (studentId: string) => void }): ReactElement {
  const resultByStudentId = useInstanceResults(context.instanceId, 'observation');
  const getCell = (studentId: string, criterionId: string): string | undefined => {
    const value = getMarkValue(resultByStudentId.get(studentId)?.payload.marks ?? [], criterionId);
    return value === null ? undefined : formatMark(value, settings.mode);
  };
  return (
    <ClassTable
      roster={context.roster}
      columns={settings.criteria}
      getCell={getCell}
      onSelectStudent={onSelectStudent}
    />
  );
}

export function ObservationSheet({
  onEditGrid,
  ...sheetProps
}: SheetProps & { onEditGrid: () => void }): ReactElement {
  const { context, settings } = sheetProps;
  const locale = useLocale();
  const { t } = locale;
  const { printReport } = useReportExport();
  const [criterionIndex, setCriterionIndex] = useState(0);
  useGridSnapshot(context.instanceId);

  return (
    <MarkingScreen
      context={context}
      tool="observation"
      title={settings.title || t('observation.name')}
      actions={
        <IconButton icon="tune-variant" label={t('observation.editGrid')} onPress={onEditGrid} />
      }
      exportItems={[
        {
          label: t('observation.printBlank'),
          description: t('observation.printBlankDescription'),
          icon: 'clipboard-edit-outline',
          onPress: () => void printReport(buildBlankSheet({ ...context, locale }, settings)),
        },
      ]}
      tabLabels={{ item: t('observation.criterionTab'), table: t('observation.gridTab') }}
      itemView={
        <CriterionView
          {...sheetProps}
          criterionIndex={criterionIndex}
          onChangeIndex={setCriterionIndex}
        />
      }
      renderStudentView={(entry) => (
        <ListCard>
          {settings.criteria.map((criterion) => (
            <MarkCell
              key={criterion.id}
              {...sheetProps}
              entry={entry}
              criterion={criterion}
              label={criterion.label}
            />
          ))}
        </ListCard>
      )}
      renderTable={(openStudent) => <GridView {...sheetProps} onSelectStudent={openStudent} />}
      formatResult={({ payload }) => formatObservationScore(payload, locale)}
    />
  );
}
