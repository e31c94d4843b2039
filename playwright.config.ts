import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE, TEST_CHROMIUM } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/export-web-app.ts',
  // A variant takes a flow that another test walks, with a rarer input or a fault.
  grepInvert: process.env.SWEEPS_IN_FULL ? undefined : /@variant/,
  // A shared machine can stall a real two-second hold. A test that needed it is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  forbidOnly: true,
  // Each has a whole server. More than four would run out of PostgreSQL's default 100 connections.
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: TEST_CHROMIUM,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
