import { defineConfig } from '@playwright/test';

import testConfig from '../playwright.config';

export default defineConfig(testConfig, {
  testMatch: '*.capture.ts',
  outputDir: '../../output/screenshot-results',
  timeout: 900_000,
  fullyParallel: true,
  use: { screenshot: 'off' },
});
