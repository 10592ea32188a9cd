import { test as baseTest, expect } from '@playwright/test';
import { getStorageKey } from '../../dev/simulator/browserSync';
import { createSampleDisk } from '../../dev/simulator/sampleHistory';
import { AppDriver } from './appDriver';

/** Shows the phone's frame with the panel beside it. */
export const DESKTOP_VIEWPORT = { width: 1366, height: 900 };

interface Fixtures {
  /** The driver taps through onboarding, and waits out each delay in real time. */
  isRealTime: boolean;
  /** The app at its first launch. */
  freshApp: AppDriver;
  /** The app on Home, with a PIN set and an empty History. */
  app: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
  isRealTime: [false, { option: true }],
  /** Fails the test on a console error or an outside request. */
  async page({ page, baseURL }, provideFixture) {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => message.type() === 'error' && problems.push(message.text()));
    page.on('request', request => {
      if (request.url().startsWith('http') && !request.url().startsWith(`${baseURL}`)) {
        problems.push(`Outside request: ${request.url()}`);
      }
    });
    await provideFixture(page);
    expect(problems).toEqual([]);
  },
  async freshApp({ page, isRealTime }, provideFixture) {
    await page.goto('/');
    await provideFixture(new AppDriver(page, isRealTime));
  },
  async app({ page, isRealTime }, provideFixture) {
    const app = new AppDriver(page, isRealTime);
    if (isRealTime) {
      await page.goto('/');
      await app.completeOnboarding();
    } else {
      const item = [getStorageKey('disk'), JSON.stringify(createSampleDisk(Date.now(), 0))];
      await page.addInitScript(([key, value]) => (localStorage[key] ??= value), item);
      await page.goto('/');
      await app.getButton('Settings').waitFor();
    }
    await provideFixture(app);
  },
});

export { expect };
