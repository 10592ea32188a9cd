import { PIN, SIREN } from './support/appDriver';
import { expect, test } from './support/fixtures';

const STOPPED_TITLE = 'Lapwing has stopped watching';

/** Taps a panel button, then lets `durationMs` pass on the phone. */
async function tapAndAdvance(app, buttonName, durationMs = 5000) {
  await app.tapPanelButton(buttonName);
  await app.advanceTime(durationMs);
}

test.describe('Android', () => {
  for (const buttonName of ['System kills app', 'Update app']) {
    test(`after "${buttonName}", a lift rings over the lock screen`, async ({ app }) => {
      await app.setPanelSwitch('Battery optimisation', true);
      await app.armDetector('Motion');
      await app.tapPanelButton('Lock phone');
      await tapAndAdvance(app, buttonName, 60_000);
      await tapAndAdvance(app, 'Lift phone');
      await expect(app.speaker).toHaveText(SIREN);
      await expect(app.appState).toHaveText('Over the lock screen');
    });
  }

  test('after a restart, watching resumes at the first unlock', async ({ app }) => {
    await app.armDetector('Motion');
    await tapAndAdvance(app, 'Restart phone');
    await expect(app.appState).toHaveText('Not running');
    await app.tapButton('Unlock');
    await app.advanceTime(10_000);
    await expect(app.appState).toHaveText('In the background');
    await expect(app.notifications).toContainText('Keeping watch');
  });

  test('an alarm rings on after a kill, without the app being opened', async ({ app }) => {
    await app.armDetector('Motion');
    await tapAndAdvance(app, 'Lift phone');
    await tapAndAdvance(app, 'System kills app');
    await expect(app.speaker).toHaveText(SIREN);
  });

  test('the third kill in a minute leaves a notification that resumes watching', async ({
    app,
  }) => {
    await app.armDetector('Motion');
    for (let killCount = 0; killCount < 3; killCount++) {
      await tapAndAdvance(app, 'System kills app');
    }
    await expect(app.appState).toHaveText('Not running');
    await app.tapNotification(STOPPED_TITLE);
    await expect(app.getText('Keeping watch')).toBeVisible();
  });

  test('after a kill, Clap/Whistle asks to be opened and then hears again', async ({ app }) => {
    await app.armDetector('Clap/Whistle');
    await tapAndAdvance(app, 'System kills app');
    await app.tapNotification('Tap to open Lapwing');
    await app.advanceTime(5000);
    await tapAndAdvance(app, 'Lock phone');
    await tapAndAdvance(app, 'Clap twice');
    await expect(app.speaker).toHaveText(SIREN);
  });

  test('the time after Force stop is shown as not watching', async ({ app }) => {
    await app.armDetector('Motion');
    await tapAndAdvance(app, 'Force stop', 120_000);
    await expect(app.appState).toHaveText('Not running');
    await app.tapButton('Open Lapwing');
    await expect(app.getText(/^Not watching from /)).toBeVisible();
  });

  test('Wrong Password lets the phone sleep, and wakes to take the photo', async ({ app }) => {
    await app.armDetector('Wrong Password');
    await tapAndAdvance(app, 'Lock phone');
    await expect(app.appState).toHaveText('Asleep');
    await app.tapButton('Try a wrong code');
    await app.tapButton('Try a wrong code');
    await expect(app.photoFiles).toHaveText('1 stored');
  });

  test('the PIN over the lock screen returns to the lock screen', async ({ app }) => {
    await app.armDetector('Motion');
    await app.tapPanelButton('Lock phone');
    await tapAndAdvance(app, 'Lift phone');
    await app.enterPin(PIN);
    await expect(app.getButton('Unlock')).toBeVisible();
  });

  for (const [switchLabel, title] of [
    ['Background use restricted', 'Not watching'],
    ['Do Not Disturb blocks alarms', 'Alarm can’t be heard'],
  ]) {
    test(`Home says "${title}" for as long as "${switchLabel}" is on`, async ({ app }) => {
      await app.armFromHome('Motion');
      await app.setPanelSwitch(switchLabel, true);
      await expect(app.getText(title)).toBeVisible();
      await app.setPanelSwitch(switchLabel, false);
      await expect(app.getText('Keeping watch')).toBeVisible();
    });
  }
});

test.describe('iPhone', () => {
  test.beforeEach(({ app }) => app.selectPanelOption('Behaves like', 'iPhone'));

  for (const [name, buttonName] of [
    ['Motion', 'Lift phone'],
    ['Clap/Whistle', 'Clap twice'],
  ]) {
    test(`${name} leaves auto-lock alone and rings on a locked phone`, async ({ app }) => {
      await app.armDetector(name);
      await expect(app.getPanelField('Auto-lock')).toHaveText('Enabled');
      await tapAndAdvance(app, 'Lock phone', 40_000);
      await expect(app.notifications).not.toContainText(STOPPED_TITLE);
      await tapAndAdvance(app, buttonName);
      await expect(app.speaker).toHaveText(SIREN);
    });
  }

  test('a notification says that the app has stopped', async ({ app }) => {
    await app.armDetector('Motion');
    await tapAndAdvance(app, 'System kills app', 30_000);
    await expect(app.notifications).toContainText(STOPPED_TITLE);
  });

  test('a call on a locked phone shows one warning, which goes when it ends', async ({ app }) => {
    await app.armDetector('Motion');
    await app.tapPanelButton('Lock phone');
    await app.setPanelSwitch('In a call', true);
    await app.advanceTime(40_000);
    await expect(app.notifications.locator('button')).toHaveText([/call/]);
    await app.setPanelSwitch('In a call', false);
    await expect(app.notifications.locator('button')).toHaveCount(0);
  });

  test('a low volume is shown before arming, and the alarm raises it', async ({ app }) => {
    await app.fillPanelField('Media volume', '10');
    await app.openDetector('Motion');
    await expect(app.getText(/volume .*10%/)).toBeVisible();
    await app.tapButton('Activate');
    await app.waitUntilArmed();
    await tapAndAdvance(app, 'Lift phone');
    await expect(app.speaker).toHaveText(SIREN);
  });

  test('Proximity does not arm without Guided Access', async ({ app }) => {
    await app.openDetector('Proximity');
    await app.tapButton('Activate');
    await expect(app.screen).toContainText('Start Guided Access first');
    await expect(app.screen).toContainText(/emergency calls/i);
  });

  test.describe('under Guided Access', () => {
    test.beforeEach(({ app }) => app.setPanelSwitch('Guided Access', true));

    test('Proximity disables auto-lock, and rings when the phone is locked', async ({ app }) => {
      await app.armDetector('Proximity');
      await expect(app.getPanelField('Auto-lock')).toHaveText('Disabled');
      await app.tapPanelButton('Lock phone');
      await expect(app.speaker).toHaveText(SIREN);
    });

    test('leaving the app aborts the countdown of Proximity', async ({ app }) => {
      await app.openDetector('Proximity');
      await app.tapButton('Activate');
      await app.getButton('Deactivate').waitFor();
      await app.tapPanelButton('Leave app');
      await expect(app.notifications).toContainText('Proximity turned off');
    });
  });
});
