import { RosterError } from './errors';
import { MAX_FIRST_NAME_LENGTH, MAX_ROSTER_STUDENTS } from './limits';
import { detectRosterMapping } from './mapping';
import {
  capitalizeFirstName,
  getInitial,
  isPersonName,
  removeListMarker,
  splitFullName,
  splitListItem,
  type NameParts,
} from './names';
import { readRosterText } from './readText';
import { countFilledCells } from './text';
import type {
  Roster,
  RosterField,
  RosterGrid,
  RosterMapping,
  RosterName,
  RosterSkippedLine,
} from './types';
import {
  isStaffRole,
  parseBirthYear,
  parseClassHeading,
  parseSex,
  usesBoyGirlNotation,
} from './values';

type SkipCause = RosterSkippedLine['cause'];

const MISSING_VALUE = /^([-–—?.]*|n\/?a|null)$/i;
const MAX_FULL_NAME_WORD_COUNT = 8;

function getCell(row: string[], mapping: RosterMapping, field: RosterField): string {
  return row[mapping.fields.indexOf(field)] ?? '';
}

/** Returns the whole names of `row`. `fullName` is empty when the mapping has no such column. */
export function readNameParts(
  row: string[],
  mapping: RosterMapping,
): NameParts & { fullName: string; details: string } {
  const getName = (field: RosterField): string => removeListMarker(getCell(row, mapping, field));
  const { name: fullName, details } = splitListItem(getCell(row, mapping, 'fullName'));
  const parts = splitFullName(fullName, mapping);
  const firstName = getName('preferredFirstName') || getName('firstName') || parts.firstName;
  const lastName = getName('preferredLastName') || getName('lastName') || parts.lastName;
  return { firstName, lastName, fullName, details };
}

function readName(row: string[], mapping: RosterMapping): RosterName | SkipCause {
  if (isStaffRole(getCell(row, mapping, 'role'))) return 'notAStudent';
  const { firstName, lastName, fullName, details } = readNameParts(row, mapping);
  if (!firstName) return isPersonName(lastName) ? 'missingFirstName' : 'notAName';
  if (!isPersonName(firstName) || (fullName && !isPersonName(fullName))) return 'notAName';
  if (fullName.split(' ').length > MAX_FULL_NAME_WORD_COUNT) return 'notAName';
  // "Page 2", "Basketball 2027", or "Total" followed by a count.
  if (!lastName && /^\d/.test(details)) return 'notAName';
  if (!fullName && /[:@=]/.test(lastName)) return 'notAName';
  // A sentence in the first-name column is a footer.
  if (!lastName && countFilledCells(row) === 1 && /\d|( .*){3}/.test(firstName)) return 'notAName';
  if (firstName.length > MAX_FIRST_NAME_LENGTH) return 'nameTooLong';
  return { firstName: capitalizeFirstName(firstName), lastInitial: getInitial(lastName) };
}

/**
 * Returns the students of `grid`. A student's class comes from the class column or else from the
 * nearest title row above that names one. Throws a `RosterError`.
 */
export function extractRoster(grid: RosterGrid, mapping: RosterMapping): Roster {
  const roster: Roster = { students: [], skippedLines: [], invalidValues: [] };
  const headerRowIndex = mapping.headerRowIndex ?? -1;
  const headerRow = grid.rows[headerRowIndex] ?? [];
  const headerText = headerRow.join('');
  const isGGirl = usesBoyGirlNotation(
    getCell(headerRow, mapping, 'sex'),
    grid.rows.map((row) => getCell(row, mapping, 'sex')),
  );
  let headingClassLabel: string | null = null;

  for (const [rowIndex, row] of grid.rows.entries()) {
    const rowText = row.join('');
    if (rowText === '' || rowText === headerText) continue;
    const lineNumber = rowIndex + 1;
    const name = rowIndex < headerRowIndex ? 'notAName' : readName(row, mapping);
    if (typeof name === 'string') {
      roster.skippedLines.push({ lineNumber, cause: name });
      if (name === 'notAName') {
        headingClassLabel = parseClassHeading(row.filter(Boolean).join(' ')) ?? headingClassLabel;
      }
      continue;
    }
    if (roster.students.length === MAX_ROSTER_STUDENTS) {
      throw new RosterError({ code: 'tooManyStudents', maxStudentCount: MAX_ROSTER_STUDENTS });
    }

    const values = {
      sex: parseSex(getCell(row, mapping, 'sex'), isGGirl),
      birthDate: parseBirthYear(getCell(row, mapping, 'birthDate')),
    };
    for (const field of ['sex', 'birthDate'] as const) {
      const value = getCell(row, mapping, field);
      if (values[field] === null && !MISSING_VALUE.test(value)) {
        roster.invalidValues.push({ lineNumber, field, value });
      }
    }
    const classLabel = getCell(row, mapping, 'classLabel') || headingClassLabel;
    roster.students.push({
      ...name,
      sex: values.sex,
      birthYear: values.birthDate,
      classLabel,
      lineNumber,
    });
  }

  if (roster.students.length === 0) throw new RosterError({ code: 'noNamesFound' });
  return roster;
}

/** Reads delimited text or a pasted list with the detected mapping. Throws a `RosterError`. */
export function parseRoster(text: string): Roster {
  const grid = readRosterText(text);
  return extractRoster(grid, detectRosterMapping(grid));
}
