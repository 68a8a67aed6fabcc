import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{bench,dev,domain,locales,scripts,server,src,test,web}/**/*.test.ts'],
    globalSetup: 'test/support/requirePostgres.ts',
    // Tests hand their stand-ins in and mock no module, so files can share loaded modules.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
