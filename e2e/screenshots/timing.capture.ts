import { MUTED_STORAGE_KEY } from '../../apps/mobile/dev/browser/storageKeys';
import {
  buildClassFixture,
  createAccount,
  createClassAccount,
  matchPrefix,
  test,
  type Device,
} from '../support';

async function startClock(device: Device) {
  await device.tap(device.t('common.start'));
  await device.getControl(device.t('common.pause')).waitFor();
}

async function finishWithCurrentMas(device: Device) {
  await device.tap(device.t('common.finish'));
  await device.page.getByRole('dialog').getByRole('button', { name: /km\/h/ }).click();
}

test('progressive test', async ({ openDevice }) => {
  const { changes } = buildClassFixture({ studentCount: 32, excusedIndexes: [2, 17] });
  const device = await openDevice(await createAccount(changes));
  const { t, page } = device;
  await device.openClass();
  await device.tap(t('speedTest.name'));
  await device.captureScreenshot('speed-test-setup');
  await startClock(device);
  await device.captureScreenshot('speed-test-lead-in');
  await page.clock.fastForward('05:10');
  await finishWithCurrentMas(device);
  await device.tap(t('common.done'));

  await device.tap(t('speedTest.name'));
  await device.tap(t('tools.startNew'));
  await startClock(device);
  for (const name of ['Eden S.', 'Rose U.', 'Inès H.', 'Camille D.', 'Emma L.', 'Adam B.']) {
    await page.clock.fastForward(name === 'Eden S.' ? '00:10' : '01:35');
    await device.tap(name);
  }
  await page.clock.fastForward('00:10');
  await device.captureScreenshot('speed-test-running');
  await device.tap(/^Adam B\./);
  await device.captureScreenshot('speed-test-correction');
  await device.tap(t('common.close'));
  await device.tap(t('speedTest.schedule'));
  await device.captureScreenshot('speed-test-schedule');
  await device.tap(t('common.close'));
  await device.tap(t('common.back'));
  await device.captureScreenshot('speed-test-bar');

  await page.evaluate((key) => localStorage.setItem(key, 'true'), MUTED_STORAGE_KEY);
  await device.tap(t('speedTest.name'));
  await device.tap(t('common.pause'));
  await device.captureScreenshot('speed-test-paused-muted');
  await device.tap(t('common.finish'));
  await device.captureScreenshot('speed-test-finish');
  await device.tap(t('common.close'));
  await finishWithCurrentMas(device);
  await device.captureScreenshot('speed-test-results');
});

test('timed run', async ({ openDevice }) => {
  const { changes } = buildClassFixture({ studentCount: 40, excusedIndexes: [2] });
  const device = await openDevice(await createAccount(changes));
  const { t, page } = device;
  await device.openClass();
  await device.tap(t('speedTest.name'));
  await device.tap(/^Cooper/, 'radio');
  await device.captureScreenshot('timed-run-setup');
  await startClock(device);
  for (let lap = 0; lap < 8; lap++) {
    await page.clock.fastForward('01:00');
    for (const name of ['Adam', 'Alice', 'Camille']) await device.tap(matchPrefix(name));
  }
  await device.captureScreenshot('timed-run-running');
  await page.clock.fastForward('04:10');
  const nextButton = matchPrefix(t('common.keypad.next', { name: '' }));
  await device.typeOnKeypad('120');
  await device.tap(nextButton);
  await device.typeOnKeypad('45');
  await device.captureScreenshot('timed-run-distances');
  await device.typeOnKeypad('00');
  await device.tap(nextButton);
  await device.captureScreenshot('timed-run-implausible');
  await device.tap(t('speedTest.retype'));
  await device.tap(t('common.keypad.hide'));
  await device.tap(t('speedTest.seeResults'));
  await device.captureScreenshot('timed-run-whole-laps');
  await device.tap(t('speedTest.saveWholeLaps'));
  await device.captureScreenshot('timed-run-results');
});

test('timer', async ({ openDevice }) => {
  const device = await openDevice(await createClassAccount());
  const { t, page } = device;
  await device.openTab(t('common.tabs.timer'));
  await device.captureScreenshot('timer-setup-empty');
  await device.tap(t('timer.savePreset'));
  await device.tap(t('common.increase', { label: t('timer.fields.restS') }));
  await device.tap(t('timer.savePreset'));
  await device.captureScreenshot('timer-setup');
  await page.evaluate((key) => localStorage.setItem(key, 'true'), MUTED_STORAGE_KEY);
  await startClock(device);
  await page.clock.fastForward('01:04');
  await device.captureScreenshot('timer-work-muted');
  await page.clock.fastForward('10:00');
  await device.captureScreenshot('timer-finished');
  await device.tap(t('timer.reset'));

  await device.tap(t('timer.modes.stopwatch'), 'radio');
  await device.captureScreenshot('stopwatch-idle');
  await startClock(device);
  for (let split = 0; split < 4; split++) {
    await page.clock.fastForward('00:41');
    await device.tap(t('timer.split'));
  }
  await device.captureScreenshot('stopwatch-splits');

  await device.openTab(t('common.tabs.classes'));
  await device.openClass();
  await device.tap(t('timer.name'));
  await device.tap(t('timer.modes.countdown'), 'radio');
  await startClock(device);
  await page.clock.fastForward('00:38');
  await device.captureScreenshot('timer-session-rest');
  await device.tap(t('common.back'));
  await device.tap(t('common.back'));
  await device.captureScreenshot('timer-two-bars');
});
