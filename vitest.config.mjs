import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'unit', include: ['{domain,backend/seeds}/**/*.test.ts'], isolate: false } },
    ],
  },
});
