import { describe, expect, it, vi } from 'vitest';
import { selectRootRows } from '..';
import { failAfterWrites } from '../../dev/interceptWrites';
import { buildClass, buildScoreEdit } from '../../dev/rowFactories';
import { openTestDevice, setUpLesson, signUpTeacher } from '../../dev/testDevice';

describe('close', () => {
  it.each([
    ['ifSynced', false, false],
    ['ifSynced', true, true],
    ['always', true, false],
    ['never', false, true],
  ] as const)(
    'with %s and pending edits %s, keeps data: %s',
    async (removeData, hasEdit, isKept) => {
      const { phone, score } = await setUpLesson();
      if (hasEdit) phone.engine.writeRows([buildScoreEdit(score, 2)]);
      await phone.engine.close({ removeData });
      expect(phone.storage.values.size > 0).toBe(isKept);
    },
  );

  it("shows the next teacher none of the first one's rows or edits", async () => {
    const { server, phone } = await setUpLesson();
    phone.engine.writeRows([buildClass()]);
    await phone.engine.open(await signUpTeacher(server.client));
    await phone.engine.syncNow();
    expect(selectRootRows(phone.getState(), 'class')).toEqual([]);
  });

  it('drops a response that belongs to an earlier sign-in', async () => {
    const { server, phone } = await setUpLesson();
    const otherAccount = await signUpTeacher(server.client);
    vi.spyOn(phone.api, 'pull').mockImplementationOnce(async (token) => {
      await phone.engine.close({ removeData: 'always' });
      await phone.engine.open(otherAccount);
      return server.client.pull(token, {});
    });
    await phone.engine.syncNow();
    expect(selectRootRows(phone.getState(), 'class')).toEqual([]);
    expect([...phone.storage.values.keys()].filter((key) => key.includes('rows'))).toEqual([]);
  });

  it('keeps an edit whose write failed for the next sign-in', async () => {
    const { account, phone, score } = await setUpLesson({ isOnline: false });
    const multiSet = vi.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    await phone.engine.close({ removeData: 'ifSynced' });
    multiSet.mockRestore();
    await phone.engine.open(account);
    expect(phone.getSummary().pendingCount).toBe(1);
  });

  it('keeps data that it could not read', async () => {
    const { phone } = await setUpLesson();
    vi.spyOn(phone.storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
    await (await phone.restart()).engine.close({ removeData: 'ifSynced' });
    expect(phone.storage.values.size).toBeGreaterThan(0);
  });

  it.each([1, 2, 3, 4])(
    'pulls everything after a removal stops at write %i',
    async (writeCount) => {
      const { server, account, phone, openTablet, score } = await setUpLesson();
      // AsyncStorage lists keys in any order; this one puts the cursor after the rows.
      phone.storage.getAllKeys = async () => [...phone.storage.values.keys()].sort().reverse();
      const storage = failAfterWrites(phone.storage, writeCount);
      const { engine } = await openTestDevice(server.client, account, { storage, isOnline: false });
      await expect(engine.close({ removeData: 'always' })).rejects.toThrow('failed');
      expect((await openTablet({ storage: phone.storage })).getScore(score)).toBe(1);
    },
  );
});

describe('a refused token', () => {
  it('is reported once, and the edits stay', async () => {
    const onUnauthorized = vi.fn();
    const { server, phone, score } = await setUpLesson({ onUnauthorized });
    server.setUnauthorized(true);
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    await phone.engine.syncNow();
    await phone.engine.syncNow();
    expect(onUnauthorized).toHaveBeenCalledOnce();
    expect(phone.getSummary()).toMatchObject({ pendingCount: 1, lastError: 'unauthorized' });
  });

  it('is replaced by opening the same teacher again', async () => {
    const { account, phone, score } = await setUpLesson();
    await phone.engine.open({ ...account, token: 'revoked' });
    phone.engine.writeRows([buildScoreEdit(score, 2)]);
    await phone.engine.syncNow();
    await phone.engine.open(account);
    await phone.engine.syncNow();
    expect([phone.getScore(score), phone.getSummary().pendingCount]).toEqual([2, 0]);
  });
});
