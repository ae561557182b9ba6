import { createClassAccount, expect, test } from './support';
import {
  continueScoreSheet,
  createScoreConflict,
  enterScore,
  startScoreSheet,
} from './support/scores';

test('acceptance check 8: offline scoring', async ({ openDevice }) => {
  const account = await createClassAccount({ studentCount: 3 });
  const phone = await openDevice(account);
  await phone.waitUntilSynced();
  await phone.setOffline(true);
  await startScoreSheet(phone);
  await enterScore(phone, 'Adam B.', '12');
  await phone.returnToClasses();
  await expect(phone.getControl('Sync: Pending')).toBeVisible();

  await phone.setOffline(false);
  await phone.waitUntilSynced();
  const tablet = await openDevice(account);
  await tablet.waitUntilSynced();
  await continueScoreSheet(tablet);
  await expect(tablet.getControl(/^Adam B.*, 12 pts/)).toBeVisible();
});

test('a score shows on a second device without any action there', async ({ openDevice }) => {
  const account = await createClassAccount({ studentCount: 3 });
  const phone = await openDevice(account);
  await startScoreSheet(phone);
  await phone.returnToClasses();
  await phone.waitUntilSynced();
  const tablet = await openDevice(account);
  await tablet.waitUntilSynced();
  await continueScoreSheet(tablet);

  await continueScoreSheet(phone);
  await enterScore(phone, 'Amir K.', '9');
  await expect(tablet.getControl(/^Amir K.*, 9 pts/)).toBeVisible();
});

test('the version kept from a conflict reaches both devices', async ({ openDevice }) => {
  const account = await createClassAccount({ studentCount: 3 });
  const phone = await openDevice(account);
  const tablet = await createScoreConflict(phone, () => openDevice(account));
  await phone.tap('Sync: To review');
  await phone.tap('Keep this one, 12 pts');
  await expect(phone.getText('Everything is synced')).toBeVisible();

  await tablet.waitUntilSynced();
  await continueScoreSheet(tablet);
  await expect(tablet.getControl(/^Adam B.*, 12 pts/)).toBeVisible();
});
