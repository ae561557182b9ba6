import { randomUUID } from 'node:crypto';
import { createApiClient, type Teacher } from '@chalkline/api';
import type { RowChange } from '@chalkline/sync';
import { pushChanges } from '../../apps/mobile/dev/testing/fixtures';
import { SERVER_URL } from './addresses';

export const api = createApiClient({ baseUrl: SERVER_URL });

export interface Account {
  email: string;
  password: string;
  token: string;
  teacher: Teacher;
}

/** Signs up a new teacher whose account holds `changes`. */
export async function createAccount(changes: readonly RowChange[] = []): Promise<Account> {
  const login = {
    email: `teacher-${randomUUID().slice(0, 8)}@school.example`,
    password: 'test-password',
  };
  const { token, teacher } = await api.signUp({ ...login, displayName: 'PE teacher' });
  await pushChanges(api, token, changes);
  return { ...login, token, teacher };
}
