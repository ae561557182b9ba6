import { api, expect, test } from './support';
import { finishClock, startClock } from './support/clock';
import { addControls, createTeamsAccount, tapControls } from './support/orienteering';

test("a team's controls, punches and Results sync to a second device", async ({ openDevice }) => {
  const account = await createTeamsAccount(12);
  const device = await openDevice(account);
  await device.openClass();
  await device.tap('Orienteering');
  await addControls(device, '31-34');
  await device.tap('Teams', 'radio');
  await startClock(device);
  await device.tap(/^Red/);
  await tapControls(device, [31, 33]);
  await device.tap('Finish now');

  const secondDevice = await openDevice(account);
  await secondDevice.openClass();
  await secondDevice.tap('Orienteering');
  await expect(secondDevice.getControl('Red, 2/4, Back')).toBeVisible();
  const { changes } = await api.pull(account.token, {});
  expect(changes.filter(({ table }) => table === 'punch')).toHaveLength(4);
});

test('32 students fit the screen during orienteering', async ({ openDevice }) => {
  const device = await openDevice(await createTeamsAccount(32));
  await device.openClass();
  await device.tap('Orienteering');
  await addControls(device, '31');
  await startClock(device);
  await expect(device.getControl(/^William-Alexandre/)).toBeInViewport({ ratio: 1 });
});

test('the ranking of 40 students prints on A4', async ({ openDevice }) => {
  const device = await openDevice(await createTeamsAccount(40));
  await device.openClass();
  await device.tap('Orienteering');
  await addControls(device, '31-36');
  await device.tap('Set course', 'radio');
  await startClock(device);
  await device.page.clock.fastForward('08:00');
  await device.tap(/^Zoé/);
  await tapControls(device, [31, 33, 34, 36]);
  await device.tap('Finish now');
  await device.tap('Done');
  await finishClock(device);
  await device.tap('Print or export');
  const pdf = await device.readPrintedPdf(() => device.tap('Print'), 'orienteering');
  expect(pdf.pageSize).toEqual({ width: 595, height: 842 });
  expect(pdf.pageCount).toBeLessThanOrEqual(2);
  expect(pdf.pageTexts[0]).toMatch(/1 Zoé P\. A 4 6 8:\d\d Missed: 32, 35/);
});
