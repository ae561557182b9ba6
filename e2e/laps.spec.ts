import { expect, test } from './support';
import { finishClock, startClock } from './support/clock';
import { createRunnersAccount, getPresentNames, timeLaps } from './support/laps';

test('acceptance check 9: lap timing', async ({ openDevice }) => {
  const device = await openDevice(await createRunnersAccount(1));
  await device.openClass();
  await device.tap('Laps');
  await device.tap('Lap distance, 200 m');
  await device.typeOnKeypad('400');
  await device.tap('Save');
  await expect(device.getControl('Target, 100%')).toBeVisible();
  await expect(device.getText('120 s')).toBeVisible();
});

test('laps sync to a second device', async ({ openDevice }) => {
  const account = await createRunnersAccount(3);
  const device = await openDevice(account);
  await device.openClass();
  await device.tap('Laps');
  await startClock(device);
  await timeLaps(device, ['Adam B'], 2);

  const secondDevice = await openDevice(account);
  await secondDevice.openClass();
  await secondDevice.tap(/^Back to Laps/);
  await expect(secondDevice.getControl(/^Adam B.*Lap 2/)).toBeVisible();
});

test('32 students fit the screen while the clock runs', async ({ openDevice }) => {
  const device = await openDevice(await createRunnersAccount(32));
  await device.openClass();
  await device.tap('Laps');
  await startClock(device);
  await expect(device.getControl(/^William-Alexandre/)).toBeInViewport({ ratio: 1 });
});

test('the pace table and the results of 40 students print on A4', async ({ openDevice }) => {
  const device = await openDevice(await createRunnersAccount(40));
  await device.openClass();
  await device.tap('Laps');
  await device.tap('Print the pace table');
  const paceTable = await device.readPrintedPdf(() => device.tap('Print'), 'laps-pace-table');
  expect(paceTable).toMatchObject({ pageCount: 1, pageSize: { width: 595, height: 842 } });
  expect(paceTable.pageTexts[0]).toContain('Zoé P.');

  await startClock(device);
  await timeLaps(device, getPresentNames(40), 2);
  await finishClock(device);
  await device.tap('Print or export');
  const results = await device.readPrintedPdf(() => device.tap('Print'), 'laps-results');
  expect(results.pageCount).toBeLessThanOrEqual(3);
  expect(results.pageTexts.at(-1)).toContain('Zoé P.');
});
