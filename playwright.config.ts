import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/chromium';

const PORT = 4173;

export default defineConfig({
  timeout: 300_000,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
  },
  expect: { timeout: 20_000 },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: { command: `sirv dist/preview --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
});
