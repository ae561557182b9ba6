/** The cells of a text file, a pasted list or one worksheet. `rows[i]` is line `i + 1`. */
export interface RosterGrid {
  sheetName: string | null;
  rows: string[][];
}

/** A `preferred` name (nom d'usage) replaces the legal one on rows where it is filled in. */
export type RosterField =
  | 'fullName'
  | 'firstName'
  | 'lastName'
  | 'preferredFirstName'
  | 'preferredLastName'
  | 'sex'
  | 'birthDate'
  | 'classLabel'
  | 'role';

export type RosterNameOrder = 'firstLast' | 'lastFirst';

export interface RosterMapping {
  headerRowIndex: number | null;
  /** The field of each column; `null` for a column that is not imported. */
  fields: (RosterField | null)[];
  /** Applies to a `fullName` whose capitals, comma or initial do not already show its order. */
  nameOrder: RosterNameOrder;
  /** The capitals, comma or initial of a `fullName` mark its first name, not its last name. */
  isMarkInverted?: boolean;
  /** An unmarked `fullName` of three words or more has one last name: "Mary Kate Olsen". */
  hasSingleLastNames?: boolean;
}

export interface RosterName {
  firstName: string;
  /** One upper-case letter, or an empty string if the roster gives no last name. */
  lastInitial: string;
}

export interface RosterIdentity extends RosterName {
  sex?: 'F' | 'M' | 'other' | null;
  birthYear?: number | null;
}

export interface RosterStudent extends Required<RosterIdentity> {
  classLabel: string | null;
  lineNumber: number;
}

export interface RosterSkippedLine {
  lineNumber: number;
  cause: 'notAName' | 'notAStudent' | 'missingFirstName' | 'nameTooLong';
}

/** A value that could not be read. Its student is imported with `null` in that field. */
export interface RosterInvalidValue {
  lineNumber: number;
  field: 'sex' | 'birthDate';
  value: string;
}

export interface Roster {
  students: RosterStudent[];
  /** Empty lines and header rows are not listed. */
  skippedLines: RosterSkippedLine[];
  invalidValues: RosterInvalidValue[];
}
