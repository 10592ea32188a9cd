import { PIN } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { getTouchPoint } from './support/touchScreen';

const TAP_INTERVAL_MS = 150;
/** A clock can only be paused at a future time. */
const PAUSE_LEAD_MS = 3000;

/** The page's clock is paused, so that the interval is exact on a slow machine too. */
async function doubleTap(app, control) {
  await control.click({ trial: true });
  const { x, y } = await getTouchPoint(control);
  await app.page.clock.pauseAt((await app.page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
  await app.advanceTime(0);
  for (let tapCount = 0; tapCount < 2; tapCount++) {
    await app.page.mouse.click(x, y);
    await app.advanceTime(TAP_INTERVAL_MS);
  }
  await app.page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Activate only activates', async ({ app }) => {
  await app.openDetector('Wi-Fi');
  await doubleTap(app, app.getButton('Activate'));
  await expect(app.getButton('Deactivate')).toBeVisible();
});

test('a double tap on Get started types no digit', async ({ freshApp: app }) => {
  await app.tapButton('Next');
  await app.tapButton('Next');
  await doubleTap(app, app.getButton('Get started'));
  await expect(app.screen.getByRole('img', { name: '0 digits entered' })).toBeVisible();
});

test('a double tap on OK stops the alarm and stays on Home', async ({ app }) => {
  await app.armDetector('Motion');
  await app.tapPanelButton('Lift phone');
  for (const digit of PIN) {
    await app.tapButton(digit);
  }
  await doubleTap(app, app.getButton('OK'));
  await expect(app.getButton('Motion, Off')).toBeVisible();
});

test('a double tap on Delete deletes one of two open rows', async ({ app }) => {
  await app.tapPanelButton('Load sample history');
  await app.openHistory();
  await app.swipeLeft(app.getEventRows().nth(1), 110);
  await app.swipeLeft(app.getEventRows().first(), 110);
  await doubleTap(app, app.getButton('Delete').first());
  await expect(app.getEventRows().first()).toHaveText(/Wrong Password/);
});

test('a double tap on a digit types it twice', async ({ freshApp: app }) => {
  await app.tapButton('Skip');
  await doubleTap(app, app.getButton('7'));
  await expect(app.screen.getByRole('img', { name: '2 digits entered' })).toBeVisible();
});

test('a double tap on the stepper steps twice', async ({ app }) => {
  await app.openDetector('Wrong Password');
  await doubleTap(app, app.getButton('More attempts'));
  await expect(app.getText('4')).toBeVisible();
});
