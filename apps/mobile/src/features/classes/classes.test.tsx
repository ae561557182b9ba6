import { selectRootRows } from '@chalkline/sync';
import { buildClassFixture } from '@dev/testing/fixtures';
import { advanceTime, renderApp, TEST_ACCOUNT } from '@dev/testing/renderApp';
import { buildSessionFixture } from '@dev/testing/sessionFixture';
import { fillField, pressButton } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { signedIn } from '@/state/authSlice';

async function renderClasses() {
  const fixture = buildClassFixture({ studentCount: 3 });
  const app = await renderApp({ changes: fixture.changes });
  return { ...app, getClasses: () => selectRootRows(app.store.getState(), 'class') };
}

async function archiveClass() {
  await pressButton('Options for 5e B');
  await pressButton(/^Archive,/);
}

test('an account without classes is prompted to create one', async () => {
  await renderApp();
  expect(screen.getByText('Create your first class')).toBeOnTheScreen();
});

test('creating a class stores its trimmed name', async () => {
  const { store } = await renderApp();
  await pressButton('Create a class');
  await fillField('Class name', ' 4e C ');
  await pressButton('Create and add students');
  expect(selectRootRows(store.getState(), 'class')).toMatchObject([{ name: '4e C' }]);
});

test('creating a class opens the import of its students', async () => {
  await renderApp();
  await pressButton('Create a class');
  await fillField('Class name', '4e C');
  await pressButton('Create and add students');
  expect(await screen.findByRole('heading', { name: 'Add students' })).toBeOnTheScreen();
});

test.each([
  ['  ', 'Give the class a name.'],
  ['x'.repeat(41), 'Use 40 characters at most.'],
])('the class name "%s" is refused', async (name, expectedError) => {
  await renderApp();
  await pressButton('Create a class');
  await fillField('Class name', name);
  await pressButton('Create and add students');
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('closing the form with a typed name asks first', async () => {
  await renderApp();
  await pressButton('Create a class');
  await fillField('Class name', '4e C');
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a renamed class shows its new name', async () => {
  await renderClasses();
  await pressButton('Options for 5e B');
  await pressButton('Rename');
  await fillField('Class name', '5e C');
  await pressButton('Save');
  expect(
    await screen.findByRole('button', { name: '5e C, Year 8 · 3 students' }),
  ).toBeOnTheScreen();
});

test('cancelling the deletion keeps the class', async () => {
  const { getClasses } = await renderClasses();
  await pressButton('Options for 5e B');
  await pressButton('Delete');
  await pressButton('Cancel');
  expect(getClasses()).toHaveLength(1);
});

test('the deletion sheet can archive instead', async () => {
  const { getClasses } = await renderClasses();
  await pressButton('Options for 5e B');
  await pressButton('Delete');
  await pressButton('Archive instead');
  expect(getClasses()).toMatchObject([{ archivedAt: expect.any(String) }]);
});

test('deleting a class from Class Home returns to Classes', async () => {
  await renderClasses();
  await pressButton(/^5e B/);
  await pressButton('Class menu');
  await pressButton('Delete');
  await pressButton('Delete the class');
  expect(await screen.findByText('Create your first class')).toBeOnTheScreen();
});

test('an archived class lists its students after a relaunch, without tools', async () => {
  const app = await renderClasses();
  await archiveClass();
  await app.relaunch();
  await pressButton(/^Archived classes/);
  await pressButton(/^5e B/);
  expect(await screen.findByRole('button', { name: 'Adam B.' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scores' })).toBeNull();
});

test('a restored class is listed with its students', async () => {
  const app = await renderClasses();
  await archiveClass();
  await app.relaunch();
  await pressButton(/^Archived classes/);
  await pressButton('Options for 5e B');
  await pressButton('Restore the class');
  expect(await screen.findByText('Year 8 · 3 students')).toBeOnTheScreen();
});

test('the open session shows its attendance and its duration', async () => {
  const fixture = buildClassFixture({ studentCount: 3, excusedIndexes: [2] });
  await renderApp({ changes: [...fixture.changes, ...buildSessionFixture(fixture).changes] });
  await advanceTime(60_000);
  expect(screen.getByText('2 present · 1 excused')).toBeOnTheScreen();
  expect(screen.getByText('In session · 25 min')).toBeOnTheScreen();
});

test('a session left open yesterday is not offered', async () => {
  const fixture = buildClassFixture({ studentCount: 3 });
  const session = buildSessionFixture(fixture, { daysAgo: 1 });
  await renderApp({ changes: [...fixture.changes, ...session.changes] });
  expect(screen.queryByRole('button', { name: /^Resume session/ })).toBeNull();
});

test('the class menu prints one record for each student', async () => {
  const { services } = await renderClasses();
  await pressButton(/^5e B/);
  await pressButton('Class menu');
  await pressButton('Print all folders');
  await pressButton('Print');
  expect(services.createdReports[0]?.sections).toHaveLength(3);
});

describe('on a new device', () => {
  async function signInWithSlowServer() {
    const app = await renderApp({ changes: buildClassFixture().changes, isSignedIn: false });
    const { email, password } = TEST_ACCOUNT;
    const credentials = await app.server.client.signIn({ email, password });
    app.server.setDelayMs(60_000);
    await act(() => app.store.dispatch(signedIn(credentials)));
    await advanceTime(0);
    return app;
  }

  test('the list waits for the first pull', async () => {
    await signInWithSlowServer();
    expect(screen.getByText('Getting your classes…')).toBeOnTheScreen();
  });

  test('a failed first pull can be retried', async () => {
    const { server } = await signInWithSlowServer();
    await advanceTime(15_000);
    server.setDelayMs(0);
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: /^5e B/ })).toBeOnTheScreen();
  });
});
