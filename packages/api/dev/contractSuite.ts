import { beforeEach, describe, expect, it } from 'vitest';
import type { ApiClient, Schemas } from '../src';

const PASSWORD = 'correct horse battery';
const CLASS_ID = '0b0e6a0e-6f0c-4a57-9d55-1c1f6c1a0001';
const STUDENT_ID = '0b0e6a0e-6f0c-4a57-9d55-1c1f6c1a0002';
const RESULT_ID = '0b0e6a0e-6f0c-4a57-9d55-1c1f6c1a0003';
const PHONE_ID = '0b0e6a0e-6f0c-4a57-9d55-1c1f6c1a0004';
const TABLET_ID = '0b0e6a0e-6f0c-4a57-9d55-1c1f6c1a0005';

type PushItem = Schemas['PushItem'];

function getTimestamp(minute: number): string {
  return new Date(Date.UTC(2026, 8, 14, 8, minute, 0, 123)).toISOString();
}

function buildItem(table: Schemas['TableName'], row: Schemas['Row']): PushItem {
  return { id: crypto.randomUUID(), table, op: 'upsert', row };
}

function buildVersion(id: string, minute: number) {
  return { id, updatedAt: getTimestamp(minute), deleted: false };
}

function buildClassItem(name: string, minute: number): PushItem {
  const fields = { name, level: '6', schoolYear: '2026-2027' };
  return buildItem('class', { ...buildVersion(CLASS_ID, minute), ...fields });
}

function buildStudentItem(): PushItem {
  const fields = { firstName: 'Léa', lastInitial: 'M', sex: null, birthYear: null, ability: 3 };
  return buildItem('student', { ...buildVersion(STUDENT_ID, 0), classId: CLASS_ID, ...fields });
}

function buildResultItem(level: number, minute: number, baseMinute?: number): PushItem {
  const fields = { studentId: STUDENT_ID, sessionId: null, createdAt: getTimestamp(0) };
  const row = { ...buildVersion(RESULT_ID, minute), ...fields, payload: { level } };
  const baseUpdatedAt = baseMinute === undefined ? undefined : getTimestamp(baseMinute);
  return { ...buildItem('result', { ...row, tool: 'summary' }), baseUpdatedAt };
}

