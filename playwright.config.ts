import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';
import { APP_URL, WEB_SERVERS } from './e2e/support/servers';

export default defineConfig({
  testDir: 'e2e/flows',
  // The flows share one database, and some of them add records to it.
  workers: 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: WEB_SERVERS,
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
});
