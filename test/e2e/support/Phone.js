import { expect } from '@playwright/test';

/** Operates the app in one browser context, by the roles and names that a screen reader would use. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getField(name) {
    return this.getControl('textbox', name);
  }

  /** Ignores text on the screens beneath the current one. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  chooseOption(name) {
    return this.getControl('radio', name).click();
  }

  fillField(name, text) {
    return this.getField(name).fill(text);
  }

  openTab(name) {
    return this.getControl('tab', new RegExp(name)).click();
  }

  /** Taps the card or row whose description starts with `title`. */
  openCard(title) {
    return this.getCard(title).click();
  }

  getCard(title) {
    return this.getButton(new RegExp(`^${title}`));
  }

  expectText(text) {
    return expect(this.getText(text).first()).toBeVisible();
  }

  async submitSignIn({ email, password }) {
    await this.fillField('E-mail address', email);
    await this.fillField('Password', password);
    await this.tapButton('Sign in');
  }

  async signIn(login) {
    await this.submitSignIn(login);
    await expect(this.getControl('heading', 'Projects')).toBeVisible();
  }

  async register({ email, password }) {
    await this.tapButton('Register');
    await this.fillField('Display name', 'New Nurse');
    await this.fillField('E-mail address', email);
    await this.fillField('Password', password);
    await this.tapButton('Register');
  }

  async addNote(text) {
    await this.tapButton('Add note');
    await this.fillField('Note', text);
    await this.tapButton('Save');
  }

  /** Opens the Alerts tab, and waits until the socket is live and the server has this phone's push token. */
  async enableNotifications() {
    await this.openTab('Alerts');
    const registration = this.page.waitForResponse((response) => response.url().endsWith('/me/push-token'));
    await this.tapButton('Turn on');
    await registration;
    await this.expectText(/Live/);
  }

  setAirplaneMode(isOn) {
    return this.page.context().setOffline(isOn);
  }

  /** Returns the arguments of the calls that the dev entry point's fakes recorded. */
  async listDeviceCalls(callName) {
    const calls = await this.page.evaluate(() => window.deviceCalls);
    return calls.filter((call) => call.name === callName).map((call) => call.argument);
  }
}
