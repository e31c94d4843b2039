import { defineConfig } from '@playwright/test';
import flows from '../playwright.config';

export default defineConfig({
  ...flows,
  testDir: '.',
  globalSetup: './support/export-web-app.ts',
  projects: [{ name: 'tour', testMatch: '*.tour.ts' }],
});
