import type { Device } from './device';

/** Starts the clock and waits for the end of the lead-in. */
export async function startClock(device: Device): Promise<void> {
  await device.tap(device.t('common.start'));
  await device.getControl(device.t('common.pause')).waitFor();
  await device.getText(device.t('clock.getReady')).waitFor({ state: 'hidden' });
}

export async function finishClock(device: Device): Promise<void> {
  await device.tap(device.t('common.finish'));
  await device.tap(device.t('common.finish'));
}
