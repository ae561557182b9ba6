import type { Device } from './device';
import { matchPrefix } from './patterns';

/** From Classes, starts a score sheet with the first student's cell active. */
export async function startScoreSheet(device: Device): Promise<void> {
  await device.openClass();
  await device.tap(device.t('scores.name'));
  await device.tap(device.t('scores.begin'));
}

/** From Classes, reopens the session's score sheet. */
export async function continueScoreSheet(device: Device): Promise<void> {
  const { t } = device;
  await device.openClass();
  await device.tap(t('scores.name'));
  await device.tap(matchPrefix(t('tools.continue', { title: t('scores.name') })));
}

export async function enterScore(
  device: Device,
  studentName: string,
  score: string,
): Promise<void> {
  await device.tap(matchPrefix(studentName));
  await device.typeOnKeypad(score);
  await device.tap(device.t('common.keypad.hide'));
}

/** Ends on Classes, with 14 as Adam's current score and 12 as its conflict copy. */
export async function createScoreConflict(
  phone: Device,
  openTablet: () => Promise<Device>,
): Promise<Device> {
  await startScoreSheet(phone);
  await enterScore(phone, 'Adam B.', '10');
  await phone.returnToClasses();
  await phone.waitUntilSynced();
  const tablet = await openTablet();
  await tablet.waitUntilSynced();
  for (const [device, score] of [
    [phone, '12'],
    [tablet, '14'],
  ] as const) {
    await device.setOffline(true);
    await continueScoreSheet(device);
    await enterScore(device, 'Adam B.', score);
    await device.returnToClasses();
  }
  await phone.setOffline(false);
  await tablet.setOffline(false);
  return tablet;
}
