import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';
import { loadEnvFile } from './server/config';

loadEnvFile();

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/buildSites.ts',
  fullyParallel: true,
  workers: '100%',
  reporter: 'list',
  // Generous, so that a busy machine makes a test slow rather than red.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 30_000, launchOptions: chromiumOptions() },
});
