/** End-to-end tests set this localStorage key to reach a server of their own. */
export const SERVER_URL_STORAGE_KEY = 'chalkline-dev/serverUrl';

/** While this localStorage key is set, the browser stands in for a muted phone. */
export const MUTED_STORAGE_KEY = 'chalkline-dev/isMuted';
