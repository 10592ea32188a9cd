import { PIN, WRONG_PIN } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { connectTouchScreen, getTouchPoint } from './support/touchScreen';

async function activateMotion(app) {
  await app.openDetector('Motion');
  await app.tapButton('Activate');
  await app.tapButton('Back');
}

test('a wrong PIN shakes the dots', async ({ app }) => {
  await activateMotion(app);
  await app.tapButton('Settings');
  const transforms = await app.screen.getByRole('img', { name: /entered/ }).evaluateHandle(dots => {
    const values = new Set();
    new MutationObserver(() => values.add(dots.style.transform)).observe(dots, {
      attributes: true,
    });
    return values;
  });
  await app.enterPin(WRONG_PIN);
  await expect.poll(() => transforms.evaluate(values => values.size)).toBeGreaterThan(2);
});

test('History is hidden again after leaving the app', async ({ app }) => {
  await app.tapPanelButton('Load sample history');
  await activateMotion(app);
  await app.openHistory();
  await app.enterPin(PIN);
  await app.getButton('View photo').waitFor();
  await app.tapPanelButton('Leave app');
  await app.tapButton('Open Lapwing');
  await expect(app.screen.getByRole('heading')).toHaveText(['Is it you?']);
  await expect(app.screen.getByLabel('View photo')).toBeHidden();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('two thumbs that overlap type their digits in order', async ({ app, page }) => {
    await activateMotion(app);
    await app.tapButton('Settings');
    const sendTouch = await connectTouchScreen(page);
    for (const [firstDigit, secondDigit] of ['12', '34']) {
      const firstThumb = await getTouchPoint(app.getButton(firstDigit), 0);
      const secondThumb = await getTouchPoint(app.getButton(secondDigit), 1);
      await sendTouch('touchStart', firstThumb);
      await sendTouch('touchStart', firstThumb, secondThumb);
      await sendTouch('touchEnd', secondThumb);
      await sendTouch('touchEnd', firstThumb);
    }
    await app.getButton('OK').tap();
    await expect(app.screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

test('Change PIN replaces the PIN', async ({ app }) => {
  await app.tapButton('Settings');
  await app.tapButton(/^Change PIN/);
  for (const pin of [PIN, '004321', '004321']) {
    await app.enterPin(pin);
  }
  await expect(app.getText('PIN changed')).toBeVisible();
  await app.tapButton(/^Change PIN/);
  await app.enterPin('004321');
  await expect(app.getText('Choose a new PIN')).toBeVisible();
});

test('OK can be scrolled into a window shorter than the keypad', async ({
  freshApp: app,
  page,
}) => {
  await app.tapButton('Skip');
  await page.setViewportSize({ width: 360, height: 280 });
  await app.getButton('OK').scrollIntoViewIfNeeded();
  await expect(app.getButton('OK')).toBeInViewport({ ratio: 1 });
});
