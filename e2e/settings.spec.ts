import { PIN } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { connectTouchScreen, getTouchPoint } from './support/touchScreen';

function getSlider(app) {
  return app.screen.getByRole('slider', { name: 'Volume' });
}

async function dragFromSlider(app, distanceX, distanceY) {
  const sendTouch = await connectTouchScreen(app.page);
  const { id, x, y } = await getTouchPoint(getSlider(app));
  await sendTouch('touchStart', { id, x, y });
  for (const fraction of [0.1, 0.3, 0.6, 1]) {
    await sendTouch('touchMove', { id, x: x + fraction * distanceX, y: y + fraction * distanceY });
  }
  await sendTouch('touchEnd');
}

test.beforeEach(({ app }) => app.tapButton('Settings'));

test('a playing preview follows a tap on the slider', async ({ app }) => {
  await app.tapButton('Preview Baby laughter');
  await getSlider(app).click();
  await expect(app.speaker).toHaveText('Baby laughter · 50%');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a drag along the slider sets the volume', async ({ app }) => {
    await dragFromSlider(app, -170, 20);
    await expect(getSlider(app)).toHaveAttribute('aria-valuenow', '0');
  });

  test('a scroll that starts on the slider leaves the volume alone', async ({ app }) => {
    await dragFromSlider(app, -20, -150);
    await expect(app.screen.getByRole('heading', { name: 'Alarm sound' })).not.toBeInViewport();
    await expect(getSlider(app)).toHaveAttribute('aria-valuenow', '100');
  });
});

test('a link opens at its section, and the PIN gate keeps the scroll position', async ({ app }) => {
  await app.tapButton('Back');
  await app.armDetector('Wi-Fi');
  await app.tapButton(/^Trigger delay/);
  await app.enterPin(PIN);
  await expect(app.screen.getByRole('radiogroup', { name: 'Trigger delay' })).toBeInViewport();
  await app.getButton(/^Error log/).scrollIntoViewIfNeeded();
  await app.tapPanelButton('Leave app');
  await app.tapButton('Open Lapwing');
  await app.enterPin(PIN);
  await expect(app.getButton(/^Error log/)).toBeInViewport();
});

test('Flash blinks the torch during an alarm', async ({ app }) => {
  await app.screen.getByRole('switch', { name: 'Flash' }).check();
  await app.tapButton('Back');
  await app.armDetector('Motion');
  await app.tapPanelButton('Lift phone');
  await expect(app.getPanelField('Torch')).toHaveText('Blinking');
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
