import type { Locator } from '@playwright/test';
import type { Device } from './device';
import { matchPrefix } from './patterns';

export { buildSavedTeamsFixture } from '../../apps/mobile/dev/testing/teamFixtures';

/** Taps the + or − of the Stepper labelled `label` `Math.abs(change)` times. */
export async function changeStepper(device: Device, label: string, change: number): Promise<void> {
  const name = device.t(change > 0 ? 'common.increase' : 'common.decrease', { label });
  for (let tapCount = 0; tapCount < Math.abs(change); tapCount++) await device.tap(name);
}

export function getTeamCard(device: Device, teamName: string): Locator {
  return device.page.getByRole('group', { name: new RegExp(`^${teamName}, `) });
}

/** Presses `source` and moves the mouse over `getTarget()`, without releasing it. */
export async function dragOver(
  device: Device,
  source: Locator,
  getTarget: () => Locator,
): Promise<void> {
  const { mouse } = device.page;
  const getCenter = async (locator: Locator): Promise<[number, number]> => {
    const box = await locator.boundingBox();
    if (!box) throw new Error(`${locator} is not visible`);
    return [box.x + box.width / 2, box.y + box.height / 2];
  };
  const [x, y] = await getCenter(source);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + 30, y, { steps: 5 });
  await mouse.move(...(await getCenter(getTarget())), { steps: 8 });
}

/** Fills the open final-score sheet and saves it. */
export async function typeMatchScore(device: Device, home: string, away: string): Promise<void> {
  await device.typeOnKeypad(home);
  await device.tap(matchPrefix(device.t('common.keypad.next', { name: '' })));
  await device.typeOnKeypad(away);
  await device.tap(device.t('common.save'));
}
