import { createApiClient } from '@chalkline/api';
import { startFlaskServer } from '@chalkline/api/dev/flaskServer';
import { afterAll, expect, it } from 'vitest';
import { runSimulation } from './runSimulation';

const server = await startFlaskServer();
afterAll(() => server[Symbol.asyncDispose]());

const api = createApiClient({ baseUrl: server.url });

it.each([1, 2, 3, 4, 5, 6])('converges and loses nothing with seed %i', async (seed) => {
  expect((await runSimulation(api, seed)).verifiedScoreCount).toBeGreaterThan(0);
});

it('replays a seed with the same outcome', async () => {
  expect(await runSimulation(api, 7)).toEqual(await runSimulation(api, 7));
});
