import { expect, type Locator, type Page } from '@playwright/test';
import type { DeviceCallName } from '../../test/fakes/callFaults';

export const PIN = '1234';
export const WRONG_PIN = '9999';
/** The panel's Speaker text during an alarm with the default settings. */
export const SIREN = 'Police siren · 100%';

/** A new screen ignores taps for this long. */
const DOUBLE_TAP_MS = 300;
const DEFAULT_ARMING_DELAY_MS = 5000;

/** Taps through the app and the simulated phone's panel, as a viewer would. */
export class AppDriver {
  readonly screen: Locator;
  readonly panel: Locator;
  readonly speaker: Locator;
  readonly photoFiles: Locator;
  readonly notifications: Locator;
  readonly appState: Locator;

  /** Unless `isRealTime` is set, waits are shortened by advancing the simulated phone's clock. */
  constructor(
    readonly page: Page,
    private readonly isRealTime = false,
  ) {
    this.screen = page.locator('main');
    this.panel = page.locator('aside');
    this.speaker = this.getPanelField('Speaker');
    this.photoFiles = this.getPanelField('Photo files');
    this.notifications = this.getPanelField('Notifications');
    this.appState = this.getPanelField('App state');
  }

  getButton(name: string | RegExp): Locator {
    return this.screen.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  getEventRows(): Locator {
    return this.getButton(/ \d+:\d\d.* · /);
  }

  getPanelField(label: string): Locator {
    return this.panel.getByLabel(label, { exact: true });
  }

  /** Runs the simulated phone's next `durationMs` at once, with every timer and sensor reading. */
  async advanceTime(durationMs: number): Promise<void> {
    await this.advanceTimeAfter(this.screen, durationMs);
  }

  /** Waits until `element` exists, then advances the clock. */
  private async advanceTimeAfter(element: Locator, durationMs: number): Promise<void> {
    await element.evaluate((_element, ms) => window.simulator.advanceTime(ms), durationMs);
  }

  async tapElement(element: Locator): Promise<void> {
    if (!this.isRealTime) {
      await this.advanceTimeAfter(element, DOUBLE_TAP_MS);
    }
    await element.click();
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.tapElement(this.getButton(name));
  }

  async chooseOption(name: string): Promise<void> {
    await this.tapElement(this.screen.getByRole('radio', { name, exact: true }));
  }

  async enterPin(pin: string): Promise<void> {
    const [firstKey, ...otherKeys] = [...pin, 'OK'];
    await this.tapButton(firstKey);
    for (const key of otherKeys) {
      await this.getButton(key).click();
    }
  }

  async completeOnboarding(): Promise<void> {
    await this.tapButton('Skip');
    await this.enterPin(PIN);
    await this.enterPin(PIN);
    await expect(this.getButton('Settings')).toBeVisible();
  }

  async openDetector(name: string): Promise<void> {
    await this.tapButton(new RegExp(`^${name},`));
  }

  async openHistory(): Promise<void> {
    await this.tapButton(/^History/);
  }

  /** Starts on Home and ends on the Detector screen. */
  async armDetector(name: string): Promise<void> {
    await this.openDetector(name);
    await this.tapButton('Activate');
    await this.waitUntilArmed();
  }

  /** Starts and ends on Home. */
  async armFromHome(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.armDetector(name);
      await this.tapButton('Back');
    }
  }

  async waitUntilArmed(): Promise<void> {
    if (!this.isRealTime) {
      await this.advanceTimeAfter(this.getButton('Deactivate'), DEFAULT_ARMING_DELAY_MS);
    }
    await this.getText('Armed').waitFor();
  }

  async swipeLeft(row: Locator, distance: number): Promise<void> {
    const { right, top } = await row.evaluate(element => element.getBoundingClientRect().toJSON());
    await this.page.mouse.move(right - 10, top + 30);
    await this.page.mouse.down();
    await this.page.mouse.move(right - 10 - distance, top + 30, { steps: 12 });
    await this.page.mouse.up();
  }

  // The panel is operated through DOM events, which also reach controls that are folded away.

  async tapPanelButton(name: string): Promise<void> {
    await this.panel
      .getByRole('button', { name, exact: true, includeHidden: true })
      .dispatchEvent('click');
  }

  async enterWrongUnlockCodes(count: number): Promise<void> {
    for (let index = 0; index < count; index++) {
      await this.tapPanelButton('Wrong unlock code');
    }
  }

  async tapNotification(text: string | RegExp): Promise<void> {
    await this.notifications.locator('button', { hasText: text }).dispatchEvent('click');
  }

  async setPanelSwitch(label: string, isOn: boolean): Promise<void> {
    const input = this.getPanelField(label);
    if ((await input.isChecked()) !== isOn) {
      await input.dispatchEvent('click');
    }
  }

  async selectPanelOption(label: string, option: string): Promise<void> {
    await this.getPanelField(label).selectOption({ label: option }, { force: true });
  }

  async fillPanelField(label: string, value: string): Promise<void> {
    await this.getPanelField(label).evaluate((input, text) => {
      // React ignores an input event after an assignment through its own value setter.
      Reflect.set(HTMLInputElement.prototype, 'value', text, input);
      input.dispatchEvent(new Event('input', { bubbles: true }));
    }, value);
  }

  /** `fault` is an option of the panel's "That call" list, such as "Throws once". */
  async setCallFault(name: DeviceCallName, fault: string): Promise<void> {
    await this.selectPanelOption('Device call', name);
    await this.selectPanelOption('That call', fault);
  }
}
