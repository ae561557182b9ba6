import type { SessionRow, StudentRow } from '@chalkline/api';
import {
  filterSessions,
  formatStudentName,
  groupTermResults,
  sortByValue,
  sortStudents,
  summarizeTerm,
  SWIM_STEP_COUNT,
  type TermFilter,
  type TermResultGroup,
  type TermSummary,
} from '@chalkline/domain';
import { selectChildRows, selectRow, selectSessionResults } from '@chalkline/sync';
import type { Locale } from '@/locales';
import type { RootState } from '@/store';
import type { Tone } from '@/theme';
import { findResultDefinition, findTool } from '@/tools/registry';

export interface TermRow extends TermSummary {
  student: StudentRow;
  name: string;
}

/** Texts are functions, so that opening the table formats only the columns on screen. */
export interface TermColumn {
  key: string;
  tone: Tone;
  getTitle: () => string;
  /** A unit or a date. */
  getCaption: () => string;
  /** The unit of `getValue`, if the caption is not one. */
  getUnit?: () => string;
  getValue: (row: TermRow) => number | null;
  getText: (row: TermRow) => string | null;
  /** The decimals of `getValue` in a spreadsheet; by default as many as it has. */
  fractionDigits?: number;
}

export interface TermModel {
  sessions: SessionRow[];
  /** In alphabetical order. */
  rows: TermRow[];
  columns: TermColumn[];
}

/** A null `columnKey` sorts by name. */
export interface TermSort {
  columnKey: string | null;
  isDescending: boolean;
}

function buildSummaryColumns({ t, formatNumber }: Locale): TermColumn[] {
  const buildColumn = (
    key: keyof TermSummary,
    title: string,
    caption: string,
    tone: Tone,
    fractionDigits = 0,
  ): TermColumn => ({
    key,
    tone,
    fractionDigits,
    getTitle: () => title,
    getCaption: () => caption,
    getValue: (row) => row[key],
    getText: ({ [key]: value }) => (value === null ? null : formatNumber(value, fractionDigits)),
  });
  const stepsUnit = t('termTable.stepsUnit', { total: SWIM_STEP_COUNT });
  return [
    buildColumn('masKmh', t('records.mas'), t('common.speedUnit'), 'accent', 1),
    buildColumn('swimStepCount', t('records.swimming'), stepsUnit, 'info'),
    buildColumn(
      'engagement',
      t('termTable.engagement'),
      t('termTable.engagementUnit'),
      'success',
      1,
    ),
    buildColumn('absentCount', t('termTable.absent'), t('termTable.sessionsUnit'), 'warning'),
    buildColumn('excusedCount', t('termTable.excused'), t('termTable.sessionsUnit'), 'warning'),
  ];
}

function buildResultColumn(group: TermResultGroup, state: RootState, locale: Locale): TermColumn[] {
  const definition = findResultDefinition(group.tool);
  const [firstResult] = group.resultByStudentId.values();
  if (!definition || !firstResult) return [];
  const instance = selectRow(state, 'toolInstance', group.toolInstanceId ?? '');
  const column: TermColumn = {
    key: group.key,
    tone: definition.tone,
    getTitle: () =>
      (instance && findTool(instance.tool)?.getInstanceTitle(instance, locale)) ??
      definition.getName(locale),
    getCaption: () => locale.formatDate(group.session.date, 'short'),
    getUnit: () => locale.t(`tools.numericUnits.${definition.getNumericUnit(firstResult)}`),
    getValue({ student }) {
      const result = group.resultByStudentId.get(student.id);
      return result ? definition.getNumericValue(result) : null;
    },
    getText({ student }) {
      const result = group.resultByStudentId.get(student.id);
      // A cell shows no rank, so it needs none of the instance's other Results.
      return result ? definition.describe(result, locale, []).value : null;
    },
  };
  return [column];
}

export function buildTermModel(
  state: RootState,
  classId: string,
  filter: TermFilter,
  locale: Locale,
): TermModel {
  const sessions = filterSessions(selectChildRows(state, 'session', classId), filter);
  const rows = sortStudents(selectChildRows(state, 'student', classId)).map((student) => {
    const studentRows = {
      results: selectChildRows(state, 'result', student.id),
      swimSteps: selectChildRows(state, 'swimStep', student.id),
      exemptions: selectChildRows(state, 'exemption', student.id),
    };
    const summary = summarizeTerm(studentRows, sessions, filter.toDate);
    return { student, name: formatStudentName(student), ...summary };
  });
  const groups = groupTermResults(sessions, (sessionId) => selectSessionResults(state, sessionId));
  const resultColumns = groups.flatMap((group) => buildResultColumn(group, state, locale));
  return { sessions, rows, columns: [...buildSummaryColumns(locale), ...resultColumns] };
}

export function sortTermRows(
  { rows, columns }: TermModel,
  { columnKey, isDescending }: TermSort,
): TermRow[] {
  if (columnKey === null) return isDescending ? [...rows].reverse() : rows;
  const column = columns.find(({ key }) => key === columnKey);
  return column ? sortByValue(rows, column.getValue, isDescending) : rows;
}
