import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/browser';

/** Set LAPWING_URL to test a running `npm run dev` in place of a fresh build. */
const serverUrl = process.env.LAPWING_URL;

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
    baseURL: serverUrl,
    // At a phone's size the frame and the panel are not drawn, which halves a test's CPU time.
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: serverUrl
    ? undefined
    : {
        command: 'vite build --logLevel error && vite preview',
        env: { FORCE_COLOR: '0', NO_COLOR: '1' },
        // Vite picks a free port. The named group sets LAPWING_URL for the workers.
        wait: { stdout: /(?<lapwing_url>http:\/\/localhost:\d+)/ },
        timeout: 300_000,
      },
});
