import { chromium, type BrowserContextOptions } from '@playwright/test';
import { AppDriver } from './appDriver';
import { getLaunchOptions } from './browser';

/** Opens the app at its first launch, in a new browser context. */
export type OpenApp = (options: BrowserContextOptions) => Promise<AppDriver>;

/** Builds and serves the browser build for the duration of `runTask`. */
export async function runWithWebBuild(runTask: (openApp: OpenApp) => Promise<void>): Promise<void> {
  const { build, preview } = await import('vite');
  await build({ logLevel: 'error' });
  const browser = await chromium.launch(getLaunchOptions());
  const server = await preview();
  try {
    await runTask(async options => {
      const page = await browser.newPage({ ...options, baseURL: server.resolvedUrls?.local[0] });
      await page.goto('/');
      return new AppDriver(page);
    });
  } finally {
    await browser.close();
    await server.close();
  }
}
