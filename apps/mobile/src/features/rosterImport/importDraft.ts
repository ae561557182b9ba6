import type { ClassRow, StudentRow } from '@chalkline/api';
import {
  findCurrentClass,
  getClassKey,
  planClassImport,
  readRosterSheets,
  type ClassMembers,
  type ImportCorrections,
  type ImportEntry,
  type RosterContent,
  type RosterLine,
  type RosterSheet,
  type StudentHistory,
} from '@chalkline/domain';
import { MAX_CLASS_TEXT_LENGTH, type ClassValues } from '@/features/classes/classSchema';

/** A list's sheets with what they hold under their current mappings. */
export interface ImportSource extends RosterContent {
  sheets: readonly RosterSheet[];
}

export interface EarlierStudent extends StudentRow {
  className: string;
  schoolYear: string;
  history: StudentHistory;
}

/** Everything that the teacher decided in the preview. */
export interface ImportDraft extends ImportCorrections {
  /** Null until the teacher chooses among the list's classes. */
  selectedLabels: ReadonlySet<string> | null;
  classValuesByLabel: ReadonlyMap<string, ClassValues>;
  earlierStudentByKey: ReadonlyMap<string, EarlierStudent>;
}

export const EMPTY_DRAFT: ImportDraft = {
  edits: new Map(),
  excludedKeys: new Set(),
  selectedLabels: null,
  classValuesByLabel: new Map(),
  earlierStudentByKey: new Map(),
};

export interface ImportDestination {
  /** Receives every student. Without it, each class of the list becomes a class. */
  targetClass: ClassRow | undefined;
  schoolYear: string;
  classes: readonly ClassRow[];
  getMembers: (classId: string) => ClassMembers | undefined;
}

/** The students bound for one class. */
export interface ImportGroup {
  key: string;
  labels: string[];
  /** The name is empty until the teacher gives one. */
  values: ClassValues;
  /** Undefined for a class that the import creates. */
  members: ClassMembers | undefined;
  entries: ImportEntry[];
}

/** Throws a `RosterError` past the student limit. */
export function readImportSource(sheets: readonly RosterSheet[]): ImportSource {
  return { sheets, ...readRosterSheets(sheets) };
}

/** Groups `lines` by class label, which is empty for the lines that have none. */
export function groupLinesByLabel(lines: readonly RosterLine[]): Map<string, RosterLine[]> {
  const linesByLabel = new Map<string, RosterLine[]>();
  for (const line of lines) {
    const group = linesByLabel.get(line.classLabel ?? '') ?? [];
    group.push(line);
    linesByLabel.set(line.classLabel ?? '', group);
  }
  return linesByLabel;
}

/** By default every class is created, and a target class takes its own label, or else the first. */
function getSelectedLabels(
  labels: string[],
  { selectedLabels }: ImportDraft,
  targetClass: ClassRow | undefined,
): string[] {
  const chosenLabels = labels.filter((label) => selectedLabels?.has(label));
  if (chosenLabels.length > 0) return chosenLabels;
  if (!targetClass) return labels;
  const ownLabels = labels.filter(
    (name) => getClassKey({ ...targetClass, name }) === getClassKey(targetClass),
  );
  return ownLabels.length > 0 ? ownLabels : labels.slice(0, 1);
}

export function buildImportGroups(
  lines: readonly RosterLine[],
  draft: ImportDraft,
  { targetClass, schoolYear, classes, getMembers }: ImportDestination,
): ImportGroup[] {
  const linesByLabel = groupLinesByLabel(lines);
  const groupByKey = new Map<string, Pick<ImportGroup, 'labels' | 'values'>>();
  for (const label of getSelectedLabels([...linesByLabel.keys()], draft, targetClass)) {
    const defaultValues = { name: label.slice(0, MAX_CLASS_TEXT_LENGTH), level: '', schoolYear };
    const values = targetClass ?? draft.classValuesByLabel.get(label) ?? defaultValues;
    const group = groupByKey.get(getClassKey(values)) ?? { labels: [], values };
    group.labels.push(label);
    groupByKey.set(getClassKey(values), group);
  }
  return [...groupByKey].map(([key, { labels, values }]) => {
    const classRow = targetClass ?? findCurrentClass(classes, values);
    const members = classRow && getMembers(classRow.id);
    const groupLines = labels.flatMap((label) => linesByLabel.get(label) ?? []);
    return { key, labels, values, members, entries: planClassImport(groupLines, draft, members) };
  });
}

export function listEntries(groups: readonly ImportGroup[]): ImportEntry[] {
  return groups.flatMap(({ entries }) => entries);
}

export function countEntries(
  entries: readonly ImportEntry[],
  status: ImportEntry['status'],
): number {
  return entries.filter((entry) => entry.status === status).length;
}

/** A class without a new student is neither created nor changed. */
export function filterChangedGroups(groups: readonly ImportGroup[]): ImportGroup[] {
  return groups.filter(({ entries }) => countEntries(entries, 'new') > 0);
}

export function setClassValues(
  draft: ImportDraft,
  { labels }: ImportGroup,
  values: ClassValues,
): ImportDraft {
  const changes = labels.map((label) => [label, values] as const);
  return { ...draft, classValuesByLabel: new Map([...draft.classValuesByLabel, ...changes]) };
}

export function renameEntries(
  draft: ImportDraft,
  entries: readonly ImportEntry[],
  firstNameByKey: ReadonlyMap<string, string>,
): ImportDraft {
  const edits = new Map(draft.edits);
  for (const { line, student } of entries) {
    const firstName = firstNameByKey.get(line.key);
    if (firstName && firstName !== student.firstName)
      edits.set(line.key, { ...student, firstName });
  }
  return { ...draft, edits };
}
