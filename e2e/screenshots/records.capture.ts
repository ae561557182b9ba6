import {
  buildClassFixture,
  createAccount,
  createClassAccount,
  matchPrefix,
  test,
} from '../support';
import {
  archiveClass,
  buildYearChanges,
  openClassMenuItem,
  openStudentRecord,
  pickRosterFile,
} from '../support/records';

const SCHOOL_LIST = `Liste des élèves;;;;
Nom;Prénom;Sexe;Date de naissance;Classe
BAKER;Adam;M;04/02/2014;4e A
MARTIN;Léa;F;05/01/2014;4e A
MOREAU;Léa;F;19/09/2014;4e A
ROCHE;Alice;F;inconnue;4e A
DE SAINT-EXUPÉRY;Victoire-Éléonore;F;23/12/2014;4e A
HADDAD;Inès;F;23/12/2013;4e B
PETIT;Hugo;M;02/03/2014;4e B
Effectif : 7;;;;`;

test('student record', async ({ openDevice }) => {
  const fixture = buildClassFixture({ excusedIndexes: [0] });
  const device = await openDevice(
    await createAccount([...fixture.changes, ...buildYearChanges(fixture, 16)]),
  );
  const { t } = device;
  await device.openClass();
  await openStudentRecord(device, 'Adam B');
  await device.captureScreenshot('record');
  await device.tap(new RegExp(t('attendance.excusedUntil', { date: '' })));
  await device.captureScreenshot('record-exemptions');
  await device.tap(t('common.close'));

  await device.setOffline(true);
  await device.tap(t('records.enterMas'));
  await device.typeOnKeypad('13');
  await device.captureScreenshot('record-known-mas');
  await device.tap(t('common.save'));
  await device.getControl(t('records.all'), 'radio').evaluate((chip) => chip.scrollIntoView());
  await device.captureScreenshot('record-timeline');
  await device.page.mouse.move(200, 400);
  await device.page.mouse.wheel(0, 700);
  await device.captureScreenshot('record-timeline-earlier');
  await device.getControl(/^Long jump/).click();
  await device.captureScreenshot('record-result-menu');
  await device.tap(t('common.close'));
  await device.tap(t('laps.title'), 'radio');
  await device.captureScreenshot('record-filtered');
});

test('empty record and term table', async ({ openDevice }) => {
  const device = await openDevice(await createClassAccount({ studentCount: 4 }));
  await device.openClass();
  await openStudentRecord(device, 'Adam B');
  await device.captureScreenshot('record-empty');
  await device.tap(device.t('common.back'));
  await openClassMenuItem(device, device.t('classes.home.termTable'));
  await device.captureScreenshot('term-empty');
});

test('term table', async ({ openDevice }) => {
  const fixture = buildClassFixture({ studentCount: 40 });
  const device = await openDevice(
    await createAccount([...fixture.changes, ...buildYearChanges(fixture, 10)]),
  );
  const { t } = device;
  await device.openClass();
  await openClassMenuItem(device, t('classes.home.termTable'));
  await device.tap(t('termTable.sortBy', { label: `${t('records.mas')} (km/h)` }));
  await device.captureScreenshot('term');
  await device.page.mouse.move(280, 400);
  await device.page.mouse.wheel(0, 900);
  await device.page.mouse.wheel(460, 0);
  await device.captureScreenshot('term-scrolled');
  await device.page.mouse.wheel(460, 0);
  await device.captureScreenshot('term-earlier');
  await device.tap(matchPrefix(t('termTable.dates')));
  await device.captureScreenshot('term-dates');
  await device.tap(t('common.close'));
  await device.tap(t('termTable.allActivities'));
  await device.captureScreenshot('term-activities');
});

test('class copy', async ({ openDevice }) => {
  const fixture = buildClassFixture();
  const target = buildClassFixture({ name: '4e C', studentCount: 2 });
  const device = await openDevice(
    await createAccount([...fixture.changes, ...target.changes, ...buildYearChanges(fixture, 1)]),
  );
  const { t } = device;
  await device.openClass();
  await openClassMenuItem(device, t('classes.home.copy'));
  await device.captureScreenshot('copy');
  await device.tap(t('classCopy.submit', { count: 30 }));
  await device.captureScreenshot('copy-new-class');
  await device.tap(t('common.close'));
  await device.tap('4e C', 'radio');
  await device.tap(t('classCopy.submit', { count: 30 }));
  await device.tap(t('classCopy.namesakes.toggle', { name: 'Alice R.' }), 'switch');
  await device.captureScreenshot('copy-namesakes');
});

test('roster import', async ({ openDevice }) => {
  const earlier = buildClassFixture({ studentCount: 2 });
  const device = await openDevice(
    await createAccount([...archiveClass(earlier.changes), ...buildYearChanges(earlier, 1)]),
  );
  const { t } = device;
  await device.tap(t('classes.empty.import'));
  await device.captureScreenshot('import');
  await pickRosterFile(device, 'list.pdf', '%PDF-1.7');
  await device.captureScreenshot('import-error');

  await device.fillField(t('rosterImport.pasteLabel'), 'Ana Garcia Lopez\nHugo Petit\nNour Yilmaz');
  await device.captureScreenshot('import-pasted');
  await device.tap(/^Ana G\./);
  await device.captureScreenshot('import-edit');
  await device.tap(t('common.close'));
  await device.tap(t('common.back'));

  await pickRosterFile(device, 'school.csv', SCHOOL_LIST);
  await device.captureScreenshot('import-preview');
  const sheets = {
    columns: t('rosterImport.columns.title'),
    namesakes: t('rosterImport.namesakes.action'),
    history: t('rosterImport.history.review'),
    classes: matchPrefix(t('rosterImport.classes.title')),
    skipped: matchPrefix(t('rosterImport.notices.lineCount', { count: 2 })),
  };
  for (const [name, control] of Object.entries(sheets)) {
    await device.tap(control);
    await device.captureScreenshot(`import-${name}`);
    await device.tap(t('common.close'));
  }
});
