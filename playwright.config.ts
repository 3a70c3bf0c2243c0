import { defineConfig } from '@playwright/test';
import which from 'which';

const previewPort = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    actionTimeout: 15_000,
    permissions: ['microphone', 'camera'],
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--use-fake-device-for-media-stream',
        '--use-file-for-fake-audio-capture=test/fixtures/speech.wav',
      ],
    },
  },
  webServer: {
    command: `sirv dev/dist --single --quiet --dev --port ${previewPort}`,
    port: previewPort,
  },
});
