import { PIN, SIREN, WRONG_PIN } from './support/appDriver';
import { expect, test } from './support/fixtures';

test.use({ isRealTime: true });

async function failTwoUnlocks(app) {
  await app.armDetector('Wrong Password');
  await app.tapPanelButton('Wrong unlock code');
  await expect(app.getText('1 failed unlock so far')).toBeVisible();
  await app.tapPanelButton('Wrong unlock code');
  await expect(app.speaker).toHaveText(SIREN);
}

async function dropWifi(app) {
  await app.armDetector('Wi-Fi');
  await app.setPanelSwitch('Wi-Fi connected', false);
}

test('onboarding leads to nine tiles, all Off, and an empty History', async ({ freshApp: app }) => {
  for (const button of ['Next', 'Next', 'Get started']) {
    await app.tapButton(button);
  }
  await app.enterPin(PIN);
  await app.enterPin(PIN);
  await expect(app.getButton(/, Off$/)).toHaveCount(9);
  await expect(app.getText('Nothing armed — tap a detector')).toBeVisible();
  await app.openHistory();
  await expect(app.screen.getByRole('heading', { name: 'No alerts yet' })).toBeVisible();
});

test('lifting an armed phone rings until the PIN, and History lists it', async ({ app }) => {
  await app.armDetector('Motion');
  await app.tapPanelButton('Lift phone');
  await expect(app.speaker).toHaveText(SIREN);
  await app.enterPin(PIN);
  await expect(app.speaker).toHaveText('Silent');
  await expect(app.getButton('Motion, Off')).toBeVisible();
  await app.openHistory();
  await expect(app.getEventRows()).toHaveText([/Motion.*Stopped with PIN/]);
});

test('Charger does not arm while unplugged', async ({ app }) => {
  await app.openDetector('Charger');
  await app.tapButton('Activate');
  await expect(app.getText('Plug in the charger first')).toBeVisible();
  await expect(app.getText('Off')).toBeVisible();
});

test('unplugging rings and notifies within 2 s', async ({ app, page }) => {
  await page.clock.install();
  await page.reload();
  await app.setPanelSwitch('Charger plugged in', true);
  await app.armDetector('Charger');
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.setPanelSwitch('Charger plugged in', false);
  await page.clock.runFor(2000);
  await expect(app.speaker).toHaveText(SIREN);
  await expect(app.notifications).toContainText('Charger unplugged');
});

test('two wrong unlock codes ring and leave a photo in History', async ({ app }) => {
  await failTwoUnlocks(app);
  await app.enterPin(PIN);
  await app.openHistory();
  await expect(app.getEventRows()).toHaveText([/Wrong Password.*2 failed attempts/s]);
  await expect(app.getButton('View photo').locator('img')).toHaveJSProperty('naturalWidth', 600);
});

test('with the camera denied, the alarm sounds and the event has no photo', async ({ app }) => {
  await app.selectPanelOption('Camera permission', 'Denied');
  await failTwoUnlocks(app);
  await app.enterPin(PIN);
  await app.openHistory();
  await app.getEventRows().click();
  await expect(app.getText('No photo: Lapwing was not allowed to use the camera.')).toBeVisible();
  await expect(app.photoFiles).toHaveText('0 stored');
});

test('two claps ring, and Stop returns the tile to Armed', async ({ app }) => {
  await app.armDetector('Clap/Whistle');
  await app.tapPanelButton('Clap twice');
  await expect(app.speaker).toHaveText(SIREN);
  await app.tapButton('Stop');
  await expect(app.speaker).toHaveText('Silent');
  await expect(app.getButton('Clap/Whistle, Armed')).toBeVisible();
});

test('a denied microphone shows "Microphone needed" and disables Activate', async ({ app }) => {
  await app.selectPanelOption('Microphone permission', 'Denied');
  await app.tapButton('Clap/Whistle, Microphone needed');
  await expect(app.getButton('Activate')).toBeDisabled();
});

test('after picking Rooster, a trigger plays the rooster', async ({ app }) => {
  await app.tapButton('Settings');
  await app.chooseOption('Rooster');
  await app.tapButton('Back');
  await dropWifi(app);
  await expect(app.speaker).toHaveText('Rooster · 100%');
});

test('five wrong PINs lock the keypad for 30 s while the sound continues', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await page.reload();
  await dropWifi(app);
  await expect(app.speaker).toHaveText(SIREN);
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let attempt = 0; attempt < 5; attempt++) {
    await app.enterPin(WRONG_PIN);
    await page.clock.runFor(200);
  }
  await expect(app.getText('Locked for 30 s')).toBeVisible();
  await page.clock.fastForward(29_000);
  await expect(app.getButton('1')).toBeDisabled();
  await expect(app.speaker).toHaveText(SIREN);
  await page.clock.fastForward(1000);
  await expect(app.getButton('1')).toBeEnabled();
});

test('a swipe and Clear all empty History and delete the photo files', async ({ app }) => {
  for (let eventCount = 1; eventCount <= 3; eventCount++) {
    await failTwoUnlocks(app);
    await app.enterPin(PIN);
  }
  await expect(app.photoFiles).toHaveText('3 stored');
  await app.openHistory();
  await app.swipeLeft(app.getEventRows().first(), 110);
  await app.tapButton('Delete');
  await expect(app.getEventRows()).toHaveCount(2);
  await expect(app.photoFiles).toHaveText('2 stored');
  await app.tapButton('Clear all');
  await app.screen.getByRole('dialog').getByRole('button', { name: 'Clear all' }).click();
  await expect(app.getText('No alerts yet')).toBeVisible();
  await expect(app.photoFiles).toHaveText('0 stored');
});

test('turning Wi-Fi off rings', async ({ app }) => {
  await dropWifi(app);
  await expect(app.speaker).toHaveText(SIREN);
  await expect(app.getText('Wi-Fi disconnected')).toBeVisible();
});
