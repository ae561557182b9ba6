import { RosterError } from './errors';
import { extractRoster, readNameParts } from './extractRoster';
import { MAX_ROSTER_STUDENTS } from './limits';
import { detectRosterMapping, swapRosterNames } from './mapping';
import { isAmbiguousName, isUnmarkedName } from './names';
import type {
  Roster,
  RosterGrid,
  RosterInvalidValue,
  RosterMapping,
  RosterSkippedLine,
  RosterStudent,
} from './types';

export interface RosterSheet {
  grid: RosterGrid;
  mapping: RosterMapping;
}

export interface RosterLine extends RosterStudent {
  /** Identifies the line among all sheets, under any mapping. */
  key: string;
  /** The whole name as the list has it. It is shown in the preview and never stored. */
  sourceName: string;
  /** The name has three words or more, and nothing marks where the last name starts. */
  isNameAmbiguous: boolean;
}

/** A line that was skipped, or a value that was not read. */
export interface RosterNotice {
  sheetName: string | null;
  lineNumber: number;
  cause: RosterSkippedLine['cause'] | RosterInvalidValue['field'];
  text: string;
}

export interface RosterContent {
  lines: RosterLine[];
  notices: RosterNotice[];
}

export function detectRosterSheets(grids: readonly RosterGrid[]): RosterSheet[] {
  return grids.map((grid) => ({ grid, mapping: detectRosterMapping(grid) }));
}

function extractSheet({ grid, mapping }: RosterSheet): Roster {
  try {
    return extractRoster(grid, mapping);
  } catch (error) {
    if (!(error instanceof RosterError && error.details.code === 'noNamesFound')) throw error;
    const skippedLines = grid.rows.flatMap((row, index) =>
      row.some(Boolean) ? [{ lineNumber: index + 1, cause: 'notAName' as const }] : [],
    );
    return { students: [], skippedLines, invalidValues: [] };
  }
}

/**
 * Reads all `sheets`, possibly to no line. When several hold students, a sheet's name is the class
 * of those who have none. Throws a `RosterError` past the student limit.
 */
export function readRosterSheets(sheets: readonly RosterSheet[]): RosterContent {
  const rosters = sheets.map((sheet) => ({ ...sheet, ...extractSheet(sheet) }));
  if (rosters.reduce((count, { students }) => count + students.length, 0) > MAX_ROSTER_STUDENTS) {
    throw new RosterError({ code: 'tooManyStudents', maxStudentCount: MAX_ROSTER_STUDENTS });
  }
  const hasSeveralLists = rosters.filter(({ students }) => students.length > 0).length > 1;

  const lines = rosters.flatMap(({ grid, mapping, students }, sheetIndex) =>
    students.map((student): RosterLine => {
      const row = grid.rows[student.lineNumber - 1] ?? [];
      const { fullName, firstName, lastName } = readNameParts(row, mapping);
      return {
        ...student,
        classLabel: student.classLabel ?? (hasSeveralLists ? grid.sheetName : null),
        key: `${sheetIndex}:${student.lineNumber}`,
        sourceName: fullName || `${firstName} ${lastName}`.trim(),
        isNameAmbiguous: isAmbiguousName(fullName),
      };
    }),
  );
  const notices = rosters.flatMap(({ grid: { rows, sheetName }, skippedLines, invalidValues }) =>
    [
      ...skippedLines.map(({ lineNumber, cause }) => {
        const text = rows[lineNumber - 1]?.filter(Boolean).join(' ') ?? '';
        return { sheetName, lineNumber, cause, text };
      }),
      ...invalidValues.map(({ lineNumber, field, value }) => ({
        sheetName,
        lineNumber,
        cause: field,
        text: value,
      })),
    ].sort((left, right) => left.lineNumber - right.lineNumber),
  );
  return { lines, notices };
}

/**
 * Exchanges first and last names. Marked names ("MOREAU Hugo") are taken to be right while the
 * sheet has unmarked ones to exchange; otherwise the marks are what the teacher corrects.
 */
export function swapSheetNames(sheet: RosterSheet): RosterSheet {
  const { grid, mapping } = sheet;
  const hasUnmarkedName = extractSheet(sheet).students.some(({ lineNumber }) =>
    isUnmarkedName(readNameParts(grid.rows[lineNumber - 1] ?? [], mapping).fullName),
  );
  const isMarkInverted = hasUnmarkedName ? mapping.isMarkInverted : !mapping.isMarkInverted;
  return { grid, mapping: { ...swapRosterNames(mapping), isMarkInverted } };
}
