import { afterEach, describe, expect, it, vi } from 'vitest';
import { createApiClient, REQUEST_TIMEOUT_MS } from './client';

const PAGE = { changes: [], cursor: 'cursor', hasMore: false };

function createClient(fetch: (request: Request) => Promise<Response>) {
  return createApiClient({ baseUrl: 'http://127.0.0.1:8000/', fetch });
}

afterEach(() => vi.useRealTimers());

describe('createApiClient', () => {
  it('sends the token and an encoded cursor', async () => {
    const fetch = vi.fn(async (_request: Request) => Response.json(PAGE));
    await createClient(fetch).pull('secret', { since: '2027-01-10T08:00:00+00:00', limit: 5 });
    const [request] = fetch.mock.calls[0]!;
    expect(request.headers.get('Authorization')).toBe('Bearer secret');
    expect(request.url).toBe(
      'http://127.0.0.1:8000/sync/pull?since=2027-01-10T08%3A00%3A00%2B00%3A00&limit=5',
    );
  });

  it('resolves to the body', async () => {
    await expect(createClient(async () => Response.json(PAGE)).pull('', {})).resolves.toEqual(PAGE);
  });

  it('reports the status and code of a refusal', async () => {
    const body = { code: 'invalid_token', message: 'Token expired' };
    const client = createClient(async () => Response.json(body, { status: 401 }));
    await expect(client.pull('', {})).rejects.toMatchObject({ kind: 'http', status: 401, ...body });
  });

  it('reports a network failure as unreachable', async () => {
    const client = createClient(() => Promise.reject(new TypeError('Network request failed')));
    await expect(client.pull('', {})).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it.each([
    [200, '<html>Accept the terms</html>'],
    [200, ''],
    [401, '<html>Proxy sign-in</html>'],
    [502, 'Bad gateway'],
  ])('reports status %i with the body %j as unreachable', async (status, body) => {
    const client = createClient(async () => new Response(body, { status }));
    await expect(client.pull('', {})).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('aborts a request that has no answer in 15 s', async () => {
    vi.useFakeTimers();
    const fetch = vi.fn((_request: Request) => new Promise<Response>(() => {}));
    const outcome = createClient(fetch)
      .pull('', {})
      .catch((error) => error.kind);
    await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    expect(fetch.mock.calls[0]![0].signal.aborted).toBe(false);
    await vi.advanceTimersByTimeAsync(1);
    expect([await outcome, fetch.mock.calls[0]![0].signal.aborted]).toEqual(['timeout', true]);
  });

  it('times out on a body that never ends', async () => {
    vi.useFakeTimers();
    const client = createClient(async () => new Response(new ReadableStream()));
    const outcome = client.pull('', {}).catch((error) => error.kind);
    await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    expect(await outcome).toBe('timeout');
  });
});
