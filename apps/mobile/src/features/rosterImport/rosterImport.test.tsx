import { formatStudentName, MAX_ROSTER_BYTES, sortStudents } from '@chalkline/domain';
import { selectRootRows, type RowChange } from '@chalkline/sync';
import { buildClassFixture } from '@dev/testing/fixtures';
import { buildRunUse, buildSessionChanges } from '@dev/testing/historyFixture';
import { advanceTime, renderApp, type RenderedApp } from '@dev/testing/renderApp';
import { fillField, pressButton } from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

const TWO_CLASSES = 'Nom;Prénom;Classe\nMartin;Léa;6e A\nPetit;Hugo;5e B';

async function openImport(otherChanges: RowChange[] = []) {
  const { classId, changes } = buildClassFixture({ studentCount: 0 });
  const url = `/import?classId=${classId}`;
  const app = await renderApp({ changes: [...changes, ...otherChanges], url });
  return { app, url, classId };
}

/** Returns the display names of the students, by class name. */
function readClasses(app: RenderedApp) {
  return Object.fromEntries(
    selectRootRows(app.store.getState(), 'class').map(({ id, name }) => [
      name,
      sortStudents(app.getClassRows('student', id)).map(formatStudentName),
    ]),
  );
}

async function pasteList(text: string) {
  await fillField('Paste your list', text);
}

async function pickFile(app: RenderedApp, name: string, content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  app.services.filesToPick.push({ name, bytes });
  await pressButton(/^Choose a file/);
  await advanceTime(0);
}

describe('into a class', () => {
  test('a pasted list is imported with one tap', async () => {
    const { app } = await openImport();
    await pasteList('Adam Baker\nMOREAU Hugo');
    await pressButton('Add 2 students');
    expect(readClasses(app)).toEqual({ '5e B': ['Adam B.', 'Hugo M.'] });
  });

  test('no last name reaches the storage', async () => {
    const { app } = await openImport();
    await pasteList('Adam Baker\nMOREAU Hugo');
    await pressButton('Add 2 students');
    await advanceTime(0);
    const { storage } = app.services;
    const storedText = JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
    expect(storedText.match(/Adam|Baker|Moreau/gi)).toEqual(['Adam']);
  });

  test('a student can be left out', async () => {
    const { app } = await openImport();
    await pasteList('Adam Baker\nMOREAU Hugo');
    await fireEvent.press(screen.getByRole('switch', { name: 'Import Adam B.' }));
    await pressButton('Add 1 student');
    expect(readClasses(app)).toEqual({ '5e B': ['Hugo M.'] });
  });

  test('names marked the wrong way round can be swapped', async () => {
    await openImport();
    await pasteList('ADAM Baker\nHUGO Moreau');
    await pressButton('Swap names');
    expect(screen.getByText('Hugo M.')).toBeOnTheScreen();
  });

  test('another reading of a long name can be chosen', async () => {
    const { app } = await openImport();
    await pasteList('Mary Kate Olsen\nHugo Moreau');
    await pressButton(/^Mary K\..*Check the last name/s);
    await fireEvent.press(screen.getByRole('radio', { name: 'Mary Kate O.' }));
    await pressButton('Save');
    await pressButton('Add 2 students');
    expect(readClasses(app)).toEqual({ '5e B': ['Hugo M.', 'Mary Kate O.'] });
  });

  test('a column can be reassigned', async () => {
    await openImport();
    await pasteList('Nom;Prénom;Surnom\nMartin;Léa;Lili');
    await pressButton('Columns');
    await pressButton(/^Surnom/);
    await pressButton('First name');
    await pressButton('Done');
    expect(screen.getByText('Lili M.')).toBeOnTheScreen();
  });

  test('a skipped line is listed with its cause', async () => {
    await openImport();
    await pasteList('Adam Baker\nTotal : 1');
    await pressButton('1 line skipped');
    expect(screen.getByText('Line 2 · Not a name')).toBeOnTheScreen();
  });

  test('a list of several classes gives the students of the class of the same name', async () => {
    const { app } = await openImport();
    await pasteList(TWO_CLASSES);
    await pressButton('Add 1 student');
    expect(readClasses(app)).toEqual({ '5e B': ['Hugo P.'] });
  });
});

