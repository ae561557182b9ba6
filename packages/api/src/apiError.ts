/**
 * `http`: the server refused the call. `unreachable`: there was no answer, or one that is not the
 * server's, such as the page of a proxy or captive portal. `timeout`: no complete answer in time.
 */
export type ApiErrorKind = 'unreachable' | 'timeout' | 'http';

interface ApiErrorOptions {
  kind: ApiErrorKind;
  status?: number;
  code?: string;
  message?: string;
  cause?: unknown;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: string;

  constructor({ kind, status, code, message, cause }: ApiErrorOptions) {
    super(message ?? `Request failed: kind=${kind}, status=${status}`, { cause });
    this.kind = kind;
    this.status = status;
    this.code = code;
  }
}
