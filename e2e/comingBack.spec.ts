import { PIN } from './support/appDriver';
import { expect, test } from './support/fixtures';

test('six taps turn two detectors off', async ({ app }) => {
  for (const name of ['Wi-Fi', 'Motion']) {
    await app.armDetector(name);
    await app.tapButton('Back');
  }
  await app.tapButton('Turn off');
  await app.enterPin(PIN);
  await expect(app.getButton(/, Off$/)).toHaveCount(9);
});

test('the ongoing notification leads to Turn off', async ({ app }) => {
  await app.armDetector('Motion');
  await app.tapPanelButton('Leave app');
  await app.tapNotification('Keeping watch');
  await app.enterPin(PIN);
  await expect(app.getButton('Motion, Off')).toBeVisible();
});

test('an alarm that starts in the middle of the PIN moves no key and loses no digit', async ({
  app,
}) => {
  await app.armDetector('Motion');
  for (const name of ['Deactivate', '1', '2']) {
    await app.tapButton(name);
  }
  const keyBounds = await app.getButton('3').boundingBox();
  await app.tapPanelButton('Lift phone');
  await app.getText('Phone moved').waitFor();
  expect(await app.getButton('3').boundingBox()).toEqual(keyBounds);
  await app.enterPin('34');
  await expect(app.getButton('Motion, Off')).toBeVisible();
});
