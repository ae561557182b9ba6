import { afterAll } from 'vitest';
import { createApiClient } from '../src';
import { describeServerContract } from './contractSuite';
import { startFlaskServer } from './flaskServer';

const server = await startFlaskServer();
afterAll(() => server[Symbol.asyncDispose]());

describeServerContract(() => createApiClient({ baseUrl: server.url }));
