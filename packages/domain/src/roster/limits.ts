import { RosterError } from './errors';

const MAX_ROSTER_MEGABYTES = 2;
export const MAX_ROSTER_BYTES = MAX_ROSTER_MEGABYTES * 1024 * 1024;
export const MAX_ROSTER_STUDENTS = 2000;
export const MAX_FIRST_NAME_LENGTH = 40;

/** Bounds on a grid, including its title, staff and empty rows. */
export const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 256;

/** Number of leading rows from which the delimiter and the columns are detected. */
export const SAMPLE_ROW_COUNT = 60;

export function assertRosterSize(byteCount: number): void {
  if (byteCount > MAX_ROSTER_BYTES) {
    throw new RosterError({ code: 'fileTooLarge', maxMegabytes: MAX_ROSTER_MEGABYTES });
  }
}
