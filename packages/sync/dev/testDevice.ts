import type { ApiClient } from '@chalkline/api';
import { createFakeServer, type FakeServer } from '@chalkline/api/dev';
import { selectRow, selectSyncSummary, type SyncRootState, type SyncSummary } from '../src';
import { createDevice, type Device, type DeviceOptions } from './device';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { buildClass, buildScore, buildStudent, type ScoreChange } from './rowFactories';

export interface Account {
  teacherId: string;
  token: string;
}

export const TEST_PASSWORD = 'correct horse battery';

export async function signUpTeacher(
  api: ApiClient,
  email = `${crypto.randomUUID()}@example.org`,
): Promise<Account> {
  const request = { email, password: TEST_PASSWORD, displayName: 'Teacher' };
  const { teacher, token } = await api.signUp(request);
  return { teacherId: teacher.id, token };
}

export interface TestDevice extends Device {
  /** This device's own copies, so that a test can spy on them. */
  api: ApiClient;
  storage: MemoryStorage;
  getState(): SyncRootState;
  getSummary(): SyncSummary;
  getScore(score: ScoreChange): number | undefined;
  /** A new process on the same storage. It starts offline, so it shows what was stored. */
  restart(): Promise<TestDevice>;
}

type TestDeviceOptions = Partial<Omit<DeviceOptions, 'api' | 'storage'>> & {
  storage?: MemoryStorage;
  isOnline?: boolean;
};

export async function openTestDevice(
  client: ApiClient,
  account: Account,
  { isOnline = true, storage = createMemoryStorage(), ...options }: TestDeviceOptions = {},
): Promise<TestDevice> {
  const api = { ...client };
  const { engine, store } = createDevice({ ...options, api, storage });
  engine.setOnline(isOnline);
  await engine.open(account);
  if (isOnline) await engine.syncNow();
  return {
    engine,
    store,
    api,
    storage,
    getState: store.getState,
    getSummary: () => selectSyncSummary(store.getState()),
    getScore: ({ row }) => {
      const result = selectRow(store.getState(), 'result', row.id);
      return result?.tool === 'score' ? result.payload.value : undefined;
    },
    restart: () => openTestDevice(client, account, { ...options, storage, isOnline: false }),
  };
}

export interface Lesson {
  server: FakeServer;
  account: Account;
  phone: TestDevice;
  /** Opens another device of the same teacher, with the class loaded. */
  openTablet(options?: TestDeviceOptions): Promise<TestDevice>;
  schoolClass: ReturnType<typeof buildClass>;
  student: ReturnType<typeof buildStudent>;
  score: ScoreChange;
}

/** A phone that has created and synced a class with one student, who has a score of 1. */
export async function setUpLesson(options: TestDeviceOptions = {}): Promise<Lesson> {
  const server = createFakeServer();
  const account = await signUpTeacher(server.client);
  const phone = await openTestDevice(server.client, account, options);
  const schoolClass = buildClass();
  const student = buildStudent(schoolClass.row.id);
  const score = buildScore(student.row.id, 1);
  phone.engine.writeRows([schoolClass, student, score]);
  await phone.engine.syncNow();
  const openTablet = async (tabletOptions?: TestDeviceOptions): Promise<TestDevice> => {
    const tablet = await openTestDevice(server.client, account, tabletOptions);
    await tablet.engine.loadClass(schoolClass.row.id);
    return tablet;
  };
  return { server, account, phone, openTablet, schoolClass, student, score };
}
