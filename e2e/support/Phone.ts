import type {Locator, Page} from '@playwright/test';
import {DEMO_PASSWORD} from '../../dev/demo/logins';
import type {DevState} from '../../dev/standIns/controls';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the browser preview as a user does. Screens below the top one are ignored. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Starts the app, or restarts it with its stored data. */
  async start(): Promise<void> {
    await this.page.goto('/app.html');
  }

  async setControls(changes: Partial<DevState>): Promise<void> {
    await this.page.evaluate(
      state => window.devControls.setState(state),
      changes,
    );
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .last();
  }

  async pressControl(
    name: string | RegExp,
    role: Role = 'button',
  ): Promise<void> {
    await this.getControl(name, role).click();
  }

  async typeText(label: string, text: string): Promise<void> {
    await this.page
      .getByLabel(label, {exact: true})
      .filter({visible: true})
      .last()
      .fill(text);
  }

  async signIn(email: string): Promise<void> {
    await this.typeText('E-mail', email);
    await this.typeText('Password', DEMO_PASSWORD);
    await this.pressControl('Sign in');
    await this.getText(/^Synced/).waitFor();
  }

  /** Expands a node of the Tree, unless it is already expanded. */
  async expandNode(name: string): Promise<void> {
    const row = this.getControl(new RegExp(`^${name},`)).and(
      this.page.locator('[aria-expanded]'),
    );
    if ((await row.getAttribute('aria-expanded')) === 'false') {
      await row.click();
    }
  }

  async openPoint(
    assetName = 'Cooling pump',
    pointName = 'Motor DE H',
  ): Promise<void> {
    await this.pressControl('Tree', 'tab');
    await this.expandNode(assetName);
    await this.pressControl(new RegExp(`^${pointName},`));
  }
}
