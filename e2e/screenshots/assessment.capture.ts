import { createAccount, createClassAccount, matchPrefix, test, type Device } from '../support';
import { buildAssessedClass, continueTool, tapCourt } from '../support/assessment';

const SWIM_STEP_COUNTS = [9, 10, 4, 3, 10, 0, 3, 6, 3];

async function tapView(device: Device, label: string, screenshotName: string): Promise<void> {
  await device.tap(label, 'radio');
  await device.captureScreenshot(screenshotName);
}

test('assessment tools on first use', async ({ openDevice }) => {
  const device = await openDevice(await createClassAccount({ excusedIndexes: [2] }));
  const { t } = device;
  await device.openClass();
  await device.tap(t('observation.name'));
  await device.captureScreenshot('observation-setup');
  await device.tap(t('observation.reuse'));
  await device.captureScreenshot('observation-reuse-empty');
  await device.tap(t('common.close'));
  await device.tap(t('observation.begin'));
  await device.captureScreenshot('observation-setup-error');
  await device.fillField(t('observation.newCriterion'), 'Finds space');
  await device.tap(matchPrefix(t('observation.modes.multi')), 'radio');
  await device.tap(t('observation.begin'));
  for (const label of ['Adam B.', 'Adam B.', 'Camille D.'])
    await device.tap(t('common.increase', { label }));
  await device.captureScreenshot('observation-ticks');
  await device.tap(t('common.done'));

  await device.tap(t('impacts.name'));
  await device.captureScreenshot('impacts-empty');
  await device.tap(t('common.done'));

  await device.tap(t('counter.name'));
  await device.captureScreenshot('counter-setup-empty');
  for (const key of ['passes', 'shots'] as const)
    await device.tap(t('marking.labels.suggestion', { label: t(`counter.suggestions.${key}`) }));
  await device.captureScreenshot('counter-setup');
  await device.tap(t('counter.begin'));
  await device.tap(t('common.done'));

  await device.tap(t('swimming.name'));
  await device.captureScreenshot('swimming-class-empty');
  await device.tap(t('swimming.stepTab'), 'radio');
  for (const name of ['Adam', 'Chloé', 'Emma']) await device.tap(matchPrefix(name), 'checkbox');
  await device.captureScreenshot('swimming-step');
});

test('assessment tools with a full class', async ({ openDevice }) => {
  const changes = buildAssessedClass(
    (index) => SWIM_STEP_COUNTS[index % SWIM_STEP_COUNTS.length] ?? 0,
  );
  const device = await openDevice(await createAccount(changes));
  const { t } = device;
  await device.waitUntilSynced();
  await device.openClass();

  await device.tap(t('swimming.name'));
  await device.captureScreenshot('swimming-class');
  await device.tap(/^Adam B\./);
  await device.captureScreenshot('swimming-student');
  await device.tap(matchPrefix(t('swimming.step', { number: 10 })), 'checkbox');
  await device.captureScreenshot('swimming-validated');
  await device.tap(matchPrefix(t('swimming.step', { number: 2 })), 'checkbox');
  await device.captureScreenshot('swimming-revoke');
  await device.tap(t('common.cancel'));
  await device.tap(t('common.back'));
  await tapView(device, t('swimming.stepTab'), 'swimming-step-full');
  await device.tap(matchPrefix(t('swimming.step', { number: '' })));
  await device.captureScreenshot('swimming-step-list');
  await device.tap(t('common.close'));
  await device.tap(t('common.back'));

  await continueTool(device, t('observation.name'));
  await device.captureScreenshot('observation-criterion');
  await tapView(device, t('marking.byStudent'), 'observation-student');
  await tapView(device, t('observation.gridTab'), 'observation-grid');
  await device.tap(t('common.export.open'));
  await device.captureScreenshot('observation-export');
  await device.tap(t('common.close'));
  await device.tap(t('observation.editGrid'));
  await device.captureScreenshot('observation-edit');
  await device.tap(t('common.back'));
  await device.tap(t('common.done'));
  await device.tap(t('observation.name'));
  await device.tap(t('tools.startNew'));
  await device.tap(t('observation.reuse'));
  await device.captureScreenshot('observation-reuse');
  await device.tap(t('common.close'));
  await device.tap(t('common.back'));

  await continueTool(device, t('impacts.name'));
  await device.tap(t('marking.chooseStudent'));
  await device.captureScreenshot('impacts-picker');
  await device.tap(/^Gabin P\./);
  await tapCourt(device, 0.6, 0.3);
  await device.captureScreenshot('impacts');
  await device.tap(t('common.done'));

  await continueTool(device, t('counter.name'));
  await device.tap(t('common.increase', { label: 'Adam B.' }));
  await device.captureScreenshot('counter-action');
  await tapView(device, t('marking.byStudent'), 'counter-student');
  await tapView(device, t('counter.totalsTab'), 'counter-totals');
  await device.tap(t('common.done'));

  await device.tap('Adam B.');
  await device.captureScreenshot('assessment-folder');
  await device.tap(`${t('swimming.title')}, ${t('swimming.validatedBadge')}`);
  await device.captureScreenshot('swimming-folder-sheet');
  await device.tap(t('common.close'));
  const resultTitles = {
    observation: 'Handball',
    impacts: t('impacts.title'),
    counter: t('counter.title'),
  };
  for (const [tool, title] of Object.entries(resultTitles)) {
    await device.tap(matchPrefix(`${title},`));
    await device.tap(t('records.correct'));
    await device.captureScreenshot(`${tool}-correction`);
    await device.tap(t('common.close'));
  }
});
