import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/browser';

const PREVIEW_PORT = 4719;
/** Set LAPWING_URL to test a running `npm run dev` in place of a fresh build. */
const devServerUrl = process.env.LAPWING_URL;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: devServerUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 1366, height: 900 },
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: devServerUrl
    ? undefined
    : {
        command: `vite build --logLevel error && vite preview --port ${PREVIEW_PORT} --strictPort`,
        port: PREVIEW_PORT,
        timeout: 300_000,
      },
});
