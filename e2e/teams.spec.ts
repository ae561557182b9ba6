import {
  buildClassFixture,
  createAccount,
  createClassAccount,
  expect,
  test,
  type Device,
} from './support';
import {
  buildSavedTeamsFixture,
  changeStepper,
  dragOver,
  getTeamCard,
  typeMatchScore,
} from './support/teams';

const A4_SIZE = { width: 595, height: 842 };

function createAccountWithTeams(studentCount: number, teamCount: number) {
  const fixture = buildClassFixture({ studentCount });
  return createAccount([...fixture.changes, ...buildSavedTeamsFixture(fixture, teamCount).changes]);
}

async function openTool(device: Device, name: string) {
  await device.openClass();
  await device.tap(name);
}

async function waitUntilPushed(device: Device) {
  await device.returnToClasses();
  await device.waitUntilSynced();
}

async function continueTool(device: Device, name: string) {
  await device.waitUntilSynced();
  await openTool(device, name);
  await device.tap(/^Continue/);
}

async function printReport(device: Device, outputName: string) {
  await device.tap('Print or export');
  return device.readPrintedPdf(() => device.tap('Print'), outputName);
}

test('acceptance check 4: exemptions', async ({ openDevice }) => {
  const { changes } = buildClassFixture({ studentCount: 4, excusedIndexes: [1] });
  const device = await openDevice(await createAccount(changes));
  await openTool(device, 'Draw');
  await expect(device.getControl('Alice R. · Excused', 'listitem')).toHaveAttribute(
    'aria-disabled',
    'true',
  );

  const drawnNames = [];
  for (const drawIndex of [0, 1, 2, 3, 4, 5]) {
    await device.tap(/^Draw (a student|again)$/);
    await device.page.clock.runFor(1000);
    await expect(device.getText(`${(drawIndex % 3) + 1} of 3 drawn`)).toBeVisible();
    drawnNames.push(await device.getControl(/^\w+ \w\.$/, 'heading').innerText());
  }
  expect(new Set(drawnNames)).toEqual(new Set(['Adam B.', 'Amir K.', 'Camille D.']));

  await device.tap('Back');
  await device.tap('Scores');
  await device.tap('Enter scores');
  await expect(device.getControl('Alice R., Excused')).toBeDisabled();
});

test('acceptance check 6: round-robin', async ({ openDevice }) => {
  const device = await openDevice(await createAccountWithTeams(20, 5));
  await openTool(device, 'Tournament');
  await device.tap('Create 10 matches');
  await device.tap('Matches', 'radio');

  await expect(device.getControl(/^\w+, Court \d, \w+$/)).toHaveCount(10);
  expect((await device.getText(/^Bye: /).allInnerTexts()).sort()).toEqual(
    ['Blue', 'Green', 'Orange', 'Red', 'Yellow'].map((name) => `Bye: ${name}`),
  );
});

test('acceptance check 7: balanced teams', async ({ openDevice }) => {
  const { changes } = buildClassFixture({ studentCount: 14, excusedIndexes: [1] });
  const device = await openDevice(await createAccount(changes));
  await openTool(device, 'Teams');
  await changeStepper(device, 'Number of teams', -1);
  await device.tap('Build teams');

  for (const [teamName, size] of Object.entries({ Red: 5, Blue: 4, Green: 4 }))
    await expect(getTeamCard(device, teamName).getByRole('checkbox')).toHaveCount(size);
});

test('dragged students change teams, on a second device too', async ({ openDevice }) => {
  const account = await createAccountWithTeams(40, 8);
  const phone = await openDevice(account);
  await openTool(phone, 'Teams');
  await phone.tap(/^Reuse saved teams/);
  await phone.tap(/^8 teams/);
  const getRow = (name: string) => phone.getControl(name, 'checkbox');

  await test.step('by the name, onto a card', async () => {
    await dragOver(phone, getRow('Adam B.'), () => getTeamCard(phone, 'Blue'));
    await phone.page.mouse.up();
    await expect(getTeamCard(phone, 'Blue')).toContainText('Adam B.');
  });
  await test.step('by the handle, onto the tray', async () => {
    await dragOver(phone, phone.page.getByTestId('drag-handle').first(), () =>
      phone.getControl('Move to Grey'),
    );
    await phone.page.mouse.up();
    await expect(getTeamCard(phone, 'Grey')).toContainText('Alice R.');
  });
  await waitUntilPushed(phone);

  const tablet = await openDevice(account);
  await continueTool(tablet, 'Teams');
  await expect(getTeamCard(tablet, 'Grey')).toContainText('Alice R.');
  const pdf = await printReport(tablet, 'teams');
  expect(pdf).toMatchObject({ pageSize: A4_SIZE, pageCount: 1 });
  expect(pdf.pageTexts[0]).toContain('Grey Alice R.');
});

test('drawn groups are scored as teams, on a second device too', async ({ openDevice }) => {
  const account = await createClassAccount({ studentCount: 40 });
  const phone = await openDevice(account);
  await openTool(phone, 'Draw');
  await phone.tap('Groups', 'radio');
  await phone.tap('Draw groups');
  await phone.tap('Save as teams');
  expect(await printReport(phone, 'draw')).toMatchObject({ pageSize: A4_SIZE, pageCount: 1 });
  await phone.tap('Back');
  await phone.tap('Scores');
  await phone.tap('Team', 'radio');
  await phone.tap('Enter scores');
  await phone.typeOnKeypad('12');
  await phone.tap('Next: Group 2');
  await waitUntilPushed(phone);

  const tablet = await openDevice(account);
  await continueTool(tablet, 'Scores');
  await expect(tablet.getControl(/^Group 1, .*1st, 12 pts$/)).toBeVisible();
  const pdf = await printReport(tablet, 'team-scores');
  expect(pdf.pageTexts[0]).toContain('1 Group 1');
});

test('a tournament of 40 students syncs, and prints a page for each pool', async ({
  openDevice,
}) => {
  const account = await createClassAccount({ studentCount: 40 });
  const phone = await openDevice(account);
  await openTool(phone, 'Tournament');
  await phone.tap(/^Students/, 'radio');
  await changeStepper(phone, 'Courts', 5);
  await phone.tap('Create 95 matches');
  await phone.tap(/^Court 1 · Pool A, /);
  await typeMatchScore(phone, '11', '7');
  await waitUntilPushed(phone);

  const tablet = await openDevice(account);
  await continueTool(tablet, 'Tournament');
  await expect(tablet.getText('1 of 95 played')).toBeVisible();
  const pdf = await printReport(tablet, 'tournament');
  expect(pdf).toMatchObject({ pageSize: A4_SIZE, pageCount: 7 });
  expect(pdf.pageTexts[0]).toContain('11 – 7');
});
