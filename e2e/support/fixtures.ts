import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './appDriver';

interface Fixtures {
  /** The app at its first launch. The test fails on a console error or an outside request. */
  freshApp: AppDriver;
  /** The same app on Home, after onboarding. */
  app: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
  async freshApp({ page, baseURL }, provideFixture) {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => message.type() === 'error' && problems.push(message.text()));
    page.on('request', request => {
      if (request.url().startsWith('http') && !request.url().startsWith(`${baseURL}`)) {
        problems.push(`Outside request: ${request.url()}`);
      }
    });
    await page.goto('/');
    await provideFixture(new AppDriver(page));
    expect(problems).toEqual([]);
  },
  async app({ freshApp }, provideFixture) {
    await freshApp.completeOnboarding();
    await provideFixture(freshApp);
  },
});

export { expect };
