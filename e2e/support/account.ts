import { randomUUID } from 'node:crypto';
import { createApiClient, type Teacher } from '@chalkline/api';
import type { RowChange } from '@chalkline/sync';
import { expect } from '@playwright/test';
import { buildClassFixture, pushChanges } from '../../apps/mobile/dev/testing/fixtures';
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

/** Waits for the newest mail to `recipient` and returns the password reset code in it. */
export async function readResetCode(recipient: string): Promise<string> {
  let code: string | undefined;
  await expect(async () => {
    const response = await fetch(`${SERVER_URL}/dev/mail?${new URLSearchParams({ recipient })}`);
    const messages = (await response.json()) as { body: string }[];
    code = messages.at(-1)?.body.match(/\d{8}/)?.[0];
    expect(code).toBeDefined();
  }).toPass({ timeout: 30_000 });
  return code ?? '';
}

/** Signs up a new teacher with one class. */
export function createClassAccount(
  options: Parameters<typeof buildClassFixture>[0] = {},
): Promise<Account> {
  return createAccount(buildClassFixture(options).changes);
}
