export { ApiError, type ApiErrorKind } from './apiError';
export {
  createApiClient,
  REQUEST_TIMEOUT_MS,
  type ApiClient,
  type ApiClientOptions,
} from './client';
export type * from './types';
