import createClient from 'openapi-fetch';
import { ApiError } from './apiError';
import type { paths } from './generated/schema';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Each call resolves to the response body or rejects with an `ApiError`. */
export interface ApiClient {
  signUp(request: Schemas['SignUpRequest']): Promise<Schemas['AuthResponse']>;
  signIn(credentials: Schemas['Credentials']): Promise<Schemas['AuthResponse']>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string, credentials: Schemas['Credentials']): Promise<void>;
  changePassword(token: string, request: Schemas['PasswordChangeRequest']): Promise<void>;
  requestPasswordReset(request: Schemas['PasswordResetRequest']): Promise<void>;
  confirmPasswordReset(
    request: Schemas['PasswordResetConfirmation'],
  ): Promise<Schemas['AuthResponse']>;
  createExport(token: string): Promise<Schemas['DataExport']>;
  getLatestExport(token: string): Promise<Schemas['LatestExportResponse']>;
  push(token: string, request: Schemas['PushRequest']): Promise<Schemas['PushResponse']>;
  pull(token: string, query: { since?: string; limit?: number }): Promise<Schemas['PullResponse']>;
}

export interface ApiClientOptions {
  baseUrl: string;
  fetch?: (request: Request) => Promise<Response>;
}

interface FetchResult<T> {
  data?: T;
  error?: unknown;
  response: Response;
}

function isErrorBody(body: unknown): body is Schemas['ErrorBody'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** The timeout also covers the body, and does not rely on `fetch` rejecting when it is aborted. */
async function fetchWithTimeout<T>(send: (signal: AbortSignal) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new ApiError({ kind: 'timeout', message: `No answer in ${REQUEST_TIMEOUT_MS} ms` }));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
  });
  try {
    return await Promise.race([send(controller.signal), timeout]);
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    throw new ApiError({ kind: 'unreachable', message: String(cause), cause });
  } finally {
    clearTimeout(timer);
  }
}

async function sendRequest<T>(send: (signal: AbortSignal) => Promise<FetchResult<T>>): Promise<T> {
  const { data, error, response } = await fetchWithTimeout(send);
  const { status } = response;
  if (response.ok && (data !== undefined || status === 202 || status === 204)) return data as T;
  if (isErrorBody(error)) {
    throw new ApiError({ kind: 'http', status, code: error.code, message: error.message });
  }
  throw new ApiError({ kind: 'unreachable', status });
}

function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient({ baseUrl, fetch }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch });
  return {
    signUp: (body) => sendRequest((signal) => client.POST('/auth/signup', { body, signal })),
    signIn: (body) => sendRequest((signal) => client.POST('/auth/signin', { body, signal })),
    signOut: (token) =>
      sendRequest((signal) =>
        client.POST('/auth/signout', { headers: createAuthHeaders(token), signal }),
      ),
    deleteAccount: (token, body) =>
      sendRequest((signal) =>
        client.DELETE('/account', { headers: createAuthHeaders(token), body, signal }),
      ),
    changePassword: (token, body) =>
      sendRequest((signal) =>
        client.POST('/account/password', { headers: createAuthHeaders(token), body, signal }),
      ),
    requestPasswordReset: (body) =>
      sendRequest((signal) => client.POST('/auth/password-reset', { body, signal })),
    confirmPasswordReset: (body) =>
      sendRequest((signal) => client.POST('/auth/password-reset/confirm', { body, signal })),
    createExport: (token) =>
      sendRequest((signal) =>
        client.POST('/exports', { headers: createAuthHeaders(token), signal }),
      ),
    getLatestExport: (token) =>
      sendRequest((signal) =>
        client.GET('/exports/latest', { headers: createAuthHeaders(token), signal }),
      ),
    push: (token, body) =>
      sendRequest((signal) =>
        client.POST('/sync/push', { headers: createAuthHeaders(token), body, signal }),
      ),
    pull: (token, query) =>
      sendRequest((signal) =>
        client.GET('/sync/pull', { headers: createAuthHeaders(token), params: { query }, signal }),
      ),
  };
}
