import { expect, test } from './support/fixtures';

/** Retries, because the slider misreads input until it has measured its own layout. */
async function setVolume(app, expectedVolume, operateSlider) {
  const slider = app.screen.getByRole('slider', { name: 'Volume' });
  await expect(async () => {
    await operateSlider(slider);
    await expect(slider).toHaveAttribute('aria-valuenow', `${expectedVolume}`, { timeout: 500 });
  }).toPass();
}

test.beforeEach(({ app }) => app.tapButton('Settings'));

test('a preview plays at the set volume', async ({ app }) => {
  await setVolume(app, 50, slider => slider.click());
  await app.tapButton('Preview Baby laughter');
  await expect(app.speaker).toHaveText('Baby laughter · 50%');
});

test('volume 0 warns on the Detector screen', async ({ app }) => {
  await setVolume(app, 0, slider => slider.press('Home'));
  await app.tapButton('Back');
  await app.openDetector('Motion');
  await expect(app.getText('The volume is 0, so the alarm will be silent.')).toBeVisible();
});

test('the Detector screen shows the chosen delay, mode and sensitivity', async ({ app }) => {
  for (const option of ['15 s', 'Clap', 'High']) {
    await app.chooseOption(option);
  }
  await app.tapButton('Back');
  await app.openDetector('Clap/Whistle');
  await expect(app.getButton(/Arming delay 15 s Mode Clap Sensitivity High/)).toBeVisible();
});

test('Flash blinks the torch during an alarm', async ({ app }) => {
  await app.screen.getByRole('switch', { name: 'Flash' }).check();
  await app.tapButton('Back');
  await app.armDetector('Motion');
  await app.tapPanelButton('Lift phone');
  await expect(app.panel.getByRole('status', { name: 'Torch' })).toHaveText('Blinking');
});

test('the permissions list shows a change made in the system settings', async ({ app }) => {
  const cameraRow = app.screen.getByRole('group', { name: 'Camera' });
  await app.selectPanelOption('Camera permission', 'Denied');
  await expect(cameraRow).toContainText('Denied');
  await app.tapButton('Open settings for Camera');
  await app.tapButton('Allow');
  await expect(cameraRow).toContainText('Allowed');
});

test('device admin can be given up', async ({ app }) => {
  await app.tapButton(/^Give up device admin/);
  await app.tapButton('Give up admin');
  await expect(app.panel.getByLabel('Device admin permission')).toHaveValue('requestable');
});

test('a failed save shows when the list is scrolled down', async ({ app }) => {
  await app.setPanelSwitch('Saving fails', true);
  await app.chooseOption('High');
  await expect(app.getText(/^Your latest changes aren’t saved yet/)).toBeInViewport();
});
