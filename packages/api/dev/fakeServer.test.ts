import { afterEach, describe, expect, it, vi } from 'vitest';
import { REQUEST_TIMEOUT_MS } from '../src';
import { describeServerContract } from './contractSuite';
import { createFakeServer } from './fakeServer';

const SIGN_UP = { email: 'sam@example.org', password: 'correct horse battery', displayName: 'Sam' };

describeServerContract(() => createFakeServer().client);

describe('switches', () => {
  afterEach(() => vi.useRealTimers());

  it('is unreachable while offline', async () => {
    const server = createFakeServer();
    server.setOffline(true);
    await expect(server.client.signUp(SIGN_UP)).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('refuses a valid token while unauthorized', async () => {
    const server = createFakeServer();
    const { token } = await server.client.signUp(SIGN_UP);
    server.setUnauthorized(true);
    await expect(server.client.pull(token, {})).rejects.toMatchObject({ status: 401 });
  });

  it('times out when the delay passes the timeout', async () => {
    vi.useFakeTimers();
    const server = createFakeServer();
    server.setDelayMs(60_000);
    const outcome = server.client.signUp(SIGN_UP).catch((error) => error.kind);
    await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    expect(await outcome).toBe('timeout');
  });
});