describe('namesakes', () => {
  const NAMESAKES = 'Léa Martin\nLéa Moreau';

  test('cannot be saved unchanged', async () => {
    await openImport();
    await pasteList(NAMESAKES);
    await pressButton('Add 2 students');
    await pressButton('Save');
    expect(screen.getAllByText('Still the same as a classmate.')).toHaveLength(2);
  });

  test('can be numbered', async () => {
    const { app } = await openImport();
    await pasteList(NAMESAKES);
    await pressButton('Add 2 students');
    await pressButton('Just number them');
    expect(readClasses(app)).toEqual({ '5e B': ['Léa 1 M.', 'Léa 2 M.'] });
  });

  test('are not added again after one was renamed', async () => {
    const { app, url } = await openImport();
    await pasteList(NAMESAKES);
    await pressButton('Add 2 students');
    await fireEvent.changeText(screen.getByLabelText('Léa Moreau (line 2)'), 'Lili');
    await pressButton('Save');
    const relaunched = await app.relaunch(url);
    await pasteList(`Hugo Petit\n${NAMESAKES}`);
    await pressButton('Add 1 student');
    expect(readClasses(relaunched)).toEqual({ '5e B': ['Hugo P.', 'Léa M.', 'Lili M.'] });
  });
});

describe('without a class', () => {
  test('a list that names no class asks for a name', async () => {
    const app = await renderApp({ url: '/import' });
    await pasteList('Adam Baker\nMOREAU Hugo');
    await pressButton('Create the class');
    await fireEvent.changeText(screen.getByLabelText('Class name'), '4e C');
    await pressButton('Create the class');
    expect(readClasses(app)).toEqual({ '4e C': ['Adam B.', 'Hugo M.'] });
  });

  test('a file creates each of its classes', async () => {
    const app = await renderApp({ url: '/import' });
    await pickFile(app, 'school.csv', TWO_CLASSES);
    await pressButton('Create 2 classes');
    expect(readClasses(app)).toEqual({ '6e A': ['Léa M.'], '5e B': ['Hugo P.'] });
  });

  test('a class of the file can be left out', async () => {
    const app = await renderApp({ url: '/import' });
    await pickFile(app, 'school.csv', TWO_CLASSES);
    await pressButton(/^Classes in this list/);
    await fireEvent.press(screen.getByRole('checkbox', { name: '5e B' }));
    await pressButton('Done');
    await pressButton('Create the class');
    expect(readClasses(app)).toEqual({ '6e A': ['Léa M.'] });
  });

  test('the same file a second time has no one to add', async () => {
    const app = await renderApp({ url: '/import' });
    await pickFile(app, 'school.csv', TWO_CLASSES);
    await pressButton('Create 2 classes');
    await pickFile(await app.relaunch('/import'), 'school.csv', TWO_CLASSES);
    expect(screen.getByRole('button', { name: 'No one to add' })).toBeDisabled();
  });
});

test.each([
  ['large.csv', new Uint8Array(MAX_ROSTER_BYTES + 1), /over 2 MB/],
  ['school.txt', 'Léa Martin\n'.repeat(2001), /more than 2000 students/],
  ['list.pdf', '%PDF-1.7', /A PDF cannot be read/],
  ['list.html', '<html>', /^list.html is not/],
  ['list.csv', 'Nom;Prénom\n"Martin;Léa\nPetit;Hugo', /quotation mark on line 2/],
  ['empty.txt', '', /No student’s name was found/],
])('%s is refused with its cause', async (name, content, expectedMessage) => {
  const { app } = await openImport();
  await pickFile(app, name, content);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

describe('a student of an archived class', () => {
  async function previewWithArchive() {
    const archived = buildClassFixture({ name: '6e A', studentCount: 1 });
    const changes = archived.changes.map((change) =>
      change.table === 'class'
        ? { ...change, row: { ...change.row, archivedAt: '2025-07-01T08:00:00.000Z' } }
        : change,
    );
    const session = { date: '2025-03-10', activity: 'Running', toolUses: [buildRunUse([11])] };
    const opened = await openImport([...changes, ...buildSessionChanges(archived, session)]);
    await pasteList('Adam Baker\nHugo Moreau');
    return opened;
  }

  test('brings their history once the teacher confirms', async () => {
    const { app, classId } = await previewWithArchive();
    await pressButton('Review');
    await pressButton('Bring their history');
    await pressButton('Add 2 students');
    await advanceTime(0);
    expect(app.getClassRows('result', classId)).toMatchObject([{ payload: { masKmh: 11 } }]);
  });

  test('brings nothing on a matching name alone', async () => {
    const { app, classId } = await previewWithArchive();
    await pressButton('Add 2 students');
    await advanceTime(0);
    expect(app.getClassRows('result', classId)).toEqual([]);
  });
});
