import { ApiError, REQUEST_TIMEOUT_MS, type ApiClient, type Schemas, type Teacher } from '../src';
import { FakeTableStore } from './fakeTableStore';

export interface FakeServer {
  client: ApiClient;
  /** Delays every answer. From 15 s on, calls time out. */
  setDelayMs(delayMs: number): void;
  setOffline(isOffline: boolean): void;
  /** Answers 401 to every call that carries a token. */
  setUnauthorized(isUnauthorized: boolean): void;
}

interface Account {
  teacher: Teacher;
  password: string;
  tables: FakeTableStore;
}

function createHttpError(status: number, code: string): ApiError {
  return new ApiError({ kind: 'http', status, code });
}

function cloneJson<T>(value: T): T {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

/**
 * An in-memory server for screen tests. It validates no row and cascades no delete, and answers 503
 * to the password and export calls.
 */
export function createFakeServer(): FakeServer {
  const accountsByEmail = new Map<string, Account>();
  const emailsByToken = new Map<string, string>();
  const switches = { delayMs: 0, isOffline: false, isUnauthorized: false };
  let idCount = 0;

  function generateId(): string {
    idCount += 1;
    return `fa4e0000-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
  }

  async function respond<T>(handle: () => T): Promise<T> {
    const { delayMs } = switches;
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, REQUEST_TIMEOUT_MS)));
    }
    if (delayMs >= REQUEST_TIMEOUT_MS) throw new ApiError({ kind: 'timeout' });
    if (switches.isOffline) throw new ApiError({ kind: 'unreachable' });
    return cloneJson(handle());
  }

  function verifyToken(token: string): Account {
    const account = accountsByEmail.get(emailsByToken.get(token) ?? '');
    if (!account || switches.isUnauthorized) throw createHttpError(401, 'invalid_token');
    return account;
  }

  function verifyCredentials({ email, password }: Schemas['Credentials']): Account {
    const account = accountsByEmail.get(email.toLowerCase());
    if (account?.password !== password) throw createHttpError(401, 'invalid_credentials');
    return account;
  }

  function issueToken({ teacher }: Account): Schemas['AuthResponse'] {
    const token = `token-${generateId()}`;
    emailsByToken.set(token, teacher.email);
    return { token, teacher };
  }

  function createAccount(request: Schemas['SignUpRequest']): Account {
    const email = request.email.toLowerCase();
    if (accountsByEmail.has(email)) throw createHttpError(409, 'email_taken');
    const { displayName, password } = request;
    const teacher = { id: generateId(), email, displayName, createdAt: new Date().toISOString() };
    const account = { teacher, password, tables: new FakeTableStore(generateId) };
    accountsByEmail.set(email, account);
    return account;
  }

  function deleteAccount(token: string, credentials: Schemas['Credentials']): void {
    const account = verifyToken(token);
    if (verifyCredentials(credentials) !== account) {
      throw createHttpError(401, 'invalid_credentials');
    }
    accountsByEmail.delete(account.teacher.email);
    emailsByToken.forEach((email, issuedToken) => {
      if (email === account.teacher.email) emailsByToken.delete(issuedToken);
    });
  }

  function respondUnavailable(): Promise<never> {
    return respond(() => {
      throw createHttpError(503, 'unavailable');
    });
  }

  const client: ApiClient = {
    signUp: (request) => respond(() => issueToken(createAccount(request))),
    signIn: (credentials) => respond(() => issueToken(verifyCredentials(credentials))),
    signOut: (token) =>
      respond(() => {
        verifyToken(token);
        emailsByToken.delete(token);
      }),
    deleteAccount: (token, credentials) => respond(() => deleteAccount(token, credentials)),
    changePassword: respondUnavailable,
    requestPasswordReset: respondUnavailable,
    confirmPasswordReset: respondUnavailable,
    createExport: respondUnavailable,
    getLatestExport: respondUnavailable,
    push: (token, request) =>
      respond(() => {
        const { tables } = verifyToken(token);
        const { items, deviceId = null } = cloneJson(request);
        return { results: items.map((item) => tables.applyItem(item, deviceId)) };
      }),
    pull: (token, { since, limit }) =>
      respond(() => verifyToken(token).tables.getPage(since, limit)),
  };

  return {
    client,
    setDelayMs: (delayMs) => {
      switches.delayMs = delayMs;
    },
    setOffline: (isOffline) => {
      switches.isOffline = isOffline;
    },
    setUnauthorized: (isUnauthorized) => {
      switches.isUnauthorized = isUnauthorized;
    },
  };
}
