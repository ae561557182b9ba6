import { buildClassFixture } from '@dev/testing/fixtures';
import { advanceTime, renderApp, TEST_ACCOUNT } from '@dev/testing/renderApp';
import { fillField, pressButton } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

async function signIn(password = TEST_ACCOUNT.password) {
  await fillField('E-mail', TEST_ACCOUNT.email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function signOut() {
  await act(() => router.navigate('/settings'));
  await pressButton(/^Sign out/);
  await pressButton('Sign out');
  await screen.findByText('Welcome back');
}

function renderWithClass() {
  return renderApp({ changes: buildClassFixture({ studentCount: 2 }).changes });
}

async function renderWithUnsyncedClass() {
  const app = await renderApp();
  app.server.setOffline(true);
  await act(() => app.syncEngine.writeRows(buildClassFixture({ studentCount: 2 }).changes));
  return app;
}

async function readStoredText(app: Awaited<ReturnType<typeof renderApp>>) {
  const { storage } = app.services;
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

describe('signed out', () => {
  test('a deep link leads to sign-in', async () => {
    await renderApp({ isSignedIn: false, url: '/settings' });
    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  test('a wrong password shows an error', async () => {
    await renderApp({ isSignedIn: false });
    await signIn('incorrect-password');
    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  });

  test('an unreachable server shows the offline message', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    server.setOffline(true);
    await signIn();
    expect(await screen.findByText('Offline, sign in needs a connection.')).toBeOnTheScreen();
  });

  test('a server that is silent for 15 s counts as unreachable', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    server.setDelayMs(60_000);
    await signIn();
    await advanceTime(15_000);
    expect(screen.getByText('Offline, sign in needs a connection.')).toBeOnTheScreen();
  });

  test('sign-up rejects a short password beside its field', async () => {
    await renderApp({ isSignedIn: false, url: '/auth/sign-up' });
    await fillField('Password', 'short');
    await pressButton('Create account');
    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('password reset says when mail is unavailable', async () => {
    await renderApp({ isSignedIn: false, url: '/auth/reset-password' });
    await fillField('E-mail', TEST_ACCOUNT.email);
    await pressButton('Send the code');
    expect(await screen.findByText(/unavailable at the moment/)).toBeOnTheScreen();
  });
});

describe('signed in', () => {
  test('an offline launch opens the stored classes', async () => {
    const app = await renderWithClass();
    app.server.setOffline(true);
    await app.relaunch();
    expect(await screen.findByText('5e B')).toBeOnTheScreen();
  });

  test('a 401 leads to sign-in and keeps unsynced rows', async () => {
    const { server, syncEngine } = await renderWithUnsyncedClass();
    server.setOffline(false);
    server.setUnauthorized(true);
    await act(() => syncEngine.syncNow());
    await screen.findByText(/You were signed out/);
    server.setUnauthorized(false);
    await signIn();
    expect(await screen.findByText('5e B')).toBeOnTheScreen();
  });

  test('sign-out removes synced rows from the device', async () => {
    const app = await renderWithClass();
    await signOut();
    expect(await readStoredText(app)).not.toContain('Adam');
  });

  test('sign-out keeps unsynced rows on the device', async () => {
    const app = await renderWithUnsyncedClass();
    await signOut();
    expect(await readStoredText(app)).toContain('Adam');
  });

  test('account deletion removes the rows from the device', async () => {
    const app = await renderWithClass();
    await act(() => router.navigate('/settings'));
    await pressButton('Delete account');
    await fillField('Password', TEST_ACCOUNT.password);
    await pressButton('Delete everything');
    await screen.findByText('Welcome back');
    expect(await readStoredText(app)).not.toContain('Adam');
  });
});
