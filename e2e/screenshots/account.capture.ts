import { createClassAccount, expect, test } from '../support';
import { createScoreConflict, enterScore, startScoreSheet } from '../support/scores';

test('signed out', async ({ openDevice }) => {
  const device = await openDevice();
  const { t } = device;
  await device.fillField(t('account.email'), 'teacher@school.example');
  await device.captureScreenshot('auth-sign-in');
  await device.fillField(t('account.password'), 'incorrect-password');
  await device.tap(t('account.signIn.submit'));
  await expect(device.getText(t('account.errors.wrongCredentials'))).toBeVisible();
  await device.captureScreenshot('auth-sign-in-refused');

  await device.tap(t('account.signIn.createAccount'));
  await device.tap(t('account.signUp.submit'));
  await device.captureScreenshot('auth-sign-up-invalid');
  await device.tap(t('account.signUp.signIn'));

  await device.tap(t('account.signIn.forgotPassword'));
  await device.fillField(t('account.email'), 'teacher@school.example');
  await device.captureScreenshot('auth-reset-request');
  await device.tap(t('account.reset.sendCode'));
  await expect(device.getText(t('account.reset.codeTitle'))).toBeVisible();
  await device.captureScreenshot('auth-reset-code');
});

test('settings', async ({ openDevice }) => {
  const device = await openDevice(await createClassAccount());
  const { t } = device;
  await device.openTab(t('common.tabs.settings'));
  await device.captureScreenshot('settings');
  await device.tap(t('settings.export.start'));
  await expect(device.getControl(t('settings.export.download'))).toBeVisible();
  await device.captureScreenshot('settings-export-ready');
  for (const action of ['change', 'signOut', 'deletion'] as const) {
    await device.tap(new RegExp(`^${t(`account.${action}.title`)}`));
    await device.captureScreenshot(`settings-${action}`);
    await device.tap(t('common.close'));
  }
  await device.page.goto('/unknown');
  await expect(device.getText(t('common.errors.notFoundTitle'))).toBeVisible();
  await device.captureScreenshot('not-found');
});

test('sync conflict', async ({ openDevice }) => {
  const account = await createClassAccount({ studentCount: 3 });
  const device = await openDevice(account);
  const { t } = device;
  await createScoreConflict(device, () => openDevice(account));
  await device.tap(t('sync.badgeLabel', { status: t('sync.badge.review') }));
  await device.captureScreenshot('sync-conflict');
  await device.setOffline(true);
  await device.tap(new RegExp(`^${t('sync.conflicts.keep')}, 12`));
  await device.captureScreenshot('sync-pending');
});

test('rejected change', async ({ openDevice }) => {
  const device = await openDevice(await createClassAccount({ studentCount: 3 }));
  const { t } = device;
  // An unknown field makes the server reject the Result.
  await device.page.route('**/sync/push', (route) =>
    route.continue({
      postData: route.request().postData()?.replace('"payload":', '"unknown":1,"payload":'),
    }),
  );
  await startScoreSheet(device);
  await enterScore(device, 'Adam B.', '10');
  await device.returnToClasses();
  await device.tap(t('sync.badgeLabel', { status: t('sync.badge.review') }));
  await device.captureScreenshot('sync-failed');
});
