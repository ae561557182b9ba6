import { defineConfig } from 'vitest/config';

const INTEGRATION_TESTS = 'packages/**/*.integration.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['packages/**/*.test.ts'],
          exclude: [INTEGRATION_TESTS, '**/node_modules/**'],
          testTimeout: 60_000,
        },
      },
      // These tests start Flask against MySQL.
      {
        test: {
          name: 'integration',
          include: [INTEGRATION_TESTS],
          testTimeout: 300_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
