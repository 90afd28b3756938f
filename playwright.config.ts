import {defineConfig} from '@playwright/test';
import {LAUNCH_OPTIONS} from './dev/stack/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: true,
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000},
});
