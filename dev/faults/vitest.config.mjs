import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'src/__tests__/support/initializeMysql.ts',
    fileParallelism: false,
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
