import { matchPrefix, test, type Device } from '../support';
import { finishClock, startClock } from '../support/clock';
import { addControls, createTeamsAccount, tapControls } from '../support/orienteering';

async function addTimeLimit(device: Device): Promise<void> {
  const { t } = device;
  await device.tap(t('common.increase', { label: t('orienteering.setup.timeLimit') }));
}

async function openUnfinishedList(device: Device, count: number): Promise<void> {
  await device.tap(device.t('orienteering.run.unfinishedTab', { count }), 'radio');
}

test('orienteering on a set course', async ({ openDevice }) => {
  const device = await openDevice(await createTeamsAccount(32));
  const { t } = device;
  await device.openClass();
  await device.tap(t('orienteering.name'));
  await device.captureScreenshot('orienteering-setup-empty');
  await addControls(device, '31-40 35');
  await device.captureScreenshot('orienteering-codes-error');
  await device.fillField(t('orienteering.controls.codes'), '31-40');
  await device.tap(t('common.save'));
  await device.tap(t('orienteering.modes.setCourse'), 'radio');
  await device.tap(matchPrefix(t('orienteering.control', { code: 32 })));
  await device.captureScreenshot('orienteering-control-menu');
  await device.tap(t('common.close'));
  await device.tap(t('orienteering.courses.add'));
  await tapControls(device, [31, 34, 33, 36, 38, 40]);
  await device.captureScreenshot('orienteering-course');
  await device.tap(t('common.save'));
  await device.captureScreenshot('orienteering-setup');
  await addTimeLimit(device);
  await device.tap(matchPrefix(t('tools.startMode.staggered')), 'radio');
  await device.captureScreenshot('orienteering-setup-runners');

  await startClock(device);
  await openUnfinishedList(device, 0);
  await device.captureScreenshot('orienteering-unfinished-empty');
  await device.tap(t('orienteering.run.runnersTab'), 'radio');
  for (const name of ['Adam', 'Alice', 'Camille', 'Victoire', 'Eden', 'Emma']) {
    await device.tap(matchPrefix(name));
    await device.tap(matchPrefix(t('orienteering.course', { name: 'B' })));
    await device.page.clock.fastForward('00:55');
  }
  await device.tap(/^Camille/);
  await tapControls(device, [31, 36, 35, 38, 34]);
  await device.captureScreenshot('orienteering-card');
  await device.tap(t('orienteering.card.finish'));
  await device.tap(t('orienteering.card.more'));
  await device.captureScreenshot('orienteering-run-menu');
  await device.tap(t('common.close'));
  await device.tap(t('common.done'));
  await device.tap(/^Eden/);
  await device.tap(t('orienteering.card.finish'));
  await device.tap(t('orienteering.card.tickAll'));
  await device.tap(t('common.done'));
  await device.captureScreenshot('orienteering-running');
  await openUnfinishedList(device, 4);
  await device.captureScreenshot('orienteering-unfinished');
  await device.tap(t('tools.ranking'), 'radio');
  await device.captureScreenshot('orienteering-ranking');
  await device.tap(t('common.finish'));
  await device.captureScreenshot('orienteering-finish');
});

test('orienteering as a relay score', async ({ openDevice }) => {
  const device = await openDevice(await createTeamsAccount(40));
  const { t } = device;
  await device.openClass();
  await device.tap(t('orienteering.name'));
  await addControls(device, '31-42');
  await device.tap(t('orienteering.modes.relayScore'), 'radio');
  await device.tap(t('orienteering.setup.teams'), 'radio');
  await addTimeLimit(device);
  await device.captureScreenshot('orienteering-setup-teams');
  await startClock(device);
  await device.page.clock.fastForward('02:10');
  await device.tap(/^Blue/);
  await tapControls(device, [32, 37]);
  await device.tap(t('orienteering.card.finish'));
  await device.tap(t('orienteering.card.sendOut'));
  await device.captureScreenshot('orienteering-teams');
  await device.tap(/^Blue/);
  await tapControls(device, [40]);
  await device.captureScreenshot('orienteering-second-run');
  await device.tap(t('orienteering.card.finish'));
  await device.tap(t('common.done'));
  await openUnfinishedList(device, 5);
  await device.captureScreenshot('orienteering-unfinished-teams');
  await finishClock(device);
  await device.captureScreenshot('orienteering-results');
});
