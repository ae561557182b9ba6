// readRosterFile is exported as @chalkline/domain/rosterFile, so that a launch
// does not evaluate the XLSX reader.
export { RosterError } from './errors';
export { extractRoster, parseRoster } from './extractRoster';
export * from './importPlan';
export { assertRosterSize, MAX_FIRST_NAME_LENGTH, MAX_ROSTER_BYTES } from './limits';
export { assignRosterColumn, detectRosterMapping, swapRosterNames } from './mapping';
export { findNamesakeIndexes, findNewStudents, matchEarlierStudents } from './matching';
export { listNameReadings } from './names';
export { readRosterText } from './readText';
export * from './sheets';
export type * from './types';
