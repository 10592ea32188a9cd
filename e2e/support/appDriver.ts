import { expect, type Locator, type Page } from '@playwright/test';

export const PIN = '1234';
export const WRONG_PIN = '9999';

/** Taps through the app and the simulated phone's panel, as a viewer would. */
export class AppDriver {
  readonly screen: Locator;
  readonly panel: Locator;
  readonly speaker: Locator;
  readonly photoFiles: Locator;
  readonly notifications: Locator;

  constructor(readonly page: Page) {
    this.screen = page.getByRole('main');
    this.panel = page.getByRole('complementary');
    this.speaker = this.panel.getByRole('status', { name: 'Speaker' });
    this.photoFiles = this.panel.getByRole('status', { name: 'Photo files' });
    this.notifications = this.panel.getByRole('region', { name: 'Notifications' });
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

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async chooseOption(name: string): Promise<void> {
    await this.screen.getByRole('radio', { name, exact: true }).click();
  }

  async enterPin(pin: string): Promise<void> {
    for (const key of [...pin, 'OK']) {
      await this.tapButton(key);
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

  async waitUntilArmed(): Promise<void> {
    await this.getText('Armed').waitFor();
  }

  async swipeLeft(row: Locator, distance: number): Promise<void> {
    const { right, top } = await row.evaluate(element => element.getBoundingClientRect().toJSON());
    await this.page.mouse.move(right - 10, top + 30);
    await this.page.mouse.down();
    await this.page.mouse.move(right - 10 - distance, top + 30, { steps: 12 });
    await this.page.mouse.up();
  }

  async tapPanelButton(name: string): Promise<void> {
    await this.operatePanel(() => this.panel.getByRole('button', { name, exact: true }).click());
  }

  async setPanelSwitch(name: string, isOn: boolean): Promise<void> {
    await this.operatePanel(() => this.panel.getByRole('switch', { name }).setChecked(isOn));
  }

  async selectPanelOption(name: string, label: string): Promise<void> {
    await this.operatePanel(() => this.panel.getByLabel(name).selectOption({ label }));
  }

  async fillPanelField(name: string, value: string): Promise<void> {
    await this.operatePanel(() => this.panel.getByLabel(name).fill(value));
  }

  /** In a narrow window the panel is folded away between uses. */
  private async operatePanel(performAction: () => Promise<unknown>): Promise<void> {
    await this.screen.waitFor();
    const toggle = this.page.getByRole('button', { name: /^(Show|Hide) panel$/ });
    const isFolded = await toggle.isVisible();
    if (isFolded) {
      await toggle.click();
    }
    await performAction();
    if (isFolded) {
      await toggle.click();
    }
  }
}
