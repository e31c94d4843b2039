import { defineConfig } from '@playwright/test';
import { CHROMIUM, PHONE } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/export-web-app.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: CHROMIUM, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