/** The behaviour that the fake server and the real one have in common. */
export function describeServerContract(getClient: () => ApiClient): void {
  let client: ApiClient;
  let credentials: Schemas['Credentials'];
  let token: string;

  const signUp = (email: string) =>
    client.signUp({ email, password: PASSWORD, displayName: 'Sam' });
  const pullRows = async () => (await client.pull(token, {})).changes.map(({ row }) => row);
  const push = async (deviceId: string, ...items: PushItem[]) =>
    (await client.push(token, { deviceId, items })).results;

  beforeEach(async () => {
    client = getClient();
    credentials = { email: `${crypto.randomUUID()}@example.org`, password: PASSWORD };
    ({ token } = await signUp(credentials.email));
  });

  describe('accounts', () => {
    it('signs in whatever the case of the address', async () => {
      const email = credentials.email.toUpperCase();
      const { teacher } = await client.signIn({ ...credentials, email });
      expect(teacher).toMatchObject({ email: credentials.email, displayName: 'Sam' });
    });

    it('refuses an address that is taken', async () => {
      const expectedError = { kind: 'http', status: 409, code: 'email_taken' };
      await expect(signUp(credentials.email)).rejects.toMatchObject(expectedError);
    });

    it('refuses a wrong password', async () => {
      const signIn = client.signIn({ ...credentials, password: 'another password' });
      await expect(signIn).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
    });

    it('revokes only the token that signs out', async () => {
      const second = await client.signIn(credentials);
      await client.signOut(second.token);
      const expectedError = { status: 401, code: 'invalid_token' };
      await expect(client.pull(second.token, {})).rejects.toMatchObject(expectedError);
      expect(await pullRows()).toEqual([]);
    });

    it('deletes an account with its rows and tokens', async () => {
      await push(PHONE_ID, buildClassItem('6B', 0));
      await client.deleteAccount(token, credentials);
      const newAccount = await signUp(credentials.email);
      await expect(client.pull(token, {})).rejects.toMatchObject({ status: 401 });
      expect((await client.pull(newAccount.token, {})).changes).toEqual([]);
    });

    it("shows no teacher another's rows", async () => {
      await push(PHONE_ID, buildClassItem('6B', 0));
      const other = await signUp(`other-${credentials.email}`);
      expect((await client.pull(other.token, {})).changes).toEqual([]);
    });
  });

  describe('push', () => {
    it('stores a row as it was sent', async () => {
      const item = buildClassItem('6B', 0);
      expect(await push(PHONE_ID, item)).toMatchObject([{ id: item.id, status: 'applied' }]);
      expect(await pullRows()).toMatchObject([item.row]);
    });

    it('writes nothing for a replay', async () => {
      await push(PHONE_ID, buildClassItem('6B', 0));
      const { cursor } = await client.pull(token, {});
      expect(await push(PHONE_ID, buildClassItem('6B', 0))).toMatchObject([{ status: 'applied' }]);
      expect((await client.pull(token, { since: cursor })).changes).toEqual([]);
    });

    it.each([
      ['an earlier', 4],
      ['an equal', 5],
    ])('answers %s updatedAt with the stored row', async (_label, minute) => {
      await push(PHONE_ID, buildClassItem('Stored', 5));
      expect(await push(TABLET_ID, buildClassItem('Late', minute))).toMatchObject([
        { status: 'superseded', row: { name: 'Stored' } },
      ]);
    });

    it('keeps a deleted row for other devices to pull', async () => {
      await push(PHONE_ID, buildClassItem('6B', 0));
      const { row, ...item } = buildClassItem('6B', 1);
      await push(PHONE_ID, { ...item, op: 'delete', row: { ...row, deleted: true } });
      expect(await pullRows()).toMatchObject([{ id: CLASS_ID, deleted: true }]);
    });
  });

  describe('conflicts', () => {
    beforeEach(() =>
      push(PHONE_ID, buildClassItem('6B', 0), buildStudentItem(), buildResultItem(1, 5)),
    );

    it.each([
      ['first', 6, 2, 1],
      ['last', 4, 1, 2],
    ])('copies a losing result that arrived %s', async (_label, minute, winner, loser) => {
      expect(await push(TABLET_ID, buildResultItem(2, minute))).toMatchObject([
        {
          status: 'conflict',
          conflictRow: { originalResultId: RESULT_ID, payload: { level: loser } },
        },
      ]);
      const current = (await pullRows()).find((row) => row.id === RESULT_ID);
      expect(current).toMatchObject({ payload: { level: winner } });
    });

    it('copies nothing when the edit was made on the stored version', async () => {
      expect(await push(TABLET_ID, buildResultItem(2, 6, 5))).toMatchObject([
        { status: 'applied' },
      ]);
    });

    it('adds no second copy on a retry', async () => {
      await push(TABLET_ID, buildResultItem(2, 4));
      await push(TABLET_ID, buildResultItem(2, 4));
      expect(await pullRows()).toHaveLength(4);
    });
  });

  describe('pull', () => {
    it('returns each row once across pages', async () => {
      await push(PHONE_ID, buildClassItem('6B', 0), buildStudentItem(), buildResultItem(1, 0));
      const first = await client.pull(token, { limit: 2 });
      const second = await client.pull(token, { since: first.cursor, limit: 2 });
      const ids = [...first.changes, ...second.changes].map(({ row }) => row.id);
      expect([first.hasMore, second.hasMore]).toEqual([true, false]);
      expect(ids.sort()).toEqual([CLASS_ID, STUDENT_ID, RESULT_ID]);
    });

    it('returns a late push whatever its updatedAt', async () => {
      await push(PHONE_ID, buildClassItem('6B', 30));
      const { cursor } = await client.pull(token, {});
      await push(TABLET_ID, buildStudentItem());
      const { changes } = await client.pull(token, { since: cursor });
      expect(changes).toMatchObject([{ table: 'student' }]);
    });
  });
}
