import { expect, type Locator, type Page } from '@playwright/test';
import type { TestServer } from './TestServer.ts';

/** Operates the simulated phone through the preview's controls. */
export class Phone {
  readonly controls: Locator;
  /** Notifications and hand-offs to the dialer, the maps app, Settings and the share sheet. */
  readonly systemEvents: Locator;

  constructor(
    private readonly page: Page,
    private readonly server: TestServer,
  ) {
    this.controls = page.getByRole('complementary', { name: 'Preview controls' });
    this.systemEvents = this.controls.getByRole('log');
  }

  async launchApp() {
    await this.page.goto(`${process.env.E2E_PREVIEW_URL}?apiUrl=${this.server.url}`);
  }

  async restartApp() {
    await this.page.reload();
  }

  async pressControl(name: string) {
    await this.controls.getByRole('button', { name, exact: true }).click();
  }

  async selectSetting(label: string, value: string) {
    await this.controls.getByRole('combobox', { name: label, exact: true }).selectOption(value);
  }

  async setOffline(isOffline: boolean) {
    await this.controls.getByLabel('Go offline').setChecked(isOffline);
  }

  /** Signs in with the test login that has a card, saved places, favorites and past trips. */
  async signInAsReturningExplorer() {
    await this.pressControl('Returning explorer');
    await expect(this.page.getByRole('tab', { name: 'Map' })).toBeVisible();
  }

  /** Creates an explorer without history through the API, and signs in through the app. */
  async signInAsNewExplorer({
    email = 'dana@example.com',
    name = 'Dana Ortiz',
    hasCard = true,
  } = {}) {
    const password = 'correct horse';
    const { token, user } = await this.server.request('POST', '/auth/signup', {
      body: { email, password },
    });
    const body = { name, phone: '719-555-0142', birthDate: '1990-07-04' };
    await this.server.request('PATCH', '/me', { token, body });
    await this.pressButton('Sign in');
    await this.fillField('Email', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
    await (hasCard ? this.submitCard('4242 4242 4242 4242') : this.pressButton('Skip for now'));
    await expect(this.page.getByRole('tab', { name: 'Map' })).toBeVisible();
    return { token, userId: user.id, email, password };
  }

  async submitCard(cardNumber: string) {
    const form = this.page.frameLocator('iframe');
    await form.getByLabel('Card number').fill(cardNumber);
    await form.locator('[name=expiry]').fill('12/39');
    await form.locator('[name=cvc]').fill('123');
    await form.getByRole('button').click();
  }

  /** Finds text in the visible screen or sheet, and not in the controls or a covered screen. */
  getText(text: string | RegExp) {
    return this.page
      .locator('body > :not(#tools)')
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden=true] *, [inert] *)'))
      .filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page
      .locator('body > :not(#tools)')
      .getByRole('button', { name, exact: true })
      .last();
  }

  /** Presses the topmost button called `name`: a sheet's button wins over the screen's. */
  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }
}
