import { buildClassFixture, createAccount, type Device } from '.';
import { STUDENT_NAMES } from '../../apps/mobile/dev/testing/fixtures';
import { buildMasChanges } from '../../apps/mobile/dev/testing/masFixtures';
import type { Account } from './account';
import { matchPrefix } from './patterns';

const EXCUSED_INDEX = 2;
const MAS_VALUES_KMH = [12, 10.5, 11, 10, null, 12.5, 11.5, 9.5, 13];

/** A class whose first student has a MAS of 12, whose third is excused and whose fifth has no MAS. */
export function createRunnersAccount(studentCount: number): Promise<Account> {
  const { studentIds, changes } = buildClassFixture({
    studentCount,
    excusedIndexes: [EXCUSED_INDEX],
  });
  const masValuesKmh = studentIds.map(
    (_, index) => MAS_VALUES_KMH[index % MAS_VALUES_KMH.length] ?? null,
  );
  return createAccount([...changes, ...buildMasChanges(studentIds, masValuesKmh)]);
}

export function getPresentNames(studentCount: number): string[] {
  return STUDENT_NAMES.slice(0, studentCount).filter((_, index) => index !== EXCUSED_INDEX);
}

/** Taps the tile of each of `studentNames` once in each of `lapCount` laps of about a minute. */
export async function timeLaps(
  device: Device,
  studentNames: readonly string[],
  lapCount: number,
): Promise<void> {
  for (let lapIndex = 0; lapIndex < lapCount; lapIndex++) {
    await device.page.clock.fastForward(56_000 + 3_000 * (lapIndex % 3));
    for (const name of studentNames) {
      await device.getControl(matchPrefix(name)).dispatchEvent('click');
    }
  }
}
