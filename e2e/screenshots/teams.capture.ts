import { buildClassFixture, createAccount, matchPrefix, test, type Device } from '../support';
import {
  buildSavedTeamsFixture,
  changeStepper,
  dragOver,
  getTeamCard,
  typeMatchScore,
} from '../support/teams';

function createAccountWithTeams(studentCount: number, savedTeamCount?: number) {
  const fixture = buildClassFixture({ studentCount, excusedIndexes: [2] });
  const savedChanges = savedTeamCount
    ? buildSavedTeamsFixture(fixture, savedTeamCount).changes
    : [];
  return createAccount([...fixture.changes, ...savedChanges]);
}

async function scrollToText(device: Device, text: string): Promise<void> {
  await device.getText(text).scrollIntoViewIfNeeded();
}

test('teams', async ({ openDevice }) => {
  const device = await openDevice(await createAccountWithTeams(40, 4));
  const { t, page } = device;
  const blue = t('savedTeams.colors.blue');
  await device.openClass();
  await device.tap(t('teams.name'));
  await device.captureScreenshot('teams-setup');
  await device.tap(matchPrefix(t('teams.keepApart')));
  await device.tap('Adam B.', 'checkbox');
  await device.tap('Eden S.', 'checkbox');
  await device.captureScreenshot('teams-keep-apart');
  await device.tap(t('common.done'));

  await changeStepper(device, t('teams.teamCount'), 4);
  await device.tap(t('savedTeams.build'));
  await device.captureScreenshot('teams-board');
  await dragOver(device, page.getByTestId('drag-handle').first(), () =>
    getTeamCard(device, blue).getByRole('checkbox').nth(1),
  );
  await device.captureScreenshot('teams-dragging');
  await page.mouse.up();
  await device.tap(matchPrefix(t('teams.editTeam', { team: blue })));
  await device.captureScreenshot('teams-editor');
  await device.tap(t('common.close'));
  await device.tap('Victoire-Éléonore S.', 'checkbox');
  await device.captureScreenshot('teams-selected');
  await device.tap(t('common.cancel'));
  await scrollToText(device, t('teams.saved'));
  await device.captureScreenshot('teams-board-end');
});

test('team tools with too few students', async ({ openDevice }) => {
  const device = await openDevice(await createAccountWithTeams(4));
  const { t } = device;
  await device.openClass();
  await device.tap(t('teams.name'));
  await device.captureScreenshot('teams-too-few');
  await device.tap(t('common.back'));
  await device.tap(t('tournament.name'));
  await device.tap(matchPrefix(t('tournament.modes.team')), 'radio');
  await device.captureScreenshot('tournament-no-teams');
});

test('draw', async ({ openDevice }) => {
  const device = await openDevice(await createAccountWithTeams(30));
  const { t } = device;
  await device.openClass();
  await device.tap(t('draw.name'));
  await device.captureScreenshot('draw-empty');
  await device.tap(t('draw.drawStudent'));
  await device.getText(t('draw.progress', { drawn: 1, total: 29 })).waitFor();
  await device.captureScreenshot('draw-student');
  await device.tap(t('draw.modes.groups'), 'radio');
  await device.captureScreenshot('draw-groups-empty');
  await device.tap(t('draw.drawGroups'));
  await device.page.clock.runFor(1000);
  await device.captureScreenshot('draw-groups');
});

test('team scores and a round-robin of teams', async ({ openDevice }) => {
  const device = await openDevice(await createAccountWithTeams(30, 5));
  const { t, page } = device;
  await device.openClass();
  await device.tap(t('scores.name'));
  await device.tap(t('scores.modes.team'), 'radio');
  await device.captureScreenshot('scores-team-setup');
  await device.tap(t('scores.begin'));
  for (const score of ['12', '15', '9']) {
    await device.typeOnKeypad(score);
    await device.tap(matchPrefix(t('common.keypad.next', { name: '' })));
  }
  await device.captureScreenshot('scores-team-entry');
  await device.tap(t('tools.ranking'), 'radio');
  await device.captureScreenshot('scores-team-ranking');
  await device.tap(t('common.back'));

  await device.tap(t('tournament.name'));
  await device.captureScreenshot('tournament-setup');
  await device.tap(t('tournament.startRoundRobin', { count: 10 }));
  for (const court of [1, 2]) {
    await device.tap(matchPrefix(t('tournament.court', { number: court })));
    await typeMatchScore(device, '4', String(court));
  }
  await device
    .getControl(matchPrefix(t('tournament.startMatch', { match: '' })))
    .first()
    .click();
  await page
    .getByRole('button', { name: t('tournament.addPoint', { name: '' }) })
    .first()
    .click();
  await device.captureScreenshot('tournament-live');
  await device.tap(t('tournament.views.matches'), 'radio');
  await device.captureScreenshot('tournament-fixtures');
  await device.tap(/, 4 – 1, /);
  await device.captureScreenshot('tournament-score');
  await device.tap(t('common.close'));
  await device.tap(t('tournament.options'));
  await device.captureScreenshot('tournament-options');
});

test('pools and a challenge ranking of students', async ({ openDevice }) => {
  const device = await openDevice(await createAccountWithTeams(32));
  const { t } = device;
  await device.openClass();
  await device.tap(t('tournament.name'));
  await device.tap(matchPrefix(t('tournament.modes.individual')), 'radio');
  await changeStepper(device, t('tournament.courts'), 5);
  await device.captureScreenshot('tournament-pools-setup');
  await device.tap(t('tournament.startRoundRobin', { count: 54 }));
  await device.captureScreenshot('tournament-courts');
  await device.tap(matchPrefix(t('tournament.court', { number: 1 })));
  await typeMatchScore(device, '11', '7');
  const startButtons = device.getControl(matchPrefix(t('tournament.startMatch', { match: '' })));
  await startButtons.first().click();
  await startButtons.first().click();
  await device.captureScreenshot('tournament-courts-live');
  await device.tap(t('tournament.views.standings'), 'radio');
  await device.captureScreenshot('tournament-standings');
  await device.tap(t('common.back'));

  await device.tap(t('tournament.name'));
  await device.tap(t('tools.startNew'));
  await device.tap(matchPrefix(t('tournament.formats.challenge')), 'radio');
  await device.tap(t('tournament.startChallenge'));
  await device.tap(t('tournament.views.courts'), 'radio');
  await device.captureScreenshot('tournament-ladder-no-match');
  await device.tap(t('tournament.views.ranking'), 'radio');
  await device.tap(/^3\D+, /);
  await device.captureScreenshot('tournament-challenge');
  await device
    .getControl(matchPrefix(t('tournament.challengeTyped', { name: '' })))
    .first()
    .click();
  await typeMatchScore(device, '11', '9');
  await device.tap(/^6\D+, /);
  await device
    .getControl(matchPrefix(t('tournament.challengeLive', { name: '' })))
    .first()
    .click();
  await device.captureScreenshot('tournament-ladder');
});
