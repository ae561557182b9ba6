import { buildSessionFixture } from '../apps/mobile/dev/testing/sessionFixture';
import { api, buildClassFixture, createAccount, createClassAccount, expect, test } from './support';

test('acceptance check 1: fresh account, no classes', async ({ openDevice }) => {
  const device = await openDevice(await createAccount());
  await expect(device.getText('Create your first class')).toBeVisible();
  await expect(device.getControl('Create a class')).toBeVisible();
});

test('acceptance check 11: class deletion', async ({ openDevice }) => {
  const fixture = buildClassFixture({ studentCount: 3 });
  const account = await createAccount([
    ...fixture.changes,
    ...buildSessionFixture(fixture).changes,
  ]);
  const phone = await openDevice(account);
  const tablet = await openDevice(account);
  await expect(tablet.getControl(/^5e B/)).toBeVisible();

  await phone.tap('Options for 5e B');
  await phone.tap('Delete');
  await phone.tap('Delete the class');

  await expect(phone.getText('Create your first class')).toBeVisible();
  await expect(tablet.getText('Create your first class')).toBeVisible();
  const { changes } = await api.pull(account.token, {});
  expect(changes.filter(({ row }) => !row.deleted)).toEqual([]);
});

test('a new student, an exemption and an absence reach a second device', async ({ openDevice }) => {
  const account = await createClassAccount({ studentCount: 3 });
  const phone = await openDevice(account);
  await phone.openClass();
  await phone.tap('Class menu');
  await phone.tap('Add a student');
  await phone.fillField('First name', 'Zoé');
  await phone.tap('Save and add another');
  await expect(phone.getControl('First name', 'textbox')).toBeFocused();
  await phone.tap('Back');
  await phone.tap('Excused today: Zoé', 'switch');
  await phone.tap('Roll call');
  await phone.tap('Adam B.');

  const tablet = await openDevice(account);
  await tablet.openClass();
  await expect(tablet.getText('2 present · 1 excused · 1 absent')).toBeVisible();
});
