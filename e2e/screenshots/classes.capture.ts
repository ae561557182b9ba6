import { randomUUID } from 'node:crypto';
import { addCalendarDays, toCalendarDate } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import { buildSessionFixture } from '../../apps/mobile/dev/testing/sessionFixture';
import {
  buildClassFixture,
  createAccount,
  createClassAccount,
  matchPrefix,
  test,
} from '../support';
import { openClassMenuItem } from '../support/records';

function buildSchoolYear(studentCount: number): RowChange[] {
  const fixture = buildClassFixture({ studentCount, excusedIndexes: [2, 9] });
  const swimmers = buildClassFixture({ name: '6e A', studentCount: 26 });
  const today = toCalendarDate(Date.now());
  const buildExemption = (index: number, dayOffset: number, reason: string): RowChange => ({
    table: 'exemption',
    row: {
      id: randomUUID(),
      studentId: fixture.studentIds[index] ?? '',
      fromDate: addCalendarDays(today, dayOffset),
      toDate: addCalendarDays(today, dayOffset + 6),
      reason,
    },
  });
  return [
    ...fixture.changes,
    buildExemption(4, 8, 'Operation'),
    buildExemption(29, -30, 'Sprained ankle'),
    ...buildSessionFixture(fixture, { scoreCount: 24 }).changes,
    ...buildSessionFixture(fixture, { daysAgo: 7, scoreCount: 28 }).changes,
    ...buildSessionFixture(fixture, { daysAgo: 35, activity: 'Badminton' }).changes,
    ...swimmers.changes,
    ...buildSessionFixture(swimmers, { daysAgo: 3, activity: 'Swimming' }).changes,
    ...buildClassFixture({ name: 'Section sportive handball 4e et 3e', studentCount: 0 }).changes,
  ];
}

test('classes', async ({ openDevice }) => {
  const device = await openDevice(await createAccount(buildSchoolYear(30)));
  const { t } = device;
  await device.getControl(t('classes.add')).waitFor();
  await device.captureScreenshot('classes');
  await device.tap(t('classes.options', { name: '6e A' }));
  await device.tap(t('common.delete'));
  await device.captureScreenshot('classes-delete');
  await device.tap(t('classes.deletion.archiveInstead'));
  await device.page.clock.fastForward(5_000);
  await device.tap(matchPrefix(t('classes.archive.section')));
  await device.getControl(/^6e A/).scrollIntoViewIfNeeded();
  await device.captureScreenshot('classes-archive');
  await device.openClass('6e A');
  await device.captureScreenshot('classes-home-archived');
  await device.tap(t('common.back'));
  await device.openClass('Section');
  await device.captureScreenshot('classes-home-empty');
  await device.tap(t('common.back'));
  await device.openClass();
  await device.captureScreenshot('classes-home');
  await device.tap(t('classes.home.menu'));
  await device.captureScreenshot('classes-home-menu');
  await device.tap(t('common.close'));
  await device.tap(t('attendance.toggleLabel', { name: 'Amir K.' }), 'switch');
  await device.captureScreenshot('classes-home-toggle');
});

test('no classes', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  const { t } = device;
  await device.getText(t('classes.empty.title')).waitFor();
  await device.captureScreenshot('classes-empty');
  await device.tap(t('classes.empty.create'));
  await device.tap(t('classes.form.create'));
  await device.captureScreenshot('classes-form');
});

test('before the first pull', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice();
  const { t } = device;
  await device.page.route('**/sync/pull*', () => {});
  await device.fillField(t('account.email'), account.email);
  await device.fillField(t('account.password'), account.password);
  await device.tap(t('account.signIn.submit'));
  await device.getText(t('classes.firstPull.loading')).waitFor();
  await device.captureScreenshot('classes-first-pull');
  await device.setOffline(true);
  await device.captureScreenshot('classes-first-pull-offline');
});

test('students and attendance', async ({ openDevice }) => {
  const device = await openDevice(await createAccount(buildSchoolYear(40)));
  const { t } = device;
  await device.openClass();
  await openClassMenuItem(device, t('classes.home.addStudent'));
  await device.tap(t('common.save'));
  await device.captureScreenshot('students-editor');
  await device.fillField(t('students.firstName'), 'Adam');
  await device.fillField(t('students.lastInitial'), 'B');
  await device.tap(t('common.save'));
  await device.captureScreenshot('students-namesake');
  await device.tap(matchPrefix(t('students.namesake.change')));
  await device.tap(t('common.back'));
  await device.tap(t('common.discard.confirm'));

  await openClassMenuItem(device, t('students.abilities.title'));
  await device.tap(`Yanis D., ${t('students.abilities.level', { level: 4 })}`, 'radio');
  await device.captureScreenshot('students-abilities');
  await device.tap(t('common.done'));

  await device.tap(t('attendance.rollCall.title'));
  await device.tap('Emma L.');
  await device.captureScreenshot('attendance-roll-call');
  await device.tap(t('common.done'));

  await device.tap(t('attendance.exemptions.title'));
  await device.captureScreenshot('attendance-exemptions');
  await device.tap(t('attendance.exemptions.add'));
  await device.captureScreenshot('attendance-student-choice');
  await device.tap(t('common.close'));
  await device.tap(/^Chloé V/);
  await device.captureScreenshot('attendance-exemption-form');
});

test('sessions', async ({ openDevice }) => {
  const device = await openDevice(await createAccount(buildSchoolYear(40)));
  const { t } = device;
  await device.openClass();
  await device.tap(t('sessions.resume'));
  await device.captureScreenshot('sessions-open');
  await device.tap(t('timer.name'));
  await device.tap(t('common.start'));
  await device.tap(t('common.back'));
  await device.tap(t('sessions.end.action'));
  await device.captureScreenshot('sessions-end');
  await device.tap(t('sessions.end.stopAndEnd'));
  await device.captureScreenshot('summary-blank');
  await device.tap(t('summary.setEngaged.everyone'));
  await device.tap(`Alice R., ${t('summary.levels.partial')}`, 'radio');
  await device.tap(/^Adam B/);
  await device.tap(`4 ${t('summary.levels.exemplary')}`, 'radio');
  await device.fillField(t('summary.noteField'), t('summary.notePlaceholder'));
  await device.captureScreenshot('summary-note');
  await device.tap(t('common.save'));
  await device.captureScreenshot('summary');
  await device.tap(t('summary.recordedTab', { total: 2 }), 'radio');
  await device.captureScreenshot('summary-recorded');
  await device.tap(t('common.done'));

  await openClassMenuItem(device, t('sessions.title'));
  await device.captureScreenshot('sessions-list');
  await device.tap(t('sessions.list.addPast'));
  await device.captureScreenshot('sessions-past-form');
  await device.tap(t('common.close'));
  await device.tap(/^Badminton/);
  await device.captureScreenshot('sessions-past');
  await device.tap(t('sessions.menu'));
  await device.tap(t('sessions.deletion.action'));
  await device.captureScreenshot('sessions-delete');
});

test('a class without sessions or exemptions', async ({ openDevice }) => {
  const device = await openDevice(await createClassAccount());
  const { t } = device;
  await device.openClass();
  await device.tap(t('attendance.exemptions.title'));
  await device.captureScreenshot('attendance-exemptions-empty');
  await device.tap(t('common.back'));
  await openClassMenuItem(device, t('sessions.title'));
  await device.captureScreenshot('sessions-list-empty');
});
