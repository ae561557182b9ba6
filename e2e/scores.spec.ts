import { buildClassFixture, createAccount, expect, test } from './support';
import { startScoreSheet } from './support/scores';

const STUDENT_COUNT = 40;

test('the ranking of 40 students prints on one A4 page', async ({ openDevice }) => {
  const { changes } = buildClassFixture({ studentCount: STUDENT_COUNT });
  const device = await openDevice(await createAccount(changes));
  await startScoreSheet(device);
  for (let score = 1; score <= STUDENT_COUNT; score++) {
    await device.typeOnKeypad(String(score));
    await device.tap(score < STUDENT_COUNT ? /^Next/ : 'Save');
  }
  await device.tap('Print or export');
  const pdf = await device.readPrintedPdf(() => device.tap('Print'), 'scores');
  expect(pdf).toMatchObject({ pageCount: 1, pageSize: { width: 595, height: 842 } });
  expect(pdf.pageTexts[0]).toContain('1 Zoé P. 40');
  expect(pdf.pageTexts[0]).toContain('40 Adam B. 1');
});
