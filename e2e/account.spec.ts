import { api, createAccount, createClassAccount, expect, readResetCode, test } from './support';

test('a forgotten password is reset with the mailed code, which signs out other devices', async ({
  openDevice,
}) => {
  const account = await createClassAccount();
  const tablet = await openDevice(account);
  const phone = await openDevice();
  await phone.tap('Forgot your password?');
  await phone.fillField('E-mail', account.email);
  await phone.tap('Send the code');
  await phone.fillField('8-digit code', await readResetCode(account.email));
  await phone.fillField('New password', 'second-password');
  await phone.tap('Set the password');

  await expect(phone.getText('5e B')).toBeVisible();
  await expect(tablet.getText(/^You were signed out/)).toBeVisible();
});

test('a changed password signs in', async ({ openDevice }) => {
  const account = await createAccount();
  const device = await openDevice(account);
  await device.openTab('Settings');
  await device.tap('Change password');
  await device.fillField('Current password', account.password);
  await device.fillField('New password', 'second-password');
  await device.tap('Save');

  await expect(device.getText('Password changed.')).toBeVisible();
  const { teacher } = await api.signIn({ email: account.email, password: 'second-password' });
  expect(teacher.id).toBe(account.teacher.id);
});

test('an export downloads as a ZIP file', async ({ openDevice }) => {
  const device = await openDevice(await createClassAccount());
  await device.openTab('Settings');
  await device.tap('Prepare an export');
  const [download] = await Promise.all([
    device.page.context().waitForEvent('download'),
    device.tap('Download'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^chalkline-.*\.zip$/);
});

test('a deleted account no longer signs in', async ({ openDevice }) => {
  const { email, password, ...account } = await createClassAccount();
  const device = await openDevice({ email, password, ...account });
  await device.openTab('Settings');
  await device.tap('Delete account');
  await device.fillField('Password', password);
  await device.tap('Delete everything');

  await expect(device.getText('Welcome back')).toBeVisible();
  await expect(api.signIn({ email, password })).rejects.toMatchObject({ status: 401 });
});
