import { PIN } from './support/appDriver';
import { expect, test } from './support/fixtures';

const SAMPLE_EVENT_COUNT = 8;

test.beforeEach(async ({ app }) => {
  await app.tapPanelButton('Load sample history');
  await app.openHistory();
});

test('a chip filters by detector', async ({ app }) => {
  await app.chooseOption('Motion');
  await expect(app.getEventRows()).toHaveText([/Motion/, /Motion/]);
});

test('a chip without events says so', async ({ app }) => {
  await app.chooseOption('Headset');
  await expect(app.getText('No Headset alerts')).toBeVisible();
});

test('times follow the 24-hour setting', async ({ app }) => {
  await expect(app.getEventRows().first()).toHaveText(/\d:\d\d [AP]M · /);
  await app.setPanelSwitch('24-hour time', true);
  await expect(app.getEventRows().first()).toHaveText(/\d\d:\d\d · /);
});

test('an event shows how long it rang and its wrong PINs', async ({ app }) => {
  await app.getEventRows().first().click();
  await expect(app.getText('Rang for').locator('..')).toHaveText('Rang for9 s');
  await expect(app.getText('Wrong PINs').locator('..')).toHaveText('Wrong PINs1');
});

test('a long swipe deletes an event', async ({ app }) => {
  await app.swipeLeft(app.getEventRows().first(), 300);
  await expect(app.getEventRows()).toHaveCount(SAMPLE_EVENT_COUNT - 1);
});

test('deleting an event from its details returns to the list', async ({ app }) => {
  await app.getEventRows().first().click();
  await app.tapButton('Delete alert');
  await app.tapButton('Delete');
  await expect(app.getEventRows()).toHaveCount(SAMPLE_EVENT_COUNT - 1);
});

test('deleting a photo in the viewer keeps its event', async ({ app }) => {
  await app.tapButton('View photo');
  await expect(app.getText('2 failed attempts')).toBeVisible();
  await app.tapButton('Delete');
  await app.screen.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.photoFiles).toHaveText('0 stored');
  await expect(app.getEventRows()).toHaveCount(SAMPLE_EVENT_COUNT);
});

test('a missing photo file shows a placeholder', async ({ app }) => {
  await app.tapPanelButton('Lose the photo files');
  await app.tapButton('View photo');
  await expect(app.getText('This photo’s file is missing')).toBeVisible();
});

test('cancelling Clear all deletes nothing', async ({ app }) => {
  await app.tapButton('Clear all');
  await app.tapButton('Cancel');
  await expect(app.getEventRows()).toHaveCount(SAMPLE_EVENT_COUNT);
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
