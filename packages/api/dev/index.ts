export { createFakeServer, type FakeServer } from './fakeServer';
