import { PIN, WRONG_PIN } from './support/appDriver';
import { expect, test } from './support/fixtures';

async function activateMotion(app) {
  await app.openDetector('Motion');
  await app.tapButton('Activate');
  await app.tapButton('Back');
}

test('set-up refuses a PIN of three digits', async ({ freshApp: app }) => {
  await app.tapButton('Skip');
  await app.enterPin('123');
  await expect(app.getText('Enter at least 4 digits')).toBeVisible();
});

test('set-up starts again when the two entries differ', async ({ freshApp: app }) => {
  await app.tapButton('Skip');
  await app.enterPin(PIN);
  await expect(app.getText(/cannot be reset/)).toBeVisible();
  await app.enterPin(WRONG_PIN);
  await expect(app.getText('PINs didn’t match')).toBeVisible();
  await expect(app.getText('Choose your PIN')).toBeVisible();
});

test('Deactivate needs the PIN', async ({ app }) => {
  await app.armDetector('Motion');
  await app.tapButton('Deactivate');
  await app.enterPin(WRONG_PIN);
  await expect(app.getText('Wrong PIN. Try again')).toBeVisible();
  await app.enterPin(PIN);
  await expect(app.getButton('Activate')).toBeVisible();
});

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

test('an open PIN prompt does not pause detection', async ({ app }) => {
  await app.armDetector('Motion');
  await app.tapButton('Deactivate');
  await app.tapPanelButton('Lift phone');
  await expect(app.getText('Phone moved')).toBeVisible();
});

for (const name of ['Settings', 'History']) {
  test.describe(`${name} with a theft detector on`, () => {
    const linkName = new RegExp(`^${name}`);

    test.beforeEach(async ({ app }) => {
      await activateMotion(app);
      await app.tapButton(linkName);
      await app.enterPin(PIN);
      await app.screen.getByRole('heading', { name }).waitFor();
    });

    test('locks again on leaving the screen', async ({ app }) => {
      await app.tapButton('Back');
      await app.tapButton(linkName);
      await expect(app.getText('Is it you?')).toBeVisible();
    });

    test('locks again on leaving the app', async ({ app }) => {
      await app.tapPanelButton('Leave app');
      await app.tapButton('Open Lapwing');
      await expect(app.getText('Is it you?')).toBeVisible();
    });
  });
}

test('changing the attempt threshold with a theft detector on needs the PIN once', async ({
  app,
}) => {
  await app.armDetector('Wrong Password');
  await app.tapButton('More attempts');
  await app.enterPin(PIN);
  await app.tapButton('More attempts');
  await expect(app.getText('Rings after 4 more')).toBeVisible();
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

test('Back in the middle of Change PIN keeps the old one', async ({ app }) => {
  await app.tapButton('Settings');
  await app.tapButton(/^Change PIN/);
  await app.enterPin(PIN);
  await app.enterPin('004321');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await app.tapButton(/^Change PIN/);
  await app.enterPin(PIN);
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
