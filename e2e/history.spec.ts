import { PIN } from './support/appDriver';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.tapPanelButton('Load sample history');
  await app.openHistory();
});

test('times follow the 24-hour setting', async ({ app }) => {
  await expect(app.getEventRows().first()).toHaveText(/\d:\d\d [AP]M · /);
  await app.setPanelSwitch('24-hour time', true);
  await expect(app.getEventRows().first()).toHaveText(/\d\d:\d\d · /);
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test.describe(`with prefers-reduced-motion: ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test('a long swipe deletes an event', async ({ app }) => {
      await app.swipeLeft(app.getEventRows().first(), 250);
      await expect(app.getEventRows().first()).toHaveText(/Wrong Password/);
    });
  });
}

test('a missing photo file shows a placeholder', async ({ app }) => {
  await app.tapPanelButton('Lose the photo files');
  await app.tapButton('View photo');
  await expect(app.getText('This photo’s file is missing')).toBeVisible();
});

test('an alarm replaces an open dialog, and the PIN returns Home', async ({ app }) => {
  await app.tapButton('Back');
  await app.armDetector('Motion');
  await app.tapButton('Back');
  await app.openHistory();
  await app.enterPin(PIN);
  await app.tapButton('Clear all');
  await app.tapPanelButton('Lift phone');
  await expect(app.screen.getByRole('dialog')).toHaveCount(0);
  await app.enterPin(PIN);
  await expect(app.getButton('Motion, Off')).toBeVisible();
});
