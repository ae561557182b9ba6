import { createClassAccount, matchPrefix, test } from '../support';

test('scores', async ({ openDevice }) => {
  const device = await openDevice(await createClassAccount({ excusedIndexes: [2] }));
  const { t } = device;
  await device.openClass();
  await device.tap(t('scores.name'));
  await device.fillField(t('scores.event'), 'Long jump');
  await device.tap(t('scores.units.metres'), 'radio');
  await device.captureScreenshot('scores-setup');

  await device.tap(t('scores.begin'));
  await device.tap(t('tools.ranking'), 'radio');
  await device.captureScreenshot('scores-ranking-empty');

  await device.tap(t('scores.enterTab', { entered: 0, total: 29 }), 'radio');
  for (const score of ['3.85', '3.4', '2.95', '3.4']) {
    await device.typeOnKeypad(score);
    await device.tap(matchPrefix(t('common.keypad.next', { name: '' })));
  }
  await device.typeOnKeypad('3.7');
  await device.captureScreenshot('scores-entry');

  await device.tap(t('tools.ranking'), 'radio');
  await device.captureScreenshot('scores-ranking');
  await device.tap(t('common.export.open'));
  await device.captureScreenshot('scores-export');
});
