import { buildClassFixture, createAccount, expect, test, type Device } from './support';
import { SERVER_URL } from './support/addresses';
import { finishClock, startClock } from './support/clock';
import { timeLaps } from './support/laps';
import {
  completeSummary,
  createClassFromPastedList,
  enterValues,
  reconnectAndSync,
  signIn,
  signUp,
  type Login,
} from './support/lesson';
import { typeMatchScore } from './support/teams';

async function createClassOffline(device: Device): Promise<Login> {
  const login = await signUp(device);
  await device.setOffline(true);
  await createClassFromPastedList(device);
  return login;
}

/** From Class Home or a session, checks the folder of `studentName` and returns. */
async function expectRecordEntries(device: Device, studentName: string, entries: RegExp[]) {
  await device.tap(new RegExp(`^${studentName}`));
  for (const entry of entries) await expect(device.getControl(entry)).toBeVisible();
  await device.tap('Back');
}

test('a lesson recorded offline survives a restart and reaches a second device', async ({
  openDevice,
}) => {
  const phone = await openDevice();
  const login = await createClassOffline(phone);
  const expectResults = async (device: Device) => {
    await device.openClass();
    await expectRecordEntries(device, 'Adam B.', [
      /^Cooper.*2,400 m · VO₂max 42\.0.*12\.0 km\/h/,
      /^Long jump.*2nd of 2.*3\.40 m/,
    ]);
    await expectRecordEntries(device, 'Alice R.', [
      /^Cooper.*2,100 m · VO₂max 36\.8.*10\.5 km\/h/,
      /^Long jump.*1st of 2.*3\.85 m/,
    ]);
    await device.returnToClasses();
  };

  await test.step('record a 12-minute run', async () => {
    await phone.tap('Start session');
    await phone.tap('Speed test');
    await phone.tap(/^Cooper/, 'radio');
    await startClock(phone);
    await phone.page.clock.fastForward('12:00');
    await enterValues(phone, ['2400', '2100']);
    await phone.tap('See results');
    await phone.tap('Done');
  });
  await test.step('record a score sheet', async () => {
    await phone.tap('Scores');
    await phone.fillField('What are you scoring?', 'Long jump');
    await phone.tap('Metres', 'radio');
    await phone.tap('Enter scores');
    await enterValues(phone, ['3.4', '3.85']);
    await phone.returnToClasses();
  });
  await test.step('read the folders offline', () => expectResults(phone));

  await test.step('restart before any sync', async () => {
    // The page has to load again, so only the server stays unreachable.
    await phone.page.route(`${SERVER_URL}/**`, (route) => route.abort());
    await phone.setOffline(false);
    await phone.page.reload();
    await expectResults(phone);
    await expect(phone.getControl('Sync: Pending')).toBeVisible();
  });
  await test.step('reconnect', async () => {
    await phone.setOffline(true);
    await phone.page.unrouteAll();
    await reconnectAndSync(phone);
  });
  await test.step('read the folders on a second device', async () => {
    const tablet = await openDevice();
    await signIn(tablet, login);
    await expectResults(tablet);
  });
});

test.describe('a first lesson, offline', () => {
  test('middle-distance running', async ({ openDevice }) => {
    const device = await openDevice();
    await createClassOffline(device);
    await device.tap('Excused today: Camille D.', 'switch');

    await device.tap('Speed test');
    await startClock(device);
    await device.page.clock.fastForward('07:05');
    await device.tap('Alice R.');
    await device.page.clock.fastForward('02:00');
    await device.tap('Finish');
    await device.tap('Give these 2 students 12.0 km/h');
    await device.tap('Done');

    await device.tap('Laps');
    await expect(device.getText('60 s')).toBeVisible();
    await startClock(device);
    await timeLaps(device, ['Adam B', 'Alice R', 'Amir K'], 2);
    await finishClock(device);
    await device.tap('Done');

    await completeSummary(device, 'Middle distance');
    await expectRecordEntries(device, 'Alice R.', [
      /^VAMEVAL.*11\.0 km\/h/,
      /^200 m at 100% MAS.*2 laps/,
      /^Engaged/,
    ]);
    await reconnectAndSync(device);
  });

  test('a badminton tournament', async ({ openDevice }) => {
    const device = await openDevice();
    await createClassOffline(device);

    await device.tap('Tournament');
    await device.tap('Create 6 matches');
    for (let matchIndex = 0; matchIndex < 6; matchIndex++) {
      await device
        .getControl(/^Court \d, .*Type the score$/)
        .first()
        .click();
      await typeMatchScore(device, '11', String(matchIndex));
    }
    await expect(device.getText('All matches are played')).toBeVisible();
    await device.tap('Done');

    await completeSummary(device, 'Badminton');
    await expectRecordEntries(device, 'Amir K.', [/^Tournament.*of 4/, /^Engaged/]);
    await reconnectAndSync(device);
  });

  test('a pool lesson', async ({ openDevice }) => {
    const device = await openDevice();
    await createClassOffline(device);
    await device.tap('Roll call');
    await device.tap('Camille D.');
    await device.tap('Done');

    await device.tap('Swimming');
    await device.tap('By step', 'radio');
    await device.tap('Validate this step for everyone present');
    await device.tap('By student', 'radio');
    await device.tap('Adam B., 1/10');
    await device.tap('Validate all ten steps');
    await expect(device.getText('VALIDATED')).toBeVisible();
    const certificate = await device.readPrintedPdf(() => device.tap('Print certificate'));
    expect(certificate.pageTexts[0]).toContain('Adam B.');
    await device.tap('Back');
    await device.tap('Back');

    await completeSummary(device, 'Swimming');
    await expectRecordEntries(device, 'Alice R.', [/Validated step 1.*1\/10/, /^Engaged/]);
    await reconnectAndSync(device);
  });
});

test.describe('three taps from Classes', () => {
  const createClassAccount = () => createAccount(buildClassFixture().changes);

  test('a speed test is running', async ({ openDevice }) => {
    const device = await openDevice(await createClassAccount());
    await device.openClass();
    await device.tap('Speed test');
    await device.tap('Start');
    await expect(device.getText('30 still running')).toBeVisible();
  });

  test('teams are on screen', async ({ openDevice }) => {
    const device = await openDevice(await createClassAccount());
    await device.openClass();
    await device.tap('Teams');
    await device.tap('Build teams');
    await expect(device.page.getByRole('group').getByRole('checkbox')).toHaveCount(30);
  });

  test('a student is drawn', async ({ openDevice }) => {
    const device = await openDevice(await createClassAccount());
    await device.openClass();
    await device.tap('Draw');
    await device.tap('Draw a student');
    await expect(device.getText('1 of 30 drawn')).toBeVisible();
  });
});
