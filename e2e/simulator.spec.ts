import { PIN } from './support/appDriver';
import { getLaunchOptions } from './support/browser';
import { expect, test } from './support/fixtures';

test.use({
  permissions: ['camera', 'microphone'],
  launchOptions: getLaunchOptions(['--use-fake-device-for-media-stream']),
});

test('the keyboard types on the keypad', async ({ freshApp: app, page }) => {
  await app.tapButton('Skip');
  await page.keyboard.type('12345');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await expect(app.getText('Confirm your PIN')).toBeVisible();
  await page.keyboard.type('1234\n');
  await expect(app.getButton('Motion, Off')).toBeVisible();
});

test('Space toggles the focused switch', async ({ app }) => {
  await app.tapButton('Settings');
  const flashSwitch = app.screen.getByRole('switch', { name: 'Flash' });
  await flashSwitch.press('Space');
  await expect(flashSwitch).toBeChecked();
});

test('Tab skips the controls under a dialog', async ({ app, page }) => {
  await app.tapButton('Settings');
  await app.getButton(/^Give up device admin/).press('Enter');
  await page.keyboard.press('Tab');
  await expect(app.screen.getByRole('dialog').locator(':focus')).toBeVisible();
});

test('the app’s data and the simulated phone survive a reload', async ({ app, page }) => {
  await app.setPanelSwitch('Charger plugged in', true);
  await app.armDetector('Charger');
  await page.reload();
  await expect(app.getButton('Charger, Armed')).toBeVisible();
  await expect(app.getPanelField('Charger plugged in')).toBeChecked();
});

test('an alarm rings again after the app is restarted', async ({ app }) => {
  await app.armDetector('Motion');
  await app.tapPanelButton('Lift phone');
  await expect(app.getText('Phone moved')).toBeVisible();
  await app.tapPanelButton('Put down');
  await app.tapPanelButton('Restart app');
  await expect(app.speaker).toContainText('Police siren');
  await expect(app.getText('Phone moved')).toBeVisible();
});

test('tapping the alarm notification opens the Alarm screen', async ({ app }) => {
  await app.armDetector('Motion');
  await app.tapPanelButton('Leave app');
  await app.tapPanelButton('Lift phone');
  await app.tapNotification('Phone moved');
  await app.enterPin(PIN);
  await expect(app.speaker).toHaveText('Silent');
});

test('a sound reaches the browser’s audio output', async ({ app, page }) => {
  const peaks = await page.evaluateHandle(() => {
    const values = [];
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      values.push(this.buffer.getChannelData(0).reduce((peak, sample) => Math.max(peak, sample)));
      start.call(this);
    };
    return values;
  });
  await app.tapButton('Settings');
  await app.tapButton('Preview Rooster');
  expect((await peaks.jsonValue())[0]).toBeGreaterThan(0.5);
});

test('the webcam takes the photo when it is turned on', async ({ app }) => {
  await app.setPanelSwitch('Use this computer’s webcam', true);
  await app.armDetector('Wrong Password');
  await app.tapPanelButton('Wrong unlock code');
  await app.tapPanelButton('Wrong unlock code');
  await app.enterPin(PIN);
  await app.openHistory();
  await expect(app.getButton('View photo').locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('Reset returns to the first launch', async ({ app }) => {
  await app.tapPanelButton('Reset to first launch');
  await expect(app.getButton('Skip')).toBeVisible();
});

test('in a narrow window the app fills the screen and the panel is hidden', async ({ app }) => {
  await expect(app.panel).toBeHidden();
  expect(await app.screen.boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: 844 });
});

test('a viewer can open the panel and a folded group, and turn a fault on', async ({
  app,
  page,
}) => {
  await page.getByRole('button', { name: 'Show panel' }).click();
  await app.panel.getByText('Faults', { exact: true }).click();
  await app.panel.getByRole('switch', { name: 'Sensors stall' }).check();
  await expect(app.panel.getByText('Faults (some are on)')).toBeVisible();
});

test('unlocking returns to the screen that was open', async ({ app }) => {
  await app.openDetector('Motion');
  await app.tapPanelButton('Lock phone');
  await app.tapButton('Unlock');
  await expect(app.appState).toHaveText('In front');
  await expect(app.getButton('Activate')).toBeVisible();
});
