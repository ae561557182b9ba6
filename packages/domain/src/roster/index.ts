export { RosterError, type RosterErrorDetails } from './errors';
export { extractRoster, parseRoster } from './extractRoster';
export * from './importPlan';
export {
  assertRosterSize,
  MAX_FIRST_NAME_LENGTH,
  MAX_ROSTER_BYTES,
  MAX_ROSTER_STUDENTS,
} from './limits';
export { assignRosterColumn, detectRosterMapping, swapRosterNames } from './mapping';
export { findNamesakeIndexes, findNewStudents, matchEarlierStudents } from './matching';
export { listNameReadings } from './names';
export { readRosterFile } from './readFile';
export { readRosterText } from './readText';
export * from './sheets';
export type * from './types';
