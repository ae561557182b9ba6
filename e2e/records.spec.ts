import { buildClassFixture, createAccount, expect, test } from './support';
import {
  buildYearChanges,
  openClassMenuItem,
  openStudentRecord,
  pickRosterFile,
} from './support/records';

const A4_PORTRAIT = { width: 595, height: 842 };
const A4_LANDSCAPE = { width: 842, height: 595 };
const MARKUP_NAME = '<b>Abel</b> & "Co"';

/** 40 students, the first of whom has markup for a name, with every kind of Result. */
function createFullAccount() {
  const fixture = buildClassFixture({ studentCount: 40, excusedIndexes: [0] });
  const changes = fixture.changes.map((change) =>
    change.table === 'student' && change.row.id === fixture.studentIds[0]
      ? { ...change, row: { ...change.row, firstName: MARKUP_NAME } }
      : change,
  );
  return createAccount([...changes, ...buildYearChanges(fixture, 10)]);
}

test('a record prints on A4 and names no other student', async ({ openDevice }) => {
  const device = await openDevice(await createFullAccount());
  await device.openClass();
  await openStudentRecord(device, MARKUP_NAME);
  await device.tap('Export the folder as a PDF');
  const pdf = await device.readPrintedPdf(() => device.tap('Print'), 'student-folder');
  expect(pdf).toMatchObject({ pageCount: 2, pageSize: A4_PORTRAIT });
  const text = pdf.pageTexts.join(' ');
  expect(text).toContain(`${MARKUP_NAME} B.`);
  expect(text).toContain('MAS progress');
  expect(text).not.toMatch(/Alice|Amir|Zoé/);
});

test('all folders print with each student on pages of their own', async ({ openDevice }) => {
  const device = await openDevice(await createFullAccount());
  await device.openClass();
  await openClassMenuItem(device, 'Print all folders');
  const pdf = await device.readPrintedPdf(() => device.tap('Print'), 'all-folders');
  expect(pdf).toMatchObject({ pageCount: 80, pageSize: A4_PORTRAIT });
  expect(pdf.pageTexts[0]).toContain(MARKUP_NAME);
  expect(pdf.pageTexts[58]).toContain('Victoire-Éléonore S.');
  expect(pdf.pageTexts[78]).toContain('Zoé P.');
});

test('the term table of 40 students prints on A4 in landscape', async ({ openDevice }) => {
  const device = await openDevice(await createFullAccount());
  await device.openClass();
  await openClassMenuItem(device, 'Term table');
  await device.tap('Print or export');
  const pdf = await device.readPrintedPdf(() => device.tap('Print'), 'term-table');
  expect(pdf).toMatchObject({ pageCount: 3, pageSize: A4_LANDSCAPE });
  expect(pdf.pageTexts[0]).toContain(MARKUP_NAME);
  expect(pdf.pageTexts.at(-1)).toContain('Zoé P.');
  for (const pageText of pdf.pageTexts) expect(pageText).toContain('Student');
});

test('a class imported from a file reaches a second device', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  await device.tap('Import a student list');
  await pickRosterFile(device, 'list.csv', 'Nom;Prénom;Classe\nMartin;Léa;5e B\nPetit;Hugo;5e B');
  await device.tap('Create the class');
  await expect(device.getText('Léa M.')).toBeVisible();

  const secondDevice = await openDevice(account);
  await secondDevice.openClass();
  await expect(secondDevice.getText('Hugo P.')).toBeVisible();
});

test('adding one by one leads to the editor, then to the class', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await device.tap('Import a student list');
  await device.tap(/^Add one by one/);
  await device.fillField('Class name', '5e B');
  await device.tap('Create and add students');
  await device.fillField('First name', 'Léa');
  await device.tap('Save');
  await expect(device.getControl('Start session')).toBeVisible();
});

test('a copied class and a typed MAS reach a second device', async ({ openDevice }) => {
  const fixture = buildClassFixture({ studentCount: 2 });
  const account = await createAccount([...fixture.changes, ...buildYearChanges(fixture, 1)]);
  const device = await openDevice(account);
  await device.openClass();
  await openStudentRecord(device, 'Adam B');
  await device.tap('Type in a known MAS');
  await device.typeOnKeypad('13');
  await device.tap('Save');
  await device.tap('Back');
  await openClassMenuItem(device, 'Copy to another class');
  await device.tap('Copy 2 students');
  await device.fillField('Class name', '4e B');
  await device.tap('Create and copy');

  const secondDevice = await openDevice(account);
  await secondDevice.openClass('4e B');
  await openStudentRecord(secondDevice, 'Adam B');
  await expect(secondDevice.getText('+2.0 km/h')).toBeVisible();
  await expect(secondDevice.getText('9/10').first()).toBeVisible();
});
