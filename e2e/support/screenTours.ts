import { PIN, WRONG_PIN, type AppDriver } from './appDriver';

/** Starts at the first launch and calls `inspectScreen` once on each screen state that it reaches. */
type Tour = (app: AppDriver, inspectScreen: (name: string) => Promise<void>) => Promise<void>;

const DOWNTIME_MS = 90_000;

export const SCREEN_TOURS: Record<string, Tour> = {
  async onboarding(app, inspectScreen) {
    await inspectScreen('onboarding');
    await app.tapButton('Skip');
    await inspectScreen('pin-create');
    await app.enterPin(PIN);
    await app.enterPin(WRONG_PIN);
    await inspectScreen('pin-mismatch');
    await app.enterPin(PIN);
    await app.enterPin(PIN);
    await app.getButton('Settings').waitFor();
    await inspectScreen('home');
  },

  async motion(app, inspectScreen) {
    await app.tapPanelButton('Load sample history');
    await app.openDetector('Motion');
    await inspectScreen('motion-off');
    await app.tapButton('Activate');
    await inspectScreen('motion-arming');
    await app.waitUntilArmed();
    await app.tapPanelButton('Knock on table');
    await inspectScreen('motion-armed');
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

  async comingBack(app, inspectScreen) {
    await app.tapPanelButton('Load sample history');
    await app.setPanelSwitch('Charger plugged in', true);
    await app.openDetector('Pocket');
    await inspectScreen('pocket');
    await app.tapButton('Set a trigger delay');
    const delayGroup = app.screen.getByRole('radiogroup', { name: 'Trigger delay' });
    await app.tapElement(delayGroup.getByRole('radio', { name: '10 s' }));
    await inspectScreen('settings-trigger-delay');
    await app.tapButton('Back');
    await app.tapButton('Back');
    for (const name of ['Clap/Whistle', 'Charger']) {
      await app.armDetector(name);
      await app.tapButton('Back');
    }
    await app.openDetector('Motion');
    await app.tapButton('Activate');
    await app.tapButton('Deactivate');
    await inspectScreen('turn-off-countdown');
    await app.tapButton('Back');
    await app.waitUntilArmed();
    await app.tapButton('Back');
    await app.tapButton('Turn off');
    await inspectScreen('turn-off');
    await app.tapPanelButton('Lift phone');
    await app.getText('Phone moved').waitFor();
    await inspectScreen('alarm-trigger-delay');
    await app.enterPin(PIN);
    await app.tapButton('Turn off');
    await inspectScreen('turn-off-without-pin');
    await app.tapPanelButton('Force stop');
    await app.setPanelSwitch('Charger plugged in', false);
    await app.advanceTime(DOWNTIME_MS);
    await app.tapButton('Open Lapwing');
    await app.getText('Charger unplugged').waitFor();
    await inspectScreen('alarm-downtime');
  },

  async detectors(app, inspectScreen) {
    await app.tapPanelButton('Load sample history');
    await app.openDetector('Motion');
    await app.advanceTime(3000);
    await app.tapPanelButton('Lift phone');
    await app.getText('That would have rung').waitFor();
    await inspectScreen('motion-trial');
    await app.tapButton('Back');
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
    await app.getButton('Deactivate').waitFor();
    await app.advanceTime(5000);
    await app.getText(/^Pocket turned off/).waitFor();
    await inspectScreen('pocket-turned-off');
    await app.selectPanelOption('Behaves like', 'iPhone');
    await app.openDetector('Pocket');
    await inspectScreen('guided-access');
    await app.tapButton('Back');
    await app.selectPanelOption('Microphone permission', 'Denied');
    await app.openDetector('Clap/Whistle');
    await inspectScreen('microphone-needed');
    await app.tapButton('Back');
    await app.armDetector('Motion');
    await app.setPanelSwitch('Sensors stall', true);
    await app.advanceTime(10_000);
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
    await app.tapElement(app.getEventRows().first());
    await inspectScreen('event-motion');
    await app.tapButton('Back');
    await app.tapElement(app.getEventRows().nth(1));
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
    await app.setPanelSwitch('Maker’s power manager', true);
    await app.setPanelSwitch('Do Not Disturb blocks alarms', true);
    await app.setCallFault('speaker.playSound', 'Throws once');
    await app.tapButton('Settings');
    await app.tapButton('Preview Doorbell');
    await inspectScreen('settings');
    await app.getButton('Open settings for Screen lock').scrollIntoViewIfNeeded();
    await inspectScreen('settings-permissions');
    await app.tapButton(/^Error log/);
    await inspectScreen('error-log');
    await app.tapButton('Back');
    await app.tapButton(/^Change PIN/);
    await app.enterPin(WRONG_PIN);
    await app.getText(/^Wrong PIN/).waitFor();
    await inspectScreen('pin-change');
    await app.tapButton('Back');
    await app.tapButton('Back');
    await app.openDetector('Motion');
    await app.tapButton('Activate');
    await app.getText('Check your PIN first').waitFor();
    await inspectScreen('pin-activation');
  },
};
