import { buildClassFixture, createAccount, type Device } from '.';
import { buildTeamSetChanges } from '../../apps/mobile/dev/testing/teamSetFixture';
import type { Account } from './account';
import { matchPrefix } from './patterns';

/** A class with six saved teams, whose third student is excused. */
export function createTeamsAccount(studentCount: number): Promise<Account> {
  const fixture = buildClassFixture({ studentCount, excusedIndexes: [2] });
  return createAccount([...fixture.changes, ...buildTeamSetChanges(fixture, 6)]);
}

export async function addControls(device: Device, codes: string): Promise<void> {
  const { t } = device;
  await device.tap(matchPrefix(t('orienteering.controls.add')));
  await device.fillField(t('orienteering.controls.codes'), codes);
  await device.tap(t('common.save'));
}

export async function tapControls(device: Device, codes: readonly number[]): Promise<void> {
  for (const code of codes) {
    await device.tap(matchPrefix(device.t('orienteering.control', { code })), 'checkbox');
  }
}
