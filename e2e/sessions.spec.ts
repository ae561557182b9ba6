import { buildSessionFixture } from '../apps/mobile/dev/testing/sessionFixture';
import { buildClassFixture, createAccount, createClassAccount, expect, test } from './support';

test('a session and its summary reach a second device', async ({ openDevice }) => {
  const account = await createClassAccount({ studentCount: 3 });
  const phone = await openDevice(account);
  await phone.openClass();
  await phone.tap('Start session');
  await phone.tap('Badminton', 'radio');
  await phone.tap('End session');
  await phone.tap('End session');
  await phone.tap('Set everyone to engaged');
  await phone.tap('Alice R., Exemplary', 'radio');

  const tablet = await openDevice(account);
  await tablet.openClass();
  await tablet.tap('Class menu');
  await tablet.tap('Sessions');
  await tablet.tap(/^Badminton/);
  await tablet.tap('Session summary');
  await expect(tablet.getControl('Adam B., Engaged', 'radio')).toBeChecked();
  await expect(tablet.getControl('Alice R., Exemplary', 'radio')).toBeChecked();
});

test('the summary of 40 students prints on two A4 pages', async ({ openDevice }) => {
  const fixture = buildClassFixture({ studentCount: 40, excusedIndexes: [2] });
  const device = await openDevice(
    await createAccount([...fixture.changes, ...buildSessionFixture(fixture).changes]),
  );
  const note = '<b>Arbitré</b> two matches & helped a partner to find a regular run-up';
  await device.tap('Resume session: 5e B');
  await device.tap('End session');
  await device.tap('End session');
  await device.tap('Set everyone to engaged');
  await device.tap('William-Alexandre P., Engaged');
  await device.tap('4 Exemplary', 'radio');
  await device.fillField('Achievement (optional)', note);
  await device.tap('Save');
  await device.tap('Recorded · 1', 'radio');

  const pdf = await device.readPrintedPdf(() => device.tap('Print the summary'), 'session-summary');

  expect(pdf).toMatchObject({ pageSize: { width: 595, height: 842 }, pageCount: 2 });
  expect(pdf.pageTexts[0]).toContain('Recorded: Long jump');
  expect(pdf.pageTexts[0]).toContain('Amir K. Excused');
  expect(pdf.pageTexts[1]).toContain(`William-Alexandre P. 4 Exemplary ${note}`);
  expect(pdf.pageTexts[1]).toContain('Zoé P. 3 Engaged');
});
