import { defineConfig } from '@playwright/test';

import flowConfig from '../../playwright.config';

const NARROW_VIEWPORT = { width: 320, height: 640 };

export default defineConfig({
  ...flowConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  use: { ...flowConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'ko-light', use: { locale: 'ko-KR', colorScheme: 'light' } },
    { name: 'ko-dark', use: { locale: 'ko-KR', colorScheme: 'dark' } },
    { name: 'ko-narrow', use: { locale: 'ko-KR', viewport: NARROW_VIEWPORT } },
    { name: 'en-light', use: { locale: 'en-US', colorScheme: 'light' } },
    { name: 'en-dark', use: { locale: 'en-US', colorScheme: 'dark' } },
    { name: 'en-narrow', use: { locale: 'en-US', viewport: NARROW_VIEWPORT } },
  ],
});
