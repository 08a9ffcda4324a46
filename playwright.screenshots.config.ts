import { defineConfig } from '@playwright/test';

import flowConfig, { previewServer } from './playwright.config';

const LOCALES = ['en', 'de'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  ...flowConfig,
  testDir: 'e2e/screenshots',
  workers: '75%',
  // The first production bundle takes several minutes on a busy machine.
  timeout: 900_000,
  // The production bundle loads and renders several times faster.
  webServer: { ...previewServer, command: `${previewServer.command} --no-dev --minify` },
  projects: LOCALES.flatMap((locale) =>
    VIEWPORTS.map((viewport) => ({
      name: `${locale}-${viewport.width}`,
      use: { locale, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
