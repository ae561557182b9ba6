import { matchPrefix, test } from '../support';
import { finishClock, startClock } from '../support/clock';
import { createRunnersAccount, getPresentNames, timeLaps } from '../support/laps';

test('lap timing', async ({ openDevice }) => {
  const device = await openDevice(await createRunnersAccount(15));
  const { t } = device;
  await device.openClass();
  await device.tap(t('laps.name'));
  await device.captureScreenshot('laps-setup');
  await device.getText(t('tools.noMas')).scrollIntoViewIfNeeded();
  await device.captureScreenshot('laps-pace-table');

  await startClock(device);
  await device.captureScreenshot('laps-started');
  await device.tap(t('laps.run.corrections'));
  await device.captureScreenshot('laps-results-empty');
  await device.tap(t('common.done'));
  await timeLaps(device, getPresentNames(15), 4);
  await device.captureScreenshot('laps-running');

  await device.tap(t('common.finish'));
  await device.captureScreenshot('laps-finish');
  await device.tap(t('common.finish'));
  await device.captureScreenshot('laps-results');
  await device.tap(/^Adam/);
  await device.captureScreenshot('laps-student');
  await device.tap(matchPrefix(t('laps.lap', { number: 2 })));
  await device.captureScreenshot('laps-correction');

  await device.page.goto('/');
  await device.openClass();
  await device.tap(/^Adam/);
  await device.getText(t('laps.results.chartPercent')).scrollIntoViewIfNeeded();
  await device.captureScreenshot('laps-student-record');
  await device.tap(t('records.export'));
  await device.readPrintedPdf(() => device.tap(t('common.print')), 'laps-student-record');
});

for (const studentCount of [32, 40]) {
  test(`lap timing with ${studentCount} students`, async ({ openDevice }) => {
    const device = await openDevice(await createRunnersAccount(studentCount));
    const { t } = device;
    await device.openClass();
    await device.tap(t('laps.name'));
    await device.tap(matchPrefix(t('tools.startMode.staggered')), 'radio');
    await startClock(device);
    const names = getPresentNames(studentCount);
    await timeLaps(device, names.slice(2), 1);
    await timeLaps(device, names.slice(3), 1);
    await device.tap(t('common.pause'));
    await device.captureScreenshot(`laps-paused-${studentCount}`);
    await finishClock(device);
    await device.tap(/^Eden/);
    await device.captureScreenshot(`laps-one-lap-${studentCount}`);
  });
}
