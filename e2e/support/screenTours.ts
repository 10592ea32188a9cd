import { PIN, WRONG_PIN, type AppDriver } from './appDriver';

/** Starts at the first launch and calls `inspectScreen` once on each screen state that it reaches. */
type Tour = (app: AppDriver, inspectScreen: (name: string) => Promise<void>) => Promise<void>;

export const SCREEN_TOURS: Record<string, Tour> = {
  async onboarding(app, inspectScreen) {
    for (const [index, button] of ['Next', 'Next', 'Get started'].entries()) {
      await inspectScreen(`onboarding-${index + 1}`);
      await app.tapButton(button);
    }
    await inspectScreen('pin-create');
    await app.enterPin(PIN);
    await inspectScreen('pin-confirm');
    await app.enterPin(WRONG_PIN);
    await inspectScreen('pin-mismatch');
  },

  async motion(app, inspectScreen) {
    await app.tapPanelButton('Load sample history');
    await inspectScreen('home');
    await app.openDetector('Motion');
    await inspectScreen('motion-off');
    await app.tapButton('Activate');
    await inspectScreen('motion-arming');
    await app.waitUntilArmed();
    await app.tapPanelButton('Knock on table');
    await inspectScreen('motion-armed');
    await app.tapButton('Deactivate');
    await inspectScreen('pin-deactivate');
    await app.tapButton('Back');
    await app.tapButton('Back');
    await inspectScreen('home-armed');
    await app.tapPanelButton('Lift phone');
    await app.getText('Phone moved').waitFor();
    await inspectScreen('alarm');
    for (let attempt = 0; attempt < 5; attempt++) {
      await app.enterPin(WRONG_PIN);
    }
    await app.getText(/^Locked/).waitFor();
    await inspectScreen('alarm-locked');
  },

  async detectors(app, inspectScreen) {
    await app.tapPanelButton('Load sample history');
    await app.selectPanelOption('Location permission', 'Asking');
    for (const name of ['Proximity', 'Headset', 'Wi-Fi', 'Wrong Password']) {
      await app.openDetector(name);
      await inspectScreen(name.toLowerCase().replace(' ', '-'));
      await app.tapButton('Back');
    }
    await app.openDetector('Battery Full');
    await app.tapButton('Activate');
    await inspectScreen('battery-blocked');
    await app.setPanelSwitch('Charger plugged in', true);
    await app.tapButton('Activate');
    await app.tapButton('Back');
    await app.armDetector('Clap/Whistle');
    await inspectScreen('clap-armed');
    await app.tapPanelButton('Whistle');
    await app.getText('Here I am').waitFor();
    await inspectScreen('find-ringing');
    await app.tapButton('Stop');
    await app.fillPanelField('Battery level', '100');
    await app.getText('Fully charged').waitFor();
    await inspectScreen('battery-ringing');
  },

  async problems(app, inspectScreen) {
    await app.tapPanelButton('Load sample history');
    await app.selectPanelOption('Device admin permission', 'Asking');
    await app.openDetector('Wrong Password');
    await app.tapButton('Activate');
    await inspectScreen('admin-explanation');
    await app.tapButton('Not now');
    await inspectScreen('admin-missing');
    await app.tapButton('Back');
    await app.openDetector('Pocket');
    await app.tapButton('Activate');
    await app.getText(/^Pocket turned off/).waitFor();
    await inspectScreen('pocket-turned-off');
    await app.selectPanelOption('Behaves like', 'iPhone');
    await app.selectPanelOption('Microphone permission', 'Denied');
    await app.openDetector('Clap/Whistle');
    await inspectScreen('microphone-needed');
    await app.tapButton('Back');
    await app.armDetector('Motion');
    await app.setPanelSwitch('Sensors stall', true);
    await app.getText('Not responding').waitFor();
    await inspectScreen('motion-not-responding');
    await app.tapButton('Back');
    await app.selectPanelOption('Notifications permission', 'Denied');
    await inspectScreen('home-problems');
    await app.tapButton('Settings');
    await inspectScreen('pin-gate');
  },

  async history(app, inspectScreen) {
    await app.tapPanelButton('Load sample history');
    await app.openHistory();
    await inspectScreen('history');
    await app.getEventRows().first().click();
    await inspectScreen('event-motion');
    await app.tapButton('Back');
    await app.getEventRows().nth(1).click();
    await inspectScreen('event-photo');
    await app.tapButton('View photo');
    await inspectScreen('photo');
    await app.tapButton('Back');
    await app.tapPanelButton('Lose the photo files');
    await app.tapButton('View photo');
    await inspectScreen('photo-missing');
    await app.tapPanelButton('Load 1,000 alerts');
    await app.openHistory();
    await inspectScreen('history-full');
    await app.tapButton('Clear all');
    await inspectScreen('history-clear');
    await app.tapButton('Clear all');
    await inspectScreen('history-empty');
  },

  async settings(app, inspectScreen) {
    await app.tapPanelButton('Load sample history');
    await app.selectPanelOption('Camera permission', 'Denied');
    await app.tapButton('Settings');
    await inspectScreen('settings');
    await app.getButton(/^Change PIN/).scrollIntoViewIfNeeded();
    await inspectScreen('settings-choices');
    await app.getButton('Open settings for Device admin').scrollIntoViewIfNeeded();
    await inspectScreen('settings-permissions');
    await app.tapButton(/^Change PIN/);
    await inspectScreen('pin-change');
  },
};
