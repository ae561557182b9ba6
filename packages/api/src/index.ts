export { ApiError } from './apiError';
export { createApiClient, REQUEST_TIMEOUT_MS, type ApiClient } from './client';
export type * from './types';
