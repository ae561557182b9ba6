import type { Row } from '@chalkline/api';
import { createFakeServer } from '@chalkline/api/dev';
import { selectClassRows, type ChildTableName, type RowChange } from '@chalkline/sync';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/features/shell/AppProviders';
import { DEVICE_STATE_KEY, serializeDeviceState } from '@/state/deviceStateFormat';
import { createRuntime, type Runtime } from '@/state/runtime';
import { createFakeServices, type FakeServices } from './fakeServices';
import { pushChanges } from './fixtures';

export const TEST_ACCOUNT = {
  email: 'teacher@school.example',
  password: 'test-password',
  displayName: 'Teacher',
};

interface RenderOptions {
  /** Rows that the account holds and the device has already pulled. */
  changes?: readonly RowChange[];
  url?: string;
  isSignedIn?: boolean;
}

export interface RenderedApp extends Runtime {
  services: FakeServices;
  server: ReturnType<typeof createFakeServer>;
  getClassRows: <Table extends ChildTableName>(
    table: Table,
    classId: string,
  ) => readonly Row<Table>[];
  /** Unmounts the app and launches it again on the same storage and server. */
  relaunch: (url?: string) => Promise<RenderedApp>;
}

/** Advances Jest's fake clock and lets the resulting effects settle. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the clock without running the timers in between, as a locked phone does. */
export async function skipTime(durationS: number): Promise<void> {
  await advanceTime(0);
  jest.setSystemTime(Date.now() + durationS * 1000);
  await advanceTime(50);
}

async function launchApp(
  server: RenderedApp['server'],
  services: FakeServices,
  url: string,
): Promise<RenderedApp> {
  const runtime = await createRuntime(services);
  await renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await advanceTime(0);
  return {
    ...runtime,
    services,
    server,
    getClassRows: (table, classId) => selectClassRows(runtime.store.getState(), table, classId),
    async relaunch(nextUrl = '/') {
      await advanceTime(0);
      await screen.unmount();
      await advanceTime(0);
      return launchApp(server, services, nextUrl);
    },
  };
}

/** Renders the real routes and store on fake services and the fake server, with fake timers. */
export async function renderApp({
  changes = [],
  url = '/',
  isSignedIn = true,
}: RenderOptions = {}): Promise<RenderedApp> {
  jest.useRealTimers();
  const server = createFakeServer();
  const services = createFakeServices(server.client);
  const credentials = await server.client.signUp(TEST_ACCOUNT);
  await pushChanges(server.client, credentials.token, changes);
  if (isSignedIn) {
    const deviceState = serializeDeviceState({ auth: { credentials, expiredEmail: null } });
    await services.storage.multiSet([[DEVICE_STATE_KEY, deviceState]]);
    const { syncEngine } = await createRuntime(services);
    await syncEngine.open({ teacherId: credentials.teacher.id, token: credentials.token });
    await syncEngine.syncNow();
    await syncEngine.close({ removeData: 'never' });
  }
  return launchApp(server, services, url);
}
