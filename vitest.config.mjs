import { defineConfig } from 'vitest/config';

const API_TESTS = ['backend/src/**/*.test.ts'];

// Test files share their worker's modules, and with them one migrated database per worker.
const sharedOptions = { isolate: false, testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    // The default leaves one core free, which is half of a two-core machine.
    maxWorkers: '100%',
    projects: [
      {
        test: { ...sharedOptions, name: 'unit', include: ['{domain,backend/seeds}/**/*.test.ts'] },
      },
      {
        test: {
          ...sharedOptions,
          name: 'mysql',
          include: [...API_TESTS, '{dev/server,frontend/src/store}/**/*.test.ts'],
          globalSetup: 'backend/src/__tests__/support/mysqlGlobalSetup.ts',
        },
      },
      {
        test: {
          ...sharedOptions,
          name: 'memory',
          include: API_TESTS,
          exclude: ['backend/src/__tests__/**'],
        },
      },
    ],
  },
});
