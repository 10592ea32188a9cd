import { PIN } from './support/appDriver';
import { expect, test } from './support/fixtures';

for (const [name, switchName, armedValue, headline] of [
  ['Pocket', 'Sensor covered', true, 'Taken from pocket'],
  ['Proximity', 'Sensor covered', false, 'Phone covered'],
  ['Headset', 'Headset plugged in', true, 'Headset unplugged'],
] as const) {
  test(`${name} rings with "${headline}" and goes Off with the PIN`, async ({ app }) => {
    await app.setPanelSwitch(switchName, armedValue);
    await app.armDetector(name);
    await app.setPanelSwitch(switchName, !armedValue);
    await expect(app.getText(headline)).toBeVisible();
    await expect(app.speaker).toContainText('Police siren');
    await app.enterPin(PIN);
    await expect(app.getButton(`${name}, Off`)).toBeVisible();
  });
}

test('Battery Full rings at 100% and goes Off with Stop', async ({ app }) => {
  await app.setPanelSwitch('Charger plugged in', true);
  await app.armDetector('Battery Full');
  await app.fillPanelField('Battery level', '100');
  await expect(app.notifications).toContainText('Fully charged');
  await expect(app.speaker).toContainText('Police siren');
  await app.tapButton('Stop');
  await expect(app.getButton('Battery Full, Off')).toBeVisible();
});

test('a phone carried away slowly rings, and its event says why', async ({ app }) => {
  await app.armDetector('Motion');
  await app.tapPanelButton('Carry away slowly');
  await app.advanceTime(3000);
  await app.enterPin(PIN);
  await app.openHistory();
  await app.tapElement(app.getEventRows());
  await expect(app.getText(/^The phone kept moving/)).toBeVisible();
});

for (const [name, button] of [
  ['Motion', 'Knock on table'],
  ['Clap/Whistle', 'Clap once'],
  ['Clap/Whistle', 'Knock on door'],
]) {
  test(`${name} stays quiet for "${button}"`, async ({ app }) => {
    await app.armDetector(name);
    await app.tapPanelButton(button);
    await app.advanceTime(3000);
    await expect(app.speaker).toHaveText('Silent');
  });
}

test('a theft trigger during a find ring switches to the PIN', async ({ app }) => {
  await app.armDetector('Wi-Fi');
  await app.tapButton('Back');
  await app.armDetector('Clap/Whistle');
  await app.tapPanelButton('Whistle');
  await expect(app.getButton('Stop')).toBeVisible();
  await app.setPanelSwitch('Wi-Fi connected', false);
  await expect(app.getText('Enter your PIN to stop')).toBeVisible();
  await expect(app.getButton(/^(Stop|Back)$/)).toHaveCount(0);
});

test('after 10 minutes the alarm stops, re-arms and says what was missed', async ({ app }) => {
  await app.armDetector('Motion');
  await app.tapPanelButton('Lift phone');
  await expect(app.getText('Phone moved')).toBeVisible();
  await app.tapPanelButton('Put down');
  await app.tapPanelButton('Skip 10 minutes');
  await expect(app.getButton('Motion, Armed')).toBeVisible();
  await expect(app.notifications).toContainText('Missed alarm: Motion');
});

test('Wrong Password explains admin and the camera before each request', async ({ app }) => {
  await app.selectPanelOption('Device admin permission', 'Asking');
  await app.selectPanelOption('Camera permission', 'Asking');
  await app.openDetector('Wrong Password');
  await app.tapButton('Activate');
  for (const title of ['Notice wrong unlock codes', 'See who tried']) {
    await expect(app.screen.getByRole('dialog')).toHaveAccessibleName(title);
    await app.tapButton('Continue');
    await app.tapButton('Allow');
  }
  await expect(app.getButton('Deactivate')).toBeVisible();
});

test('Clap/Whistle asks for the microphone on opening, and again after a refusal', async ({
  app,
}) => {
  await app.selectPanelOption('Microphone permission', 'Asking');
  await app.tapButton('Clap/Whistle, Off');
  await app.tapButton('Deny');
  await expect(app.getText('Microphone needed')).toBeVisible();
  await app.tapButton('Allow microphone');
  await app.tapButton('Allow');
  await expect(app.getButton('Activate')).toBeEnabled();
});

test('denied notifications warn on Home and on the Detector screen', async ({ app }) => {
  const warning = app.getText(/background alarms may be missed/);
  await app.selectPanelOption('Notifications permission', 'Denied');
  await expect(warning).toBeVisible();
  await app.openDetector('Motion');
  await expect(warning).toBeVisible();
});

test('missing hardware disables its tiles', async ({ app }) => {
  await app.setPanelSwitch('Has proximity sensor', false);
  await expect(app.getButton('Pocket, Not supported on this device')).toBeDisabled();
  await expect(app.getButton('Proximity, Not supported on this device')).toBeDisabled();
});

test('an iPhone has no Wrong Password', async ({ app }) => {
  await app.selectPanelOption('Behaves like', 'iPhone');
  await expect(app.getButton('Wrong Password, Not supported on this device')).toBeDisabled();
});

test('with "On a train or bus", a ride stays quiet and a lift rings', async ({ app }) => {
  await app.tapPanelButton('Ride a train');
  await app.openDetector('Motion');
  await app.tapElement(app.screen.getByRole('switch', { name: 'On a train or bus' }));
  await app.tapButton('Activate');
  await app.waitUntilArmed();
  await app.advanceTime(30_000);
  await expect(app.speaker).toHaveText('Silent');
  await app.tapPanelButton('Lift phone');
  await expect(app.speaker).toContainText('Police siren');
});

test.describe('on 360×640', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('"Deactivate" stays clear of its circle at 200% text during the countdown', async ({
    app,
  }) => {
    await app.selectPanelOption('Text size', '200%');
    await app.openDetector('Wi-Fi');
    await app.tapButton('Activate');
    const clearance = await app.getButton('Deactivate').evaluate(button => {
      const circle = button.getBoundingClientRect();
      const label = button.lastElementChild.getBoundingClientRect();
      const radius = circle.width / 2;
      return radius - Math.hypot(label.width / 2, label.bottom - circle.top - radius);
    });
    expect(clearance).toBeGreaterThan(8);
  });
});
