import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/drills/*.drill.ts'],
    globalSetup: 'test/support/requirePostgres.ts',
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: 600_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 100 } },
  },
});
