import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = process.env.PREVIEW_PORT ?? '8081';
const baseURL = `http://localhost:${port}`;
const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export const previewServer = {
  command: `npm run dev -- --port ${port}`,
  url: baseURL,
  reuseExistingServer: !process.env.CI,
  timeout: 300_000,
};

export default defineConfig({
  testDir: 'e2e/flows',
  // The first test waits for Metro's first bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--disable-quic',
      ],
    },
  },
  webServer: previewServer,
});
